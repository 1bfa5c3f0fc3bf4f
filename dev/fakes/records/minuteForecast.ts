import type { RainSummary } from '@/core/api/generated';
import type { ReceivedMinuteForecast } from '@/core/forecast/sources';
import { MINUTE_MS } from '@/core/time';
import { HOME_COORDINATES } from '@/dev/fakes/location';

const RADAR_AGE_MS = 2 * MINUTE_MS;

const DRY_SUMMARY: RainSummary = {
  status: 'dry',
  precipitationType: 'rain',
  intensity: null,
  peakMmPerHr: null,
  startsInMin: null,
  endsInMin: null,
  durationMin: null,
  reachesMinute60: false,
  label: 'Dry for the next hour',
  headline: 'Dry for the next hour',
  detail: 'No rain approaching on radar',
};

const SUMMARY_BY_WEATHER = {
  dry: DRY_SUMMARY,
  possible: {
    ...DRY_SUMMARY,
    status: 'possible',
    label: 'Showers possible',
    headline: 'Showers possible',
    detail: 'Chance peaks near 40% in the next hour',
  },
  starting: {
    ...DRY_SUMMARY,
    status: 'starting',
    intensity: 'moderate',
    peakMmPerHr: 4,
    startsInMin: 25,
    durationMin: 16,
    label: 'Rain in 25 min',
    headline: 'Moderate rain in 25 min',
    detail: 'Lasting 16 min',
  },
  raining: {
    ...DRY_SUMMARY,
    status: 'raining',
    intensity: 'heavy',
    peakMmPerHr: 18,
    endsInMin: 12,
    durationMin: 11,
    label: 'Rain ends in 12 min',
    headline: 'Heavy rain now',
    detail: 'Ending in 12 min',
  },
  snowing: {
    ...DRY_SUMMARY,
    status: 'raining',
    precipitationType: 'snow',
    intensity: 'light',
    peakMmPerHr: 2,
    durationMin: 60,
    reachesMinute60: true,
    label: 'Snow for 60+ min',
    headline: 'Light snow now',
    detail: 'Lasting 60+ min',
  },
} satisfies Record<string, RainSummary>;

export type FakeWeather = keyof typeof SUMMARY_BY_WEATHER;

export function buildMinuteForecast(weather: FakeWeather, now: number): ReceivedMinuteForecast {
  const summary: RainSummary = SUMMARY_BY_WEATHER[weather];
  const run =
    weather === 'possible'
      ? { start: 20, duration: 22, peakMmPerHr: 3, probability: 0.4 }
      : {
          start: summary.startsInMin ?? 1,
          duration: summary.durationMin ?? 0,
          peakMmPerHr: summary.peakMmPerHr ?? 0,
          probability: 0.9,
        };
  const minutes = Array.from({ length: 60 }, (_, index) => {
    const runFraction = (index + 1 - run.start) / run.duration;
    const isWet = runFraction >= 0 && runFraction < 1;
    return {
      time: new Date(now + (index + 1) * MINUTE_MS).toISOString(),
      mmPerHr: isWet ? (run.peakMmPerHr * (1 + Math.sin(runFraction * Math.PI))) / 2 : 0,
      probability: isWet ? run.probability : 0,
    };
  });
  return {
    ...HOME_COORDINATES,
    issuedAt: new Date(now).toISOString(),
    updatedAt: new Date(now - RADAR_AGE_MS).toISOString(),
    receivedAt: now,
    minutes,
    summary,
  };
}

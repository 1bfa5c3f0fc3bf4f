import { buildMinuteBars } from '@/core/forecast/minuteBars';
import { buildNextHour } from '@/core/forecast/nextHour';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { buildMinuteForecast, type FakeWeather } from '@/dev/fakes/records/minuteForecast';

const ISSUE_TIME = Date.parse('2026-07-28T11:02:00Z');

function buildAgedNextHour(weather: FakeWeather, elapsedMinutes: number, errorCode?: string) {
  return buildNextHour(buildMinuteForecast(weather, ISSUE_TIME), errorCode, ISSUE_TIME + elapsedMinutes * MINUTE_MS);
}

it('shows the summary of a fresh forecast unchanged', () => {
  expect(buildAgedNextHour('dry', 0.9)).toMatchObject({ label: 'Dry for the next hour', staleNote: undefined });
});

it.each([
  ['starting', 10, 'Rain in 15 min'],
  ['starting', 24, 'Rain in 1 min'],
  ['starting', 25, 'Rain ends in 16 min'],
  ['raining', 5, 'Rain ends in 7 min'],
  ['snowing', 10, 'Snow for 50+ min'],
  ['dry', 10, 'Dry for 50 min'],
  ['possible', 10, 'Showers possible'],
] as const)('recounts a %s forecast after %i minutes as "%s"', (weather, elapsedMinutes, label) => {
  expect(buildAgedNextHour(weather, elapsedMinutes)).toMatchObject({ label });
});

it('keeps the intensity and duration of rain that is still to come', () => {
  expect(buildAgedNextHour('starting', 10)).toMatchObject({
    headline: 'Moderate rain in 15 min',
    detail: 'Lasting 16 min',
  });
});

it('drops the minutes that have passed', () => {
  expect(buildAgedNextHour('starting', 10)).toHaveProperty('minutes.0.time', '2026-07-28T11:13:00.000Z');
});

it('does not count unknown minutes as dry', () => {
  const forecast = buildMinuteForecast('dry', ISSUE_TIME);
  forecast.minutes.slice(25).forEach((minute) => Object.assign(minute, { mmPerHr: null, probability: null }));

  expect(buildNextHour(forecast, undefined, ISSUE_TIME + 10 * MINUTE_MS)).toMatchObject({ label: 'Dry for 15 min' });
});

it('counts correctly on a phone whose clock is an hour fast', () => {
  const forecast = { ...buildMinuteForecast('starting', ISSUE_TIME), receivedAt: ISSUE_TIME + HOUR_MS };

  expect(buildNextHour(forecast, undefined, ISSUE_TIME + HOUR_MS)).toMatchObject({ label: 'Rain in 25 min' });
});

it('gives the age of the radar after a failed refresh', () => {
  expect(buildAgedNextHour('dry', 5, 'unreachable')).toMatchObject({ staleNote: 'Radar from 7 min ago' });
});

it('gives the age of delayed radar although the server answers', () => {
  expect(buildAgedNextHour('dry', 18)).toMatchObject({ staleNote: 'Radar from 20 min ago' });
});

it.each([
  [28, 'dry'],
  [29, 'unavailable'],
])('expires with radar over 30 minutes old: after %i minutes it is %s', (elapsedMinutes, status) => {
  expect(buildAgedNextHour('dry', elapsedMinutes, 'unreachable').status).toBe(status);
});

it('is unavailable, not dry, after the cached rain has ended', () => {
  expect(buildAgedNextHour('raining', 12, 'unreachable').status).toBe('unavailable');
});

it('is loading while an expired forecast is being replaced', () => {
  expect(buildAgedNextHour('dry', 90).status).toBe('loading');
});

it('discards a cached forecast when coverage is lost', () => {
  expect(buildAgedNextHour('dry', 1, 'no_radar_coverage')).toMatchObject({ reason: 'noCoverage' });
});

describe('buildMinuteBars', () => {
  function buildBar(mmPerHr: number | null, probability: number | null) {
    return buildMinuteBars([{ time: '', mmPerHr, probability }])[0];
  }

  it.each([
    [0.5, 0.6, 'likely'],
    [4, 0.59, 'possible'],
    [0.4, 0.7, 'possible'],
    [0, 0.2, 'possible'],
    [0.4, 0.19, 'dry'],
    [null, null, 'unknown'],
  ])('draws %s mm/h with probability %s as %s', (mmPerHr, probability, kind) => {
    expect(buildBar(mmPerHr, probability)?.kind).toBe(kind);
  });

  it.each([
    [2.5, 1 / 3],
    [7.6, 2 / 3],
    [300, 1],
  ])('puts %s mm/h on the limit of its band', (mmPerHr, height) => {
    expect(buildBar(mmPerHr, 1)?.height).toBeCloseTo(height);
  });

  it('fills the end of an aged forecast with unknown minutes', () => {
    const bars = buildMinuteBars(buildMinuteForecast('dry', ISSUE_TIME).minutes.slice(10));

    expect(bars.map(({ kind }) => kind)).toEqual([...Array(50).fill('dry'), ...Array(10).fill('unknown')]);
  });
});

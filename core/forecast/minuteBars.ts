import type { ForecastMinute } from '@/core/api/generated';

const MINUTE_COUNT = 60;
const LIGHT_MM_PER_HR = 0.5;
const LIKELY_PROBABILITY = 0.6;
const POSSIBLE_PROBABILITY = 0.2;

/** Each band gets a third of the chart's height. On a linear scale light rain would be invisible. */
export const INTENSITY_BANDS = [
  { label: 'Heavy', minMmPerHr: 7.6, maxMmPerHr: 40 },
  { label: 'Moderate', minMmPerHr: 2.5, maxMmPerHr: 7.6 },
  { label: 'Light', minMmPerHr: 0, maxMmPerHr: 2.5 },
];

interface MinuteBar {
  kind: 'likely' | 'possible' | 'dry' | 'unknown';
  /** 0 to 1. */
  height: number;
}

function computeBarHeight(mmPerHr: number): number {
  const filledBandCount = INTENSITY_BANDS.map(({ minMmPerHr, maxMmPerHr }) =>
    Math.max(0, Math.min(1, (mmPerHr - minMmPerHr) / (maxMmPerHr - minMmPerHr))),
  ).reduce((sum, fraction) => sum + fraction);
  return filledBandCount / INTENSITY_BANDS.length;
}

function buildMinuteBar(minute: ForecastMinute | undefined): MinuteBar {
  if (!minute || minute.mmPerHr === null || minute.probability === null) return { kind: 'unknown', height: 1 };
  const isWet = minute.mmPerHr >= LIGHT_MM_PER_HR;
  if (!isWet && minute.probability < POSSIBLE_PROBABILITY) return { kind: 'dry', height: 0 };
  return {
    kind: isWet && minute.probability >= LIKELY_PROBABILITY ? 'likely' : 'possible',
    height: computeBarHeight(Math.max(minute.mmPerHr, LIGHT_MM_PER_HR)),
  };
}

/** Always 60 bars. Those past the end of `minutes` are unknown. */
export function buildMinuteBars(minutes: ForecastMinute[]): MinuteBar[] {
  return Array.from({ length: MINUTE_COUNT }, (_, index) => buildMinuteBar(minutes[index]));
}

import type { CurrentConditions } from '@/core/api/generated';

export type Condition = CurrentConditions['condition'];

const DRY_CONDITIONS: Condition[] = ['clear', 'partly_cloudy', 'mostly_cloudy', 'cloudy'];

const LABEL_BY_CONDITION: Record<Condition, string> = {
  clear: 'Clear',
  partly_cloudy: 'Partly cloudy',
  mostly_cloudy: 'Mostly cloudy',
  cloudy: 'Cloudy',
  light_rain: 'Light rain',
  rain: 'Rain',
  heavy_rain: 'Heavy rain',
  thunderstorm: 'Thunderstorms',
  freezing_rain: 'Freezing rain',
  snow: 'Snow',
};

/** A lower chance is read by screen readers but not drawn. */
export const MIN_VISIBLE_CHANCE_PCT = 20;

export function formatCondition(condition: Condition, isDaytime = true): string {
  return condition === 'clear' && isDaytime ? 'Sunny' : LABEL_BY_CONDITION[condition];
}

export function isWetCondition(condition: Condition): boolean {
  return !DRY_CONDITIONS.includes(condition);
}

import type { LayerPrefs } from '@/core/layerPrefs';
import type { TimelineStep } from '@/core/radar/timeline';
import { formatAge, formatClockTime, formatDuration, MINUTE_MS } from '@/core/time';

// Beyond this, minutes no longer help and the age is given in hours or days.
const MAX_EXACT_AGE_MINUTES = 180;

export const LABEL_BY_LOOP_MINUTES: Record<LayerPrefs['loopMinutes'], string> = {
  30: '30 min',
  60: '1 h',
  90: '90 min',
  120: '2 h',
};

export interface StepText {
  title: string;
  subtitle: string;
  /** For a narrow screen or large text. */
  shortSubtitle: string;
}

export function describeStep({ time, kind }: TimelineStep, now: number, uses24HourClock: boolean): StepText {
  const title = `${kind === 'blended' ? '~' : ''}${formatClockTime(time, uses24HourClock)}`;
  const ageMinutes = Math.floor((now - time) / MINUTE_MS);
  if (kind === 'forecast') {
    return {
      title,
      subtitle: ageMinutes < 0 ? `Forecast · in ${-ageMinutes} min` : 'Forecast',
      shortSubtitle: 'Forecast',
    };
  }
  const isAgeExact = kind !== 'latest' && ageMinutes > 0 && ageMinutes <= MAX_EXACT_AGE_MINUTES;
  const age = isAgeExact ? `${formatDuration(ageMinutes)} ago` : formatAge(time, now);
  return { title, subtitle: kind === 'latest' ? `Latest · ${age}` : age, shortSubtitle: age };
}

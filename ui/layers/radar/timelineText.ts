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
}

function describeStepAge({ time, kind }: TimelineStep, now: number): string {
  const ageMinutes = Math.floor((now - time) / MINUTE_MS);
  if (kind === 'forecast') return ageMinutes < 0 ? `Forecast · in ${-ageMinutes} min` : 'Forecast';
  if (kind === 'latest') return `Latest · ${formatAge(time, now)}`;
  return ageMinutes > 0 && ageMinutes <= MAX_EXACT_AGE_MINUTES
    ? `${formatDuration(ageMinutes)} ago`
    : formatAge(time, now);
}

export function describeStep(step: TimelineStep, now: number, uses24HourClock: boolean): StepText {
  const clockTime = formatClockTime(step.time, uses24HourClock);
  return { title: step.kind === 'blended' ? `~${clockTime}` : clockTime, subtitle: describeStepAge(step, now) };
}

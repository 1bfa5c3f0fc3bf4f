import type { AlertPrefs } from '@/core/api/generated';
import { TEXT_BY_BASIN } from '@/core/storms/stormText';
import { formatClockTime, formatTimestamp, MINUTE_MS } from '@/core/time';

import { BASINS } from './alertPrefs';
import type { AlertContent } from './receivedAlerts';

/** There is no store push, so a suspended app gets alerts only when the system wakes it. */
export const DELIVERY_LIMIT_TEXT =
  'While Rainsweep is closed, alerts can arrive late or not at all. Keep your phone’s emergency alerts on.';

export function formatBasins(basins: AlertPrefs['tropicalBasins']): string {
  if (basins.length === 0) return 'None, so you won’t get these alerts';
  return basins.length === BASINS.length ? 'Worldwide' : basins.map((basin) => TEXT_BY_BASIN[basin].name).join(', ');
}

export function formatMinuteOfDay(minute: number, uses24HourClock: boolean): string {
  return formatClockTime(minute * MINUTE_MS, uses24HourClock, 'UTC');
}

const TIME_LABELS_BY_KIND = {
  severe: { start: 'In effect from', end: 'Until' },
  rain: { start: 'Expected from', end: 'Until about' },
  tropical: { start: 'Advisory time', end: 'Until' },
  quake: { start: 'Happened at', end: 'Until' },
  test: { start: 'From', end: 'Until' },
};

export function listAlertTimes(
  { kind, startsAt, endsAt }: AlertContent,
  now: number,
  uses24HourClock: boolean,
): { label: string; value: string }[] {
  const { start, end } = TIME_LABELS_BY_KIND[kind];
  const times = [
    { label: start, time: startsAt },
    { label: end, time: endsAt },
  ];
  return times.flatMap(({ label, time }) =>
    time ? { label, value: formatTimestamp(time, now, uses24HourClock) } : [],
  );
}

import type { WarningOutline } from '@/core/api/generated';
import { DAY_MS, formatDuration, formatTimestamp, MINUTE_MS } from '@/core/time';

type Period = Pick<WarningOutline, 'startsAt' | 'endsAt' | 'isOpenEnded'>;

const OPEN_ENDED_DETAIL = 'No end time announced';

function formatRemainingTime(durationMs: number): string {
  return durationMs < 2 * DAY_MS
    ? formatDuration(Math.ceil(durationMs / MINUTE_MS))
    : `${Math.floor(durationMs / DAY_MS)} days`;
}

export function describeWarningPeriod(
  { startsAt, endsAt, isOpenEnded }: Period,
  now: number,
  uses24HourClock: boolean,
): { headline: string; detail: string } {
  const endText = formatTimestamp(endsAt, now, uses24HourClock);
  // The margin keeps a warning that was just issued in effect on a phone whose clock is behind.
  if (Date.parse(startsAt) > now + 5 * MINUTE_MS) {
    const headline = `Starts ${formatTimestamp(startsAt, now, uses24HourClock)}`;
    return { headline, detail: isOpenEnded ? OPEN_ENDED_DETAIL : `Ends ${endText}` };
  }
  if (isOpenEnded) return { headline: 'In effect until further notice', detail: OPEN_ENDED_DETAIL };
  return { headline: `In effect until ${endText}`, detail: `${formatRemainingTime(Date.parse(endsAt) - now)} left` };
}

/** `placeName` is given when the warning covers that place as well as the phone. */
export function describeDeviceLocation(placeName?: string): string {
  return placeName ? `Your location and ${placeName}` : 'Your location';
}

export function summarizeVisibleWarnings(warnings: WarningOutline[], incompleteCount: number): string {
  const summary = `${new Set(warnings.map(({ id }) => id)).size || 'None'} in view`;
  return incompleteCount > 0 ? `${summary}, ${incompleteCount} not mapped` : summary;
}

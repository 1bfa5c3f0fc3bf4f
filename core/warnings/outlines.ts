import type { WarningOutline } from '@/core/api/generated';
import { areBoundsOverlapping, computeBounds, type Bounds } from '@/core/geo/coordinates';

export function selectUnexpiredWarnings(warnings: WarningOutline[], time: number): WarningOutline[] {
  return warnings.filter(({ endsAt }) => Date.parse(endsAt) > time);
}

/** Selects the same warnings as `now`, but changes only when one expires, so it can key a memoized result. */
export function findLastExpiryTime(warnings: WarningOutline[], now: number): number {
  return Math.max(0, ...warnings.map(({ endsAt }) => Date.parse(endsAt)).filter((endTime) => endTime <= now));
}

export function selectWarningsInBounds(warnings: WarningOutline[], bounds: Bounds): WarningOutline[] {
  return warnings.filter(({ area }) =>
    area.coordinates.some(([exteriorRing = []]) => areBoundsOverlapping(computeBounds(exteriorRing), bounds)),
  );
}

/** `previous` if it is still current, otherwise the update that replaced it. An emergency extends the id. */
export function findCurrentMessage(warnings: WarningOutline[], previous: WarningOutline): WarningOutline | undefined {
  const candidates = warnings.filter(({ id }) => id.startsWith(previous.id));
  return (
    candidates.find(({ messageId }) => messageId === previous.messageId) ??
    selectWarningsInBounds(candidates, computeBounds(previous.area.coordinates.flat(2)))[0]
  );
}

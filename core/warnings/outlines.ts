import type { WarningOutline } from '@/core/api/generated';
import { areBoundsOverlapping, computeBounds, type Bounds } from '@/core/geo/coordinates';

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

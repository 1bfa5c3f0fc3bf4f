import { useNow } from '@/state/useNow';

import { useRadarIndexQuery } from './useRadarIndexQuery';

/** The time on the provider's clock, so that a wrong clock on the phone does not change a frame's age. */
export function useRadarNow(): number {
  return useNow() + (useRadarIndexQuery(false).data?.clockOffsetMs ?? 0);
}

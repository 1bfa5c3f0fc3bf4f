import { SERVER_CLOCK_OFFSET_MS } from '@/core/api/serverClock';
import { usePhoneTime } from '@/state/useNow';
import { useStoredValue } from '@/state/useStoredValue';

import { useRadarIndexQuery } from './useRadarIndexQuery';

/** The time on the provider's clock, so that a wrong clock on the phone does not change a frame's age. */
export function useRadarNow(): number {
  const [serverOffsetMs] = useStoredValue(SERVER_CLOCK_OFFSET_MS);
  return usePhoneTime() + (useRadarIndexQuery(false).data?.clockOffsetMs ?? serverOffsetMs);
}

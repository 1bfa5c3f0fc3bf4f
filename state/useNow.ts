import { useEffect, useState } from 'react';

import { SERVER_CLOCK_OFFSET_MS } from '@/core/api/serverClock';
import { SECOND_MS } from '@/core/time';

import { useIsScreenActive } from './activity';
import { useStoredValue } from './useStoredValue';

/** The phone's clock, only for times that the phone itself recorded. It advances only while the screen is active. */
export function usePhoneTime(intervalMs = 15 * SECOND_MS): number {
  const isScreenActive = useIsScreenActive();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (!isScreenActive) return;
    const updateNow = (): void => setNow(Date.now());
    updateNow();
    const timer = setInterval(updateNow, intervalMs);
    return () => clearInterval(timer);
  }, [isScreenActive, intervalMs]);

  return now;
}

/** The server's clock, for ages and expiry, so that a wrong clock on the phone hides no warning. */
export function useNow(intervalMs?: number): number {
  const [offsetMs] = useStoredValue(SERVER_CLOCK_OFFSET_MS);
  return usePhoneTime(intervalMs) + offsetMs;
}

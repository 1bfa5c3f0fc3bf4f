import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/core/time';

import { useIsScreenActive } from './activity';

/** The current time, for ages and expiry. It advances only while the screen is active. */
export function useNow(intervalMs = 15 * SECOND_MS): number {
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

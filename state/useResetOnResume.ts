import { useEffect, useEffectEvent, useRef } from 'react';

import { MINUTE_MS } from '@/core/time';

import { useIsAppActive } from './activity';

export const BACKGROUND_TIMEOUT_MS = 30 * MINUTE_MS;

/** Calls `resetState` when the app resumes after the timeout, since the user cannot tell that from a launch. */
export function useResetOnResume(resetState: () => void): void {
  const isAppActive = useIsAppActive();
  const backgroundStartTime = useRef(Infinity);
  const handleTimeout = useEffectEvent(resetState);

  useEffect(() => {
    if (!isAppActive) backgroundStartTime.current = Date.now();
    else if (Date.now() - backgroundStartTime.current >= BACKGROUND_TIMEOUT_MS) handleTimeout();
  }, [isAppActive]);
}

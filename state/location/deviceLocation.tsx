import { createContext, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { getServerTime } from '@/core/api/serverClock';
import type { Fix } from '@/core/location/locationService';
import { selectFix } from '@/core/location/selectFix';
import type { PermissionState } from '@/core/permissions';
import { HOUR_MS, SECOND_MS } from '@/core/time';
import { useIsAppActive } from '@/state/activity';
import { useServices } from '@/state/services';
import { usePermission } from '@/state/usePermission';
import { useRequiredContext } from '@/state/useRequiredContext';

const FIRST_FIX_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_FIX_AGE_MS = HOUR_MS;

export interface DeviceLocation {
  fix: Fix | null;
  status: 'locating' | 'located' | 'denied' | 'unavailable';
  requestPermission(): Promise<void>;
}

/** The watch has failed or timed out, so a fix from before `minFixTime` no longer counts as the location. */
interface WatchFailure {
  minFixTime: number;
}

const DeviceLocationContext = createContext<DeviceLocation | null>(null);

function getStatus(
  permission: PermissionState | undefined,
  fix: Fix | null,
  failure: WatchFailure | null,
): DeviceLocation['status'] {
  if (permission && permission !== 'granted') return 'denied';
  if (!failure) return fix ? 'located' : 'locating';
  return fix && fix.time >= failure.minFixTime ? 'located' : 'unavailable';
}

export function DeviceLocationProvider({ children }: PropsWithChildren): ReactNode {
  const { location, store } = useServices();
  const { state: permission, requestPermission } = usePermission('location', location);
  const isAppActive = useIsAppActive();
  const [fix, setFix] = useState<Fix | null>(null);
  const [failure, setFailure] = useState<WatchFailure | null>(null);

  useEffect(() => {
    if (permission !== 'granted' || !isAppActive) return;
    // Set once per watch, because a stationary phone may report no further fix.
    // A satellite fix has the correct time even if the phone's clock is ahead.
    const minFixTime = Math.min(Date.now(), getServerTime(store)) - MAX_FIX_AGE_MS;
    const markFailed = (): void => setFailure({ minFixTime });
    const updateFix = (newFix: Fix | null): void => setFix((currentFix) => selectFix(currentFix, newFix));
    location.getLastKnownFix().then(updateFix, markFailed);
    const stopWatching = location.watchFixes(updateFix, markFailed);
    const timer = setTimeout(markFailed, FIRST_FIX_TIMEOUT_MS);
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }, [location, store, permission, isAppActive]);

  const status = getStatus(permission, fix, failure);
  const value = useMemo(
    () => ({ fix: status === 'located' ? fix : null, status, requestPermission }),
    [fix, status, requestPermission],
  );
  return <DeviceLocationContext value={value}>{children}</DeviceLocationContext>;
}

export function useDeviceLocation(): DeviceLocation {
  return useRequiredContext(DeviceLocationContext);
}

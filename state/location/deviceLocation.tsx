import { createContext, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { Fix } from '@/core/location/locationService';
import { selectFix } from '@/core/location/selectFix';
import type { PermissionState } from '@/core/permissions';
import { SECOND_MS } from '@/core/time';
import { useIsAppActive } from '@/state/activity';
import { useServices } from '@/state/services';
import { usePermission } from '@/state/usePermission';
import { useRequiredContext } from '@/state/useRequiredContext';

const FIRST_FIX_TIMEOUT_MS = 15 * SECOND_MS;

export interface DeviceLocation {
  fix: Fix | null;
  status: 'locating' | 'located' | 'denied' | 'unavailable';
  requestPermission(): Promise<void>;
}

const DeviceLocationContext = createContext<DeviceLocation | null>(null);

function getStatus(
  permission: PermissionState | undefined,
  fix: Fix | null,
  hasFailed: boolean,
): DeviceLocation['status'] {
  if (permission && permission !== 'granted') return 'denied';
  if (fix) return 'located';
  return hasFailed ? 'unavailable' : 'locating';
}

export function DeviceLocationProvider({ children }: PropsWithChildren): ReactNode {
  const { location } = useServices();
  const { state: permission, requestPermission } = usePermission('location', location);
  const isAppActive = useIsAppActive();
  const [fix, setFix] = useState<Fix | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (permission !== 'granted' || !isAppActive) return;
    const markFailed = (): void => setHasFailed(true);
    const updateFix = (newFix: Fix | null): void => setFix((currentFix) => selectFix(currentFix, newFix));
    location.getLastKnownFix().then(updateFix, markFailed);
    const stopWatching = location.watchFixes(updateFix, markFailed);
    const timer = setTimeout(markFailed, FIRST_FIX_TIMEOUT_MS);
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }, [location, permission, isAppActive]);

  const status = getStatus(permission, fix, hasFailed);
  const value = useMemo(
    () => ({ fix: status === 'located' ? fix : null, status, requestPermission }),
    [fix, status, requestPermission],
  );
  return <DeviceLocationContext value={value}>{children}</DeviceLocationContext>;
}

export function useDeviceLocation(): DeviceLocation {
  return useRequiredContext(DeviceLocationContext);
}

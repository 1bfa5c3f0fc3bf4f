import { useEffect, useState } from 'react';

import type { DeviceCredentials } from '@/core/api/generated';
import { useServices } from '@/state/services';

/** Makes the map send the device's token with station tiles, and with nothing else. True once it does. */
export function useTileAuthorization(): boolean {
  const { session, map, config } = useServices();
  const [isAuthorized, setIsAuthorized] = useState(false);

  useEffect(() => {
    const escapedApiUrl = config.apiUrl.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    const applyCredentials = ({ token }: DeviceCredentials): void => {
      const match = `^${escapedApiUrl}/stations/`;
      map.addRequestHeader({ id: 'station-tiles', match, name: 'Authorization', value: `Bearer ${token}` });
      setIsAuthorized(true);
    };
    // If registration fails here, the subscription sees the one that a later request makes.
    session.getCredentials().then(applyCredentials, () => undefined);
    return session.subscribeToRegistration(applyCredentials);
  }, [session, map, config]);

  return isAuthorized;
}

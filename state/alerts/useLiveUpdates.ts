import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ALERT_LIST_KEY } from '@/core/alerts/sources';
import { SECOND_MS } from '@/core/time';
import { useIsAppActive, useIsOnline } from '@/state/activity';
import { useServices } from '@/state/services';
import { invalidateLayerSources } from '@/state/useSourceQuery';

// Every open app gets a change message at the same moment.
const MAX_REFRESH_DELAY_MS = 2 * SECOND_MS;

/** The connection stays open in the background, where it delivers for as long as the system lets the app run. */
export function useLiveUpdates(): void {
  const { liveConnection, pushGateway, session } = useServices();
  const queryClient = useQueryClient();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  useEffect(() => {
    liveConnection.openConnection();
    const unsubscribe = session.subscribeToRegistration(() => liveConnection.openConnection());
    return () => {
      unsubscribe();
      liveConnection.closeConnection();
    };
  }, [liveConnection, session]);

  useEffect(() => {
    // The socket may have died unnoticed while the app was suspended or offline.
    if (isAppActive && isOnline) liveConnection.openConnection();
  }, [liveConnection, isAppActive, isOnline]);

  useEffect(
    () =>
      liveConnection.subscribeToLayerChanges((layerId) => {
        setTimeout(() => void invalidateLayerSources(queryClient, layerId), Math.random() * MAX_REFRESH_DELAY_MS);
      }),
    [liveConnection, queryClient],
  );

  useEffect(
    () => pushGateway.onReceive(() => void invalidateLayerSources(queryClient, ALERT_LIST_KEY)),
    [pushGateway, queryClient],
  );
}

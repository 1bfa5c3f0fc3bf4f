import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ALERT_STATUS_KEY, ALERT_STATUS_SOURCE } from '@/core/alerts/sources';
import { listStatusMessages, type StatusMessage } from '@/core/alerts/statusMessages';
import { useDeviceLocation } from '@/state/location/deviceLocation';
import { invalidateLayerSources, useSourceQuery } from '@/state/useSourceQuery';

import { isPermissionMissing, useBackgroundLocationPermission, useNotificationPermission } from './permissions';
import { useAlertPrefs, useHasPendingEdits } from './useAlertPrefs';

export function useStatusMessages(): StatusMessage[] {
  const queryClient = useQueryClient();
  const { data: server, errorCode } = useSourceQuery(ALERT_STATUS_SOURCE, undefined);
  const isUploading = useIsFetching({ queryKey: ['deviceUpload'] }) > 0;

  // The server's answer depends on the fix and the place that it has received.
  useEffect(() => {
    if (!isUploading) void invalidateLayerSources(queryClient, ALERT_STATUS_KEY);
  }, [isUploading, queryClient]);

  return listStatusMessages({
    prefs: useAlertPrefs().prefs,
    hasUnsentEdits: useHasPendingEdits(),
    areNotificationsBlocked: isPermissionMissing(useNotificationPermission()),
    isLocationBlocked: useDeviceLocation().status === 'denied',
    isBackgroundLocationBlocked: isPermissionMissing(useBackgroundLocationPermission()),
    server,
    isServerUnreachable: errorCode !== undefined,
  });
}

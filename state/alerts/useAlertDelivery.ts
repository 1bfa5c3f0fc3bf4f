import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ALERT_PREFS, uploadAlertPrefs } from '@/core/alerts/alertPrefs';
import { selectBackgroundWork } from '@/core/alerts/backgroundWork';
import { READ_MARKS, uploadReadMarks } from '@/core/alerts/readMarks';
import { ALERT_LIST_KEY } from '@/core/alerts/sources';
import { useIsAppActive } from '@/state/activity';
import { useAlertPlace } from '@/state/places/usePlaces';
import { useServices } from '@/state/services';
import { useDeviceUpload } from '@/state/useDeviceUpload';
import { invalidateLayerSources } from '@/state/useSourceQuery';
import { useStoredValue } from '@/state/useStoredValue';

import { openAlert } from './openAlert';
import { useBackgroundLocationPermission } from './permissions';
import { useAlertPrefs } from './useAlertPrefs';
import { useLiveUpdates } from './useLiveUpdates';

function useAlertUploads(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const [storedPrefs] = useStoredValue(ALERT_PREFS);
  const [readMarks] = useStoredValue(READ_MARKS);

  useDeviceUpload('pushRegistration', true, () => services.pushGateway.register());
  useDeviceUpload('alertPrefs', storedPrefs, () => uploadAlertPrefs(services));
  useDeviceUpload('readMarks', readMarks.some(({ isUploaded }) => !isUploaded) ? readMarks : null, async () => {
    await uploadReadMarks(services);
    void invalidateLayerSources(queryClient, ALERT_LIST_KEY);
  });
}

function useBackgroundWork(): void {
  const { background } = useServices();
  const { state: permission } = useBackgroundLocationPermission();
  const { prefs } = useAlertPrefs();
  const hasAlertPlace = useAlertPlace() !== undefined;
  // Each return to the foreground repeats the request, which fails while location services are off.
  const isReady = useIsAppActive() && permission !== undefined;
  const { tracksLocation, collectsAlerts } = selectBackgroundWork(prefs, hasAlertPlace, permission ?? 'requestable');

  useEffect(() => {
    if (!isReady) return;
    background
      .setBackgroundWork({ tracksLocation, collectsAlerts })
      .catch((error: unknown) => console.warn('Could not change the background tasks', error));
  }, [background, isReady, tracksLocation, collectsAlerts]);
}

/** Mount it once, at the root. */
export function useAlertDelivery(): void {
  const { notifications } = useServices();
  useAlertUploads();
  useLiveUpdates();
  useBackgroundWork();
  useEffect(() => notifications.subscribeToTaps(openAlert), [notifications]);
}

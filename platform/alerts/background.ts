import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { FixReader } from '@/core/alerts/backgroundWork';
import type { BackgroundService } from '@/core/alerts/services';
import type { Fix } from '@/core/location/locationService';
import { selectFix } from '@/core/location/selectFix';
import { createSerialQueue } from '@/core/serialQueue';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { waitForDelay } from '@/core/waitForDelay';
import { convertLocation } from '@/platform/location';
import { convertPermission } from '@/platform/permissions';

export const LOCATION_TASK_NAME = 'alertLocation';
export const COLLECTION_TASK_NAME = 'alertCollection';

// The shortest that either system allows. Neither promises to keep to it.
const COLLECTION_INTERVAL_MINUTES = 15;
const FIX_TIMEOUT_MS = 8 * SECOND_MS;
const MIN_DISTANCE_M = 750;

const LOCATION_OPTIONS: Location.LocationTaskOptions = {
  // Wi-Fi and cell positions, without GPS. A radar pixel is about 1 km wide.
  accuracy: Location.Accuracy.Balanced,
  // Since 16.4, iOS suspends an app that sets a distance filter without showing the blue location indicator.
  distanceInterval: Platform.select({ android: MIN_DISTANCE_M }),
  timeInterval: 5 * MINUTE_MS,
  // iOS does not resume paused updates, and the library's real default is true.
  pausesUpdatesAutomatically: false,
};

async function setLocationTracking(isEnabled: boolean): Promise<void> {
  if (isEnabled) await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, LOCATION_OPTIONS);
  else if (await TaskManager.isTaskRegisteredAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

function setAlertCollection(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? BackgroundTask.registerTaskAsync(COLLECTION_TASK_NAME, { minimumInterval: COLLECTION_INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(COLLECTION_TASK_NAME);
}

// A stop that overtook a start would leave location tracking on.
const enqueueChange = createSerialQueue();

export const backgroundService: BackgroundService = {
  getPermission: async () => convertPermission(await Location.getBackgroundPermissionsAsync()),

  async requestPermission() {
    const foregroundPermission = await Location.requestForegroundPermissionsAsync();
    if (!foregroundPermission.granted) return convertPermission(foregroundPermission);
    return convertPermission(await Location.requestBackgroundPermissionsAsync());
  },

  setBackgroundWork: ({ tracksLocation, collectsAlerts }) =>
    enqueueChange(async () => {
      await Promise.all([setLocationTracking(tracksLocation), setAlertCollection(collectsAlerts)]);
    }),
};

/** A phone that has not moved gets no location updates, and its fix would become too old for rain alerts. */
async function requestCurrentFix(): Promise<Fix | null> {
  const timeout = new AbortController();
  const location = await Promise.race([
    Location.getCurrentPositionAsync({ accuracy: LOCATION_OPTIONS.accuracy, mayShowUserSettingsDialog: false }),
    waitForDelay(FIX_TIMEOUT_MS, timeout.signal),
  ]).finally(() => timeout.abort());
  return location ? convertLocation(location) : null;
}

/** Must run when the bundle loads, because the system starts a task without rendering the app. */
export function defineBackgroundTasks(handleWake: (readFix: FixReader) => Promise<boolean>): void {
  let lastHandledFix: Fix | null = null;
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(LOCATION_TASK_NAME, async ({ data }) => {
    const newestLocation = data?.locations?.at(-1);
    const fix = newestLocation ? convertLocation(newestLocation) : null;
    // Without a distance filter, iOS can report every second.
    if (fix && selectFix(lastHandledFix, fix, MIN_DISTANCE_M / 1000) !== fix) return;
    lastHandledFix = fix ?? lastHandledFix;
    await handleWake(async () => fix);
  });

  TaskManager.defineTask(COLLECTION_TASK_NAME, async () => {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    return (await handleWake(requestCurrentFix)) ? Success : Failed;
  });
}

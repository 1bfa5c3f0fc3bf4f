import { z } from 'zod';

import { replaceAlertPrefs, type AlertPrefs } from '@/core/api/generated';
import { zAlertPrefs } from '@/core/api/generated/zod.gen';
import { createSerialQueue } from '@/core/serialQueue';
import type { CoreServices } from '@/core/services';
import type { StoredValue } from '@/core/storage/valueStore';

const QUIET_HOURS_STEP_MINUTES = 30;
const MINUTES_PER_DAY = 24 * 60;

export const BASINS = zAlertPrefs.shape.tropicalBasins.element.options;

/** The server applies the same values to a device that has uploaded none. */
export const DEFAULT_ALERT_PREFS: AlertPrefs = {
  enabled: true,
  severe: true,
  watches: false,
  rain: true,
  rainLeadMin: 30,
  rainMinIntensity: 'light',
  tropicalFormed: false,
  tropicalUpgraded: false,
  tropicalDowngraded: false,
  tropicalBasins: BASINS,
  quake: true,
  quakeMinMag: 5,
  quakeRadiusKm: 250,
  quietHours: false,
  quietStartMin: 22 * 60,
  quietEndMin: 7 * 60,
};

const storedPrefsSchema = z.object({
  prefs: zAlertPrefs,
  // `unsent`: the device is new to the server. `edited`: the user's changes are waiting.
  uploadState: z.enum(['unsent', 'edited', 'uploaded']),
});

type StoredAlertPrefs = z.infer<typeof storedPrefsSchema>;

/** Queued edits are applied here in order, and the server gets their result. */
export const ALERT_PREFS: StoredValue<StoredAlertPrefs> = {
  key: 'alertPrefs',
  version: 1,
  schema: storedPrefsSchema,
  defaultValue: { prefs: DEFAULT_ALERT_PREFS, uploadState: 'unsent' },
};

export function applyPrefsEdit({ prefs }: StoredAlertPrefs, edit: Partial<AlertPrefs>): StoredAlertPrefs {
  return { prefs: { ...prefs, ...edit }, uploadState: 'edited' };
}

/** Wraps at midnight, and skips `otherMinute`, since equal ends would make the quiet hours empty. */
export function stepQuietMinute(minute: number, direction: 1 | -1, otherMinute: number): number {
  const nextMinute = (minute + direction * QUIET_HOURS_STEP_MINUTES + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return nextMinute === otherMinute ? stepQuietMinute(nextMinute, direction, otherMinute) : nextMinute;
}

export function needsAlertLocation(prefs: AlertPrefs): boolean {
  return prefs.enabled && (prefs.severe || prefs.rain || prefs.quake);
}

export function hasTropicalAlerts(prefs: AlertPrefs): boolean {
  return prefs.tropicalFormed || prefs.tropicalUpgraded || prefs.tropicalDowngraded;
}

export function hasAnyAlerts(prefs: AlertPrefs): boolean {
  return needsAlertLocation(prefs) || (prefs.enabled && hasTropicalAlerts(prefs) && prefs.tropicalBasins.length > 0);
}

// Overlapping requests could reach the server out of order.
const enqueueUpload = createSerialQueue();

/** Rejects if the server cannot be reached, and the edits then stay queued. */
export function uploadAlertPrefs({ store, apiClient }: CoreServices): Promise<void> {
  return enqueueUpload(async () => {
    const stored = store.getValue(ALERT_PREFS);
    if (stored.uploadState === 'uploaded') return;
    await replaceAlertPrefs({ client: apiClient, body: stored.prefs });
    const isUnchanged = store.getValue(ALERT_PREFS) === stored;
    if (isUnchanged) await store.setValue(ALERT_PREFS, { ...stored, uploadState: 'uploaded' });
  });
}

import { z } from 'zod';

import type { AlertPrefs } from '@/core/api/generated';
import type { StoredValue } from '@/core/storage/valueStore';

import { needsAlertLocation } from './alertPrefs';

export const HAS_DISMISSED_ALERT_SETUP: StoredValue<boolean> = {
  key: 'hasDismissedAlertSetup',
  version: 1,
  schema: z.boolean(),
  defaultValue: false,
};

export type SetupStep = 'chooseAlertPlace' | 'allowBackgroundLocation';

export interface SetupConditions {
  prefs: AlertPrefs;
  areNotificationsAllowed: boolean;
  hasAlertPlace: boolean;
  isLocationBlocked: boolean;
  isBackgroundLocationBlocked: boolean;
}

/** What local alerts still lack after the first run. A user who has declined notifications is not asked again. */
export function findSetupStep(conditions: SetupConditions): SetupStep | null {
  if (!needsAlertLocation(conditions.prefs) || !conditions.areNotificationsAllowed) return null;
  if (conditions.hasAlertPlace) return null;
  if (conditions.isLocationBlocked) return 'chooseAlertPlace';
  return conditions.isBackgroundLocationBlocked ? 'allowBackgroundLocation' : null;
}

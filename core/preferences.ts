import { z } from 'zod';

import type { DeviceLocale } from '@/core/api/generated';
import type { StoredValue } from '@/core/storage/valueStore';
import { unitsSchema, type Units } from '@/core/units';

export const HAS_COMPLETED_ONBOARDING: StoredValue<boolean> = {
  key: 'hasCompletedOnboarding',
  version: 1,
  schema: z.boolean(),
  defaultValue: false,
};

/** A unit that the user has not chosen follows the phone's locale. */
export const UNIT_OVERRIDES: StoredValue<Partial<Units>> = {
  key: 'unitOverrides',
  version: 1,
  schema: unitsSchema.partial(),
  defaultValue: {},
};

export function applyUnitOverrides(locale: DeviceLocale, unitOverrides: Partial<Units>): DeviceLocale {
  return { ...locale, ...unitOverrides };
}

const mapStyleSchema = z.enum(['system', 'light', 'dark']);
export type MapStyle = z.infer<typeof mapStyleSchema>;

export const MAP_STYLE: StoredValue<MapStyle> = {
  key: 'mapStyle',
  version: 1,
  schema: mapStyleSchema,
  defaultValue: 'system',
};

export const HAS_ADS_CONSENT: StoredValue<boolean> = {
  key: 'hasAdsConsent',
  version: 1,
  schema: z.boolean(),
  defaultValue: false,
};

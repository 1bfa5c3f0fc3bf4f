import { z } from 'zod';

import { zStationFrame, zStationListing } from '@/core/api/generated/zod.gen';
import type { StoredValue } from '@/core/storage/valueStore';

const siteSchema = zStationListing.omit({ status: true });
const selectionSchema = z.object({
  site: siteSchema.nullable(),
  product: zStationFrame.shape.product,
  tilt: z.number(),
});

export type RadarSite = z.infer<typeof siteSchema>;
export type StationSelection = z.infer<typeof selectionSchema>;
export type Product = StationSelection['product'];

/** The server answers with the nearest tilt that a station scans, so this selects the lowest of any station. */
export const LOWEST_TILT = -2;

export const STATION_SELECTION: StoredValue<StationSelection> = {
  key: 'stationSelection',
  version: 1,
  schema: selectionSchema,
  defaultValue: { site: null, product: 'reflectivity', tilt: LOWEST_TILT },
};

export function findNearestTiltIndex(tilts: number[], tilt: number): number {
  const differences = tilts.map((scannedTilt) => Math.abs(scannedTilt - tilt));
  return differences.indexOf(Math.min(...differences));
}

export function formatTilt(tilt: number): string {
  return `${tilt.toFixed(1)}°`;
}

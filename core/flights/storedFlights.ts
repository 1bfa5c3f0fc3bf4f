import { z } from 'zod';

import { zFlight } from '@/core/api/generated/zod.gen';
import type { StoredValue } from '@/core/storage/valueStore';
import { HOUR_MS } from '@/core/time';

const MAX_RECENT_FLIGHT_COUNT = 5;
// Longer than any flight, and over before the same flight number leaves again on the next day.
export const TRACKING_DURATION_MS = 20 * HOUR_MS;

const recentFlightSchema = zFlight.pick({ ident: true, airline: true });
const trackedFlightSchema = z.object({ ident: z.string(), expiresAt: z.number() });

type RecentFlight = z.infer<typeof recentFlightSchema>;

export const RECENT_FLIGHTS: StoredValue<RecentFlight[]> = {
  key: 'recentFlights',
  version: 1,
  schema: z.array(recentFlightSchema),
  defaultValue: [],
};

/** The flight that the aviation layer draws on the Map tab. */
export const TRACKED_FLIGHT: StoredValue<z.infer<typeof trackedFlightSchema> | null> = {
  key: 'trackedFlight',
  version: 1,
  schema: trackedFlightSchema.nullable(),
  defaultValue: null,
};

export function addRecentFlight(flights: RecentFlight[], newFlight: RecentFlight): RecentFlight[] {
  return [newFlight, ...flights.filter(({ ident }) => ident !== newFlight.ident)].slice(0, MAX_RECENT_FLIGHT_COUNT);
}

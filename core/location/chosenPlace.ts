import { z } from 'zod';

import type { StoredValue } from '@/core/storage/valueStore';

const chosenPlaceSchema = z.object({
  name: z.string().nullable(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export type ChosenPlace = z.infer<typeof chosenPlaceSchema>;

/** What the map and the forecast show while the phone's location is unknown. */
export const LAST_CHOSEN_PLACE: StoredValue<ChosenPlace | null> = {
  key: 'lastChosenPlace',
  version: 1,
  schema: chosenPlaceSchema.nullable(),
  defaultValue: null,
};

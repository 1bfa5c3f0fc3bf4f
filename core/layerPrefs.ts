import { z } from 'zod';

import type { StoredValue } from '@/core/storage/valueStore';

export const LOOP_MINUTES_OPTIONS = [30, 60, 90, 120] as const;
export const QUAKE_AGE_HOURS_OPTIONS = [1, 24, 168, 720] as const;

const layerPrefsSchema = z.object({
  // Keyed by layer id. A missing key means the layer's own default, so adding a layer needs no migration.
  enabled: z.record(z.string(), z.boolean()),
  opacity: z.record(z.string(), z.number().min(0).max(1)),
  windLevel: z.enum(['surface', 'jet']),
  quakeMinMag: z.number().min(0).max(9).multipleOf(0.5),
  quakeAgeHours: z.literal(QUAKE_AGE_HOURS_OPTIONS),
  loopMinutes: z.literal(LOOP_MINUTES_OPTIONS),
  isNextHourVisible: z.boolean(),
  isLegendVisible: z.boolean(),
});

export type LayerPrefs = z.infer<typeof layerPrefsSchema>;

export const LAYER_PREFS: StoredValue<LayerPrefs> = {
  key: 'layerPrefs',
  version: 1,
  schema: layerPrefsSchema,
  defaultValue: {
    enabled: {},
    opacity: {},
    windLevel: 'surface',
    quakeMinMag: 2.5,
    quakeAgeHours: 24,
    loopMinutes: 60,
    isNextHourVisible: false,
    isLegendVisible: false,
  },
};

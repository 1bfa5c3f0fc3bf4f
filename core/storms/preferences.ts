import { z } from 'zod';

import type { StoredValue } from '@/core/storage/valueStore';

/** Applies to the Map tab. Storm detail always shows the cone. */
export const IS_FORECAST_CONE_VISIBLE: StoredValue<boolean> = {
  key: 'isForecastConeVisible',
  version: 1,
  schema: z.boolean(),
  defaultValue: true,
};

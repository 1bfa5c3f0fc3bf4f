import { POINT_WARNINGS_SOURCE } from '@/core/alerts/sources';
import type { WeatherWarning } from '@/core/api/generated';
import type { FakeServices } from '@/dev/fakes/services';

/** One minute before `START_TIME`. */
export const FEED_TIME = '2026-07-28T11:01:00Z';

export function setWarnings({ sourceLoader }: FakeServices, warnings: WeatherWarning[], updatedAt = FEED_TIME) {
  sourceLoader.setData(POINT_WARNINGS_SOURCE, { updatedAt, warnings });
}

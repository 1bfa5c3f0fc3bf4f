import { PREMIUM_STORM_SOURCE, STORMS_SOURCE } from '@/core/storms/sources';
import { FIXED_PREMIUM_STORM, FIXED_STORMS } from '@/dev/fakes/records/storms';
import { createFakeServices } from '@/dev/fakes/services';

import { getSourceFeatures } from './nativeMap';

export function createStormServices(storms = FIXED_STORMS, premiumStorm = FIXED_PREMIUM_STORM) {
  const services = createFakeServices();
  services.sourceLoader.setData(STORMS_SOURCE, storms);
  services.sourceLoader.setData(PREMIUM_STORM_SOURCE, premiumStorm);
  return services;
}

export function isConeDrawn() {
  return getSourceFeatures(`storm-forecast-${FIXED_PREMIUM_STORM.id}`).some(
    ({ properties }) => properties?.kind === 'cone',
  );
}

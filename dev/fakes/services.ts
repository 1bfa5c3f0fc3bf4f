import { MAP_COMPONENTS } from '@/platform/mapComponents';
import type { Services } from '@/state/services';

import { createFakeAlertServices } from './alerts';
import { createFakeCoreServices, type FakeCoreServices } from './coreServices';
import { createFakePremiumServices } from './premium';

export type FakeServices = FakeCoreServices &
  ReturnType<typeof createFakeAlertServices> &
  ReturnType<typeof createFakePremiumServices> &
  Pick<Services, 'map'>;

/** For Jest: the phone's own map components, and a fake for everything else. */
export function createFakeServices(core: FakeCoreServices = createFakeCoreServices()): FakeServices {
  return { ...core, ...createFakeAlertServices(core), ...createFakePremiumServices(), map: MAP_COMPONENTS };
}

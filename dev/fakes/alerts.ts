import type { AlertServices } from '@/core/alerts/services';
import type { CoreServices } from '@/core/services';

import { FakePermission } from './permission';

export interface FakeAlertServices extends AlertServices {
  notifications: FakePermission;
}

export function createFakeAlertServices(core: CoreServices): FakeAlertServices {
  return { notifications: new FakePermission() };
}

import type { AlertServices } from '@/core/alerts/services';
import type { CoreServices } from '@/core/services';
import { createFakeAlertServices } from '@/dev/fakes/alerts';

export function createPreviewAlertServices(core: CoreServices): AlertServices {
  return createFakeAlertServices(core);
}

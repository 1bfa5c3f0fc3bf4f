import { ALERT_PAGE_SOURCE, ALERT_STATUS_SOURCE } from '@/core/alerts/sources';
import { FIXED_ALERT_PAGE, WORKING_ALERT_STATUS } from '@/dev/fakes/records/alerts';
import { createFakeServices, type FakeServices } from '@/dev/fakes/services';
import { createOnboardedCore } from '@/tests/support/alerts';
import { renderApp } from '@/tests/support/renderApp';

import { setWarnings } from './pointWarnings';

/** The server has the fixed alerts and works, except as `prepareServices` changes it. */
export async function renderAlerts(path: string, prepareServices?: (services: FakeServices) => unknown) {
  const services = createFakeServices(await createOnboardedCore());
  services.sourceLoader.setData(ALERT_PAGE_SOURCE, FIXED_ALERT_PAGE);
  services.sourceLoader.setData(ALERT_STATUS_SOURCE, WORKING_ALERT_STATUS);
  setWarnings(services, []);
  await prepareServices?.(services);
  return renderApp({ path, services, layerPrefs: { enabled: { radar: false } } });
}

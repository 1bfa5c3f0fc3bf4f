import { createSerialQueue } from '@/core/serialQueue';
import type { CoreServices } from '@/core/services';

import { ALERT_PREFS } from './alertPrefs';
import { LiveConnection } from './liveConnection';
import { ServerPushGateway } from './pushGateway';
import { showNewAlerts } from './receivedAlerts';
import { SERVER_COPY_REFRESH_TIME } from './refreshServerCopy';
import type { AlertServices } from './services';

type Transport = Pick<AlertServices, 'liveConnection' | 'pushGateway'>;

export function createServerTransport({ config, session, apiClient }: CoreServices): Transport {
  const liveConnection = new LiveConnection(config.apiUrl, session);
  return { liveConnection, pushGateway: new ServerPushGateway(apiClient, liveConnection) };
}

/** Connects the parts that must also work in a background launch, which has no React tree. Returns `services`. */
export function startAlerts<Services extends AlertServices>(core: CoreServices, services: Services): Services {
  const { store, session } = core;
  // The socket and a background task can deliver the same alert at once.
  const enqueueDelivery = createSerialQueue();
  services.pushGateway.onReceive((alerts) =>
    enqueueDelivery(() => showNewAlerts(store, services.notifications, alerts)),
  );

  session.subscribeToRegistration(() => {
    const { prefs, uploadState } = store.getValue(ALERT_PREFS);
    if (uploadState === 'uploaded') void store.setValue(ALERT_PREFS, { prefs, uploadState: 'unsent' });
    void store.setValue(SERVER_COPY_REFRESH_TIME, 0);
  });
  return services;
}

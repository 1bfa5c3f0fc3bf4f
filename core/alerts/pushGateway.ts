import {
  acknowledgeAlerts,
  collectPendingAlerts,
  registerPushToken,
  type Acknowledgement,
  type PushedAlert,
} from '@/core/api/generated';
import type { Client } from '@/core/api/generated/client';
import type { Unsubscribe } from '@/core/emitter';

import type { LiveConnection } from './liveConnection';

// Some networks allow HTTP and block WebSockets.
const FAILURE_COUNT_BEFORE_POLLING = 3;

export type AlertHandler = (alerts: PushedAlert[]) => Promise<void> | void;

/** The app half of the push interface. A store's push transport would implement it. */
export interface PushGateway {
  /** Registers the current device and returns its push token. */
  register(): Promise<string>;
  /** Alerts count as delivered once every handler has resolved. The same alert can arrive again. */
  onReceive(handler: AlertHandler): Unsubscribe;
  /** Passes the alerts that are waiting on the server to the handlers. */
  collectAlerts(): Promise<void>;
}

/** Delivers from the app's own server, over the live connection or HTTP. */
export class ServerPushGateway implements PushGateway {
  private readonly handlers = new Set<AlertHandler>();

  constructor(
    private readonly client: Client,
    connection: LiveConnection,
  ) {
    connection.subscribeToAlerts((alerts) => {
      this.deliverAlerts(alerts, (acknowledgement) => connection.sendAcknowledgement(acknowledgement)).catch(
        (error: unknown) => console.warn('Could not show the received alerts', error),
      );
    });
    connection.subscribeToFailures((failureCount) => {
      // Offline this fails too, and the next failed connection repeats it.
      if (failureCount >= FAILURE_COUNT_BEFORE_POLLING) this.collectAlerts().catch(() => undefined);
    });
  }

  async register(): Promise<string> {
    return (await registerPushToken({ client: this.client })).data.pushToken;
  }

  onReceive(handler: AlertHandler): Unsubscribe {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  async collectAlerts(): Promise<void> {
    const { client } = this;
    const { data } = await collectPendingAlerts({ client });
    await this.deliverAlerts(data.alerts, (body) => acknowledgeAlerts({ client, body }));
  }

  private async deliverAlerts(
    alerts: PushedAlert[],
    sendAcknowledgement: (acknowledgement: Acknowledgement) => unknown,
  ): Promise<void> {
    if (alerts.length === 0) return;
    await Promise.all([...this.handlers].map((handler) => handler(alerts)));
    await sendAcknowledgement({ alertIds: alerts.map(({ id }) => id) });
  }
}

import { LiveConnection } from '@/core/alerts/liveConnection';
import type { AlertHandler, PushGateway } from '@/core/alerts/pushGateway';
import type { AlertServices, BackgroundService, BackgroundWork, NotificationService } from '@/core/alerts/services';
import { startAlerts } from '@/core/alerts/startAlerts';
import type { PushedAlert } from '@/core/api/generated';
import { Emitter, type Unsubscribe } from '@/core/emitter';
import type { CoreServices } from '@/core/services';

import { createFakeSocketFactory, type FakeLiveSocket } from './liveSocket';
import { FakePermission } from './permission';

export class FakeNotifications extends FakePermission implements NotificationService {
  private readonly taps = new Emitter<string>();
  shownAlerts: PushedAlert[] = [];
  /** The alert whose notification launched the app. */
  launchAlertId: string | undefined;

  async showAlert(alert: PushedAlert): Promise<void> {
    this.shownAlerts.push(alert);
  }

  async dismissAlerts(): Promise<void> {
    this.shownAlerts = [];
  }

  subscribeToTaps(listener: (alertId: string) => void): Unsubscribe {
    if (this.launchAlertId) listener(this.launchAlertId);
    this.launchAlertId = undefined;
    return this.taps.subscribe(listener);
  }

  emitTap(alertId: string): void {
    this.taps.emit(alertId);
  }
}

export class FakeBackground extends FakePermission implements BackgroundService {
  work: BackgroundWork = { tracksLocation: false, collectsAlerts: false };

  async setBackgroundWork(work: BackgroundWork): Promise<void> {
    this.work = work;
  }
}

class FakePushGateway implements PushGateway {
  private readonly handlers = new Set<AlertHandler>();
  /** What `collectAlerts` delivers. */
  pendingAlerts: PushedAlert[] = [];

  async register(): Promise<string> {
    return 'fake-push-token';
  }

  onReceive(handler: AlertHandler): Unsubscribe {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  collectAlerts(): Promise<void> {
    return this.sendAlerts(...this.pendingAlerts);
  }

  async sendAlerts(...alerts: PushedAlert[]): Promise<void> {
    await Promise.all([...this.handlers].map((handler) => handler(alerts)));
  }
}

export interface FakeAlertServices extends AlertServices {
  notifications: FakeNotifications;
  background: FakeBackground;
  pushGateway: FakePushGateway;
  /** Oldest first. */
  liveSockets: FakeLiveSocket[];
}

export function createFakeAlertServices(core: CoreServices): FakeAlertServices {
  const liveSockets: FakeLiveSocket[] = [];
  return startAlerts(core, {
    notifications: new FakeNotifications(),
    background: new FakeBackground(),
    pushGateway: new FakePushGateway(),
    liveConnection: new LiveConnection(core.config.apiUrl, core.session, createFakeSocketFactory(liveSockets)),
    liveSockets,
  });
}

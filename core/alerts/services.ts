import type { PushedAlert } from '@/core/api/generated';
import type { Unsubscribe } from '@/core/emitter';
import type { PermissionService } from '@/core/permissions';

import type { LiveConnection } from './liveConnection';
import type { PushGateway } from './pushGateway';

export interface NotificationService extends PermissionService {
  showAlert(alert: PushedAlert): Promise<void>;
  dismissAlerts(): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (alertId: string) => void): Unsubscribe;
}

export interface BackgroundWork {
  tracksLocation: boolean;
  collectsAlerts: boolean;
}

/** Its permission is the one for background location. */
export interface BackgroundService extends PermissionService {
  /** Starts or stops the system's tasks. They stay registered when the app closes. */
  setBackgroundWork(work: BackgroundWork): Promise<void>;
}

export interface AlertServices {
  notifications: NotificationService;
  background: BackgroundService;
  liveConnection: LiveConnection;
  pushGateway: PushGateway;
}

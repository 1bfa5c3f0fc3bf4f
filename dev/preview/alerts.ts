import type { AlertServices } from '@/core/alerts/services';
import { createServerTransport, startAlerts } from '@/core/alerts/startAlerts';
import type { PushedAlert } from '@/core/api/generated';
import type { PermissionState } from '@/core/permissions';
import type { CoreServices } from '@/core/services';
import { FakeBackground, FakeNotifications } from '@/dev/fakes/alerts';

declare module './options' {
  interface PreviewOptions {
    notificationPermission?: PermissionState;
    backgroundLocationPermission?: PermissionState;
  }
}

/** Also shows a browser notification, once the site has been allowed to in the browser's settings. */
class PreviewNotifications extends FakeNotifications {
  override async showAlert(alert: PushedAlert): Promise<void> {
    await super.showAlert(alert);
    if (window.Notification?.permission !== 'granted') return;
    const notification = new Notification(alert.title, { body: alert.body, tag: alert.id, silent: alert.isSilent });
    notification.onclick = () => this.emitTap(alert.id);
  }
}

/** Alerts arrive through the production gateway. */
export function createPreviewAlertServices(core: CoreServices): AlertServices {
  const notifications = new PreviewNotifications();
  const background = new FakeBackground();
  notifications.permission = window.previewOptions.notificationPermission ?? 'granted';
  background.permission = window.previewOptions.backgroundLocationPermission ?? 'granted';
  return startAlerts(core, { ...createServerTransport(core), notifications, background });
}

import { handleBackgroundWake } from '@/core/alerts/backgroundWork';
import type { AlertServices } from '@/core/alerts/services';
import { createServerTransport, startAlerts } from '@/core/alerts/startAlerts';
import type { CoreServices } from '@/core/services';

import { backgroundService, defineBackgroundTasks } from './background';
import { createNotificationService } from './notifications';

export function createAlertServices(core: CoreServices): AlertServices {
  const services = startAlerts(core, {
    ...createServerTransport(core),
    notifications: createNotificationService(),
    background: backgroundService,
  });
  defineBackgroundTasks((readFix) => handleBackgroundWake({ ...core, ...services }, readFix));
  return services;
}

import { z } from 'zod';

import type { AlertEvent, PushedAlert } from '@/core/api/generated';
import { zAlertEvent } from '@/core/api/generated/zod.gen';
import { getServerTime } from '@/core/api/serverClock';
import { HAS_COMPLETED_ONBOARDING } from '@/core/preferences';
import type { StoredValue, ValueStore } from '@/core/storage/valueStore';

import type { NotificationService } from './services';

// Twice the number that the server repeats in one message.
const MAX_STORED_ALERT_COUNT = 200;

const receivedAlertSchema = zAlertEvent.pick({ id: true, kind: true, title: true, body: true, sentAt: true });
type ReceivedAlert = z.infer<typeof receivedAlertSchema>;

/** A whole alert, or only what its notification showed. */
export type AlertContent = ReceivedAlert & Partial<AlertEvent>;

/** Newest first. It prevents a second notification, and lets a tapped one open offline. */
export const RECEIVED_ALERTS: StoredValue<ReceivedAlert[]> = {
  key: 'receivedAlerts',
  version: 1,
  schema: z.array(receivedAlertSchema),
  defaultValue: [],
};

/** Calls must not overlap. */
export async function showNewAlerts(
  store: ValueStore,
  notifications: NotificationService,
  alerts: PushedAlert[],
): Promise<void> {
  await store.hydrate();
  const canNotify = (await notifications.getPermission()) === 'granted';
  for (const alert of alerts) {
    // An alert can be in transit during "Delete my data".
    if (!store.getValue(HAS_COMPLETED_ONBOARDING)) return;
    if (store.getValue(RECEIVED_ALERTS).some(({ id }) => id === alert.id)) continue;

    // Shown before it is stored: a crash in between then repeats a warning instead of losing it.
    if (canNotify) await notifications.showAlert(alert);
    const receivedAlert = { ...alert, sentAt: new Date(getServerTime(store)).toISOString() };
    await store.updateValue(RECEIVED_ALERTS, (others) => [receivedAlert, ...others].slice(0, MAX_STORED_ALERT_COUNT));
  }
}

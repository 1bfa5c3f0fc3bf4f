import { RECEIVED_ALERTS } from '@/core/alerts/receivedAlerts';
import { createFakeAlertServices } from '@/dev/fakes/alerts';
import { createFakeCoreServices } from '@/dev/fakes/coreServices';
import { buildPushedAlert, SEVERE_ALERT } from '@/dev/fakes/records/alerts';
import { createOnboardedCore } from '@/tests/support/alerts';

const ALERT = buildPushedAlert(SEVERE_ALERT);

async function createServices() {
  const core = await createOnboardedCore();
  return { ...core, ...createFakeAlertServices(core) };
}

it('shows an alert once when it arrives twice at the same time', async () => {
  const { pushGateway, notifications } = await createServices();

  await Promise.all([pushGateway.sendAlerts(ALERT), pushGateway.sendAlerts(ALERT)]);

  expect(notifications.shownAlerts).toEqual([ALERT]);
});

it('does not show an alert again after a restart', async () => {
  const { pushGateway, keyValueStorage } = await createServices();
  await pushGateway.sendAlerts(ALERT);

  const restarted = createFakeAlertServices(createFakeCoreServices({ keyValueStorage }));
  await restarted.pushGateway.sendAlerts(ALERT);

  expect(restarted.notifications.shownAlerts).toEqual([]);
});

it('shows a repeated alert whose first notification failed', async () => {
  const { pushGateway, notifications } = await createServices();
  jest.spyOn(notifications, 'showAlert').mockRejectedValueOnce(new Error('notification failed'));
  await expect(pushGateway.sendAlerts(ALERT)).rejects.toThrow('notification failed');

  await pushGateway.sendAlerts(ALERT);

  expect(notifications.shownAlerts).toEqual([ALERT]);
});

it('receives an alert without a notification when the permission is denied', async () => {
  const { pushGateway, notifications, store } = await createServices();
  notifications.permission = 'denied';

  await pushGateway.sendAlerts(ALERT);

  expect([notifications.shownAlerts.length, store.getValue(RECEIVED_ALERTS).length]).toEqual([0, 1]);
});

it('stores nothing of an alert that arrives after the data was deleted', async () => {
  const { pushGateway, store, keyValueStorage } = await createServices();
  await store.clear();

  await pushGateway.sendAlerts(ALERT);

  expect(await keyValueStorage.getAllKeys()).toEqual([]);
});

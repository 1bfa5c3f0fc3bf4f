import { ALERT_PREFS, applyPrefsEdit, stepQuietMinute, uploadAlertPrefs } from '@/core/alerts/alertPrefs';
import type { AlertPrefs } from '@/core/api/generated';
import { waitForDelay } from '@/core/waitForDelay';
import { createFakeAlertServices } from '@/dev/fakes/alerts';
import type { FakeCoreServices } from '@/dev/fakes/coreServices';
import { createOnboardedCore } from '@/tests/support/alerts';

const PREFS_ROUTE = 'PUT /alerts/prefs';

async function editAndUpload(core: FakeCoreServices, edit: Partial<AlertPrefs>) {
  await core.store.updateValue(ALERT_PREFS, (stored) => applyPrefsEdit(stored, edit));
  await uploadAlertPrefs(core);
}

it('sends offline edits, applied in order, after a restart', async () => {
  const core = await createOnboardedCore();
  core.http.setHandler(PREFS_ROUTE, () => 'unreachable');
  for (const edit of [{ rainLeadMin: 15 }, { watches: true }, { rainLeadMin: 60 }] as const) {
    await expect(editAndUpload(core, edit)).rejects.toThrow('Network Error');
  }

  const restarted = await createOnboardedCore({ keyValueStorage: core.keyValueStorage });
  await uploadAlertPrefs(restarted);

  expect(restarted.http.listRequests(PREFS_ROUTE)).toMatchObject([{ body: { rainLeadMin: 60, watches: true } }]);
});

it('stores an edit that is made during a slow upload last', async () => {
  const core = await createOnboardedCore();
  const storedLeads: number[] = [];
  core.http.setHandler(PREFS_ROUTE, async ({ body }) => {
    const { rainLeadMin } = body as AlertPrefs;
    if (rainLeadMin === 15) await waitForDelay(20);
    storedLeads.push(rainLeadMin);
    return { status: 204 };
  });

  const slowUpload = editAndUpload(core, { rainLeadMin: 15 });
  await waitForDelay(0);
  await Promise.all([slowUpload, editAndUpload(core, { rainLeadMin: 60 })]);

  expect(storedLeads).toEqual([15, 60]);
});

it('does not upload what the server already has', async () => {
  const core = await createOnboardedCore();
  await editAndUpload(core, { watches: true });

  await uploadAlertPrefs(core);

  expect(core.http.listRequests(PREFS_ROUTE)).toHaveLength(1);
});

it('uploads again for a new registration', async () => {
  const core = await createOnboardedCore();
  createFakeAlertServices(core);
  await editAndUpload(core, { watches: true });

  await core.session.getCredentials('token-1');
  await uploadAlertPrefs(core);

  expect(core.http.requests.at(-1)).toMatchObject({ authorization: 'Bearer token-2', body: { watches: true } });
});

it('steps quiet hours across midnight', () => {
  expect([stepQuietMinute(1410, 1, 420), stepQuietMinute(0, -1, 420)]).toEqual([0, 1410]);
});

it('steps over the other end of the quiet hours', () => {
  expect(stepQuietMinute(390, 1, 420)).toBe(450);
});

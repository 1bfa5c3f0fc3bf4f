import { addReadMark, applyReadMarks, READ_MARKS, uploadReadMarks } from '@/core/alerts/readMarks';
import { FIXED_ALERT_PAGE, QUAKE_ALERT, RAIN_ALERT, SEVERE_ALERT } from '@/dev/fakes/records/alerts';
import { createOnboardedCore } from '@/tests/support/alerts';

const PAGE = { ...FIXED_ALERT_PAGE, unreadCount: 70 };

it.each([
  ['one unread alert', RAIN_ALERT, false, 69],
  ['an alert that the server already has as read', QUAKE_ALERT, false, 70],
  ['all but a newer alert, across pages', SEVERE_ALERT, true, 1],
])('counts the unread alerts after marking %s', (_name, alert, includesOlder, expectedCount) => {
  expect(applyReadMarks(PAGE, addReadMark([], alert.id, includesOlder)).unreadCount).toBe(expectedCount);
});

it('uploads the marks that follow one of a pruned alert', async () => {
  const core = await createOnboardedCore();
  const notFound = { status: 404, data: { code: 'unknown_alert', message: '' } };
  core.http.setHandler(`PUT /alerts/${QUAKE_ALERT.id}/read`, () => notFound);
  await core.store.setValue(READ_MARKS, addReadMark(addReadMark([], QUAKE_ALERT.id, false), RAIN_ALERT.id, false));

  await uploadReadMarks(core);

  expect(core.store.getValue(READ_MARKS)).toMatchObject([{ isUploaded: true }, { isUploaded: true }]);
});

import { DEFAULT_ALERT_PREFS } from '@/core/alerts/alertPrefs';
import { listStatusMessages, type AlertConditions } from '@/core/alerts/statusMessages';
import type { AlertLocation, AlertStatus } from '@/core/api/generated';
import { WORKING_ALERT_STATUS } from '@/dev/fakes/records/alerts';

function listTexts(conditions: Partial<AlertConditions>) {
  return listStatusMessages({
    prefs: DEFAULT_ALERT_PREFS,
    hasUnsentEdits: false,
    areNotificationsBlocked: false,
    isLocationBlocked: false,
    isBackgroundLocationBlocked: false,
    server: WORKING_ALERT_STATUS,
    isServerUnreachable: false,
    ...conditions,
  }).map(({ text }) => text);
}

function changeServer(status: Partial<AlertStatus>) {
  return { server: { ...WORKING_ALERT_STATUS, ...status } };
}

function changeLocation(location: Partial<AlertLocation>) {
  return changeServer({ location: { ...WORKING_ALERT_STATUS.location, ...location } });
}

it.each<[string, Partial<AlertConditions>]>([
  ['Watching your location', {}],
  ['Alerts are off', { prefs: { ...DEFAULT_ALERT_PREFS, enabled: false } }],
  ['Alerts are off', { prefs: { ...DEFAULT_ALERT_PREFS, severe: false, rain: false, quake: false } }],
  ['Notifications are off', { areNotificationsBlocked: true }],
  ['Checking', { server: undefined }],
  ['No connection', { isServerUnreachable: true }],
  ['aren’t in effect yet', { hasUnsentEdits: true }],
  ['until they have a location', changeServer({ location: null })],
  ['warnings are delayed', changeServer({ isCheckingWarnings: false })],
  ['cover the US only', changeLocation({ lat: 52.4, lon: 4.9 })],
  ['location is out of date', changeLocation({ isOutdated: true })],
  ['problem on our side', changeServer({ isCheckingRain: false })],
  ['no recent radar', changeServer({ hasRadar: false })],
  ['can’t follow you', { isBackgroundLocationBlocked: true }],
  ['Location is off', { isLocationBlocked: true, isBackgroundLocationBlocked: true }],
])('says only "%s"', (expectedText, conditions) => {
  expect(listTexts(conditions)).toEqual([expect.stringContaining(expectedText)]);
});

it('needs no background permission for a chosen place', () => {
  expect(listTexts({ ...changeLocation({ placeName: 'Cabin' }), isBackgroundLocationBlocked: true })).toEqual([
    'Watching Cabin',
  ]);
});

it('reports the missing background permission when only warnings are on', () => {
  const prefs = { ...DEFAULT_ALERT_PREFS, rain: false, quake: false };

  expect(listTexts({ prefs, isBackgroundLocationBlocked: true })).toEqual([expect.stringContaining('can’t follow')]);
});

it('omits the problems of alerts that are switched off', () => {
  const prefs = { ...DEFAULT_ALERT_PREFS, rain: false };

  expect(listTexts({ prefs, ...changeLocation({ isOutdated: true }) })).toEqual(['Watching your last known location']);
});

it('lists independent problems together', () => {
  expect(listTexts({ areNotificationsBlocked: true, ...changeServer({ hasRadar: false }) })).toHaveLength(2);
});

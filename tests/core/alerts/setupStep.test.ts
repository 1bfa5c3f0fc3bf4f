import { DEFAULT_ALERT_PREFS } from '@/core/alerts/alertPrefs';
import { findSetupStep, type SetupConditions, type SetupStep } from '@/core/alerts/setupStep';

const AFTER_FIRST_RUN: SetupConditions = {
  prefs: DEFAULT_ALERT_PREFS,
  areNotificationsAllowed: true,
  hasAlertPlace: false,
  isLocationBlocked: false,
  isBackgroundLocationBlocked: true,
};

it.each<[SetupStep | null, Partial<SetupConditions>]>([
  ['allowBackgroundLocation', {}],
  ['chooseAlertPlace', { isLocationBlocked: true }],
  [null, { isBackgroundLocationBlocked: false }],
  [null, { isLocationBlocked: true, hasAlertPlace: true }],
  [null, { areNotificationsAllowed: false }],
])('returns %s for %j', (expectedStep, conditions) => {
  expect(findSetupStep({ ...AFTER_FIRST_RUN, ...conditions })).toBe(expectedStep);
});

it('returns null while alerts are switched off', () => {
  expect(findSetupStep({ ...AFTER_FIRST_RUN, prefs: { ...DEFAULT_ALERT_PREFS, enabled: false } })).toBeNull();
});

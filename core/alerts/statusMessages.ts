import type { AlertLocation, AlertPrefs, AlertStatus } from '@/core/api/generated';
import { isInUnitedStates } from '@/core/geo/unitedStates';

import { hasAnyAlerts, needsAlertLocation } from './alertPrefs';

export type StatusAction = 'openAlertSettings' | 'allowNotifications' | 'allowBackgroundLocation' | 'chooseLocation';

export interface StatusMessage {
  tone: 'success' | 'accent' | 'caution';
  text: string;
  action?: StatusAction;
  /** The text already says that official warnings may be missing. */
  reportsWarningsOutage?: boolean;
}

export interface AlertConditions {
  prefs: AlertPrefs;
  hasUnsentEdits: boolean;
  areNotificationsBlocked: boolean;
  isLocationBlocked: boolean;
  isBackgroundLocationBlocked: boolean;
  /** Undefined while loading. */
  server: AlertStatus | undefined;
  isServerUnreachable: boolean;
}

function buildCaution(text: string, action?: StatusAction): StatusMessage {
  return { tone: 'caution', text, action };
}

function buildOutageCaution(text: string): StatusMessage {
  return { ...buildCaution(text), reportsWarningsOutage: true };
}

function findWarningProblem(server: AlertStatus, location: AlertLocation): StatusMessage | null {
  if (!isInUnitedStates(location)) return { tone: 'accent', text: 'Official warnings cover the US only.' };
  return server.isCheckingWarnings ? null : buildOutageCaution('Official warnings are delayed. Check another source.');
}

function findRainProblem(server: AlertStatus, location: AlertLocation): StatusMessage | null {
  if (location.isOutdated) {
    return buildCaution('Rain alerts are paused: your location is out of date.', 'chooseLocation');
  }
  if (!server.isCheckingRain) return buildCaution('Rain alerts are paused by a problem on our side.');
  return server.hasRadar ? null : buildCaution('Rain alerts are paused: there is no recent radar here.');
}

function findTrackingProblem(conditions: AlertConditions): StatusMessage | null {
  if (conditions.isLocationBlocked) {
    return buildCaution('Location is off, so alerts stay at your last known location.', 'chooseLocation');
  }
  if (conditions.isBackgroundLocationBlocked) {
    return buildCaution('Alerts can’t follow your location while Rainsweep is closed.', 'allowBackgroundLocation');
  }
  return null;
}

function listServerProblems(conditions: AlertConditions): (StatusMessage | null)[] {
  const { prefs, server } = conditions;
  if (conditions.isServerUnreachable) return [buildOutageCaution('No connection. Alerts are paused until it returns.')];
  if (!server) return [{ tone: 'accent', text: 'Checking your alerts…' }];
  if (conditions.hasUnsentEdits) return [buildCaution('Your latest alert settings aren’t in effect yet.')];
  if (!needsAlertLocation(prefs)) return [];
  if (!server.location) return [buildCaution('Local alerts are paused until they have a location.', 'chooseLocation')];
  return [
    prefs.severe ? findWarningProblem(server, server.location) : null,
    prefs.rain ? findRainProblem(server, server.location) : null,
    server.location.placeName === null ? findTrackingProblem(conditions) : null,
  ];
}

function describeSubject({ prefs, server }: AlertConditions): string {
  if (!needsAlertLocation(prefs)) return 'the tropics';
  return server?.location?.placeName ?? (server?.location?.isOutdated ? 'your last known location' : 'your location');
}

/** Every reason why an alert could be missed, or one message that alerts are working. */
export function listStatusMessages(conditions: AlertConditions): StatusMessage[] {
  if (!hasAnyAlerts(conditions.prefs)) return [buildCaution('Alerts are off.', 'openAlertSettings')];
  const notificationProblem = conditions.areNotificationsBlocked
    ? buildCaution('Notifications are off, so alerts only appear here.', 'allowNotifications')
    : null;
  const problems = [notificationProblem, ...listServerProblems(conditions)].filter((problem) => problem !== null);
  return problems.length > 0 ? problems : [{ tone: 'success', text: `Watching ${describeSubject(conditions)}` }];
}

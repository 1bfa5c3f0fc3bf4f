import type { AlertEvent, AlertPage, AlertStatus, PushedAlert, WeatherWarning } from '@/core/api/generated';
import { HOME_COORDINATES } from '@/dev/fakes/location';

export const WARNING_AT_HOME: WeatherWarning = {
  id: 'KTOP.SV.W.0214.2026',
  messageId: 'message-214',
  event: 'Severe Thunderstorm Warning',
  title: 'Severe Thunderstorm Warning',
  significance: 'warning',
  isEmergency: false,
  headline: null,
  description:
    'At 557 AM CDT, a severe thunderstorm was located near Dover,\nmoving east at 35 mph.\n\n' +
    'HAZARD...60 mph wind gusts and quarter size hail.\n\nSOURCE...Radar indicated.',
  instruction: 'Move to an interior room on the lowest floor of a\nbuilding, away from windows.',
  areaDescription: 'Shawnee, KS',
  senderName: 'NWS Topeka KS',
  issuedAt: '2026-07-28T10:57:00Z',
  startsAt: '2026-07-28T10:57:00Z',
  endsAt: '2026-07-28T11:45:00Z',
  isOpenEnded: false,
};

export function buildAlert(sequenceNumber: number, fields: Partial<AlertEvent> = {}): AlertEvent {
  return {
    id: `00000000-0000-4000-9000-${String(sequenceNumber).padStart(12, '0')}`,
    deviceId: '00000000-0000-4000-8000-000000000001',
    kind: 'rain',
    title: 'Light rain in 12 min',
    body: 'Lasting 60+ min, from 2:27 PM.',
    officialText: null,
    lat: null,
    lon: null,
    startsAt: null,
    endsAt: null,
    sourceId: `source-${sequenceNumber}`,
    sentAt: '2026-07-27T19:15:00Z',
    read: true,
    ...fields,
  };
}

export const RAIN_ALERT = buildAlert(5, {
  title: 'Heavy rain in 30 min',
  body: 'Lasting 26 min, from 6:30 AM.',
  startsAt: '2026-07-28T11:30:00Z',
  endsAt: '2026-07-28T11:56:00Z',
  sentAt: '2026-07-28T11:00:00Z',
  read: false,
});

export const SEVERE_ALERT = buildAlert(4, {
  kind: 'severe',
  title: WARNING_AT_HOME.title,
  body: 'For your area until 6:45 AM. Move to an interior room on the lowest floor of a building, away from windows.',
  officialText: `${WARNING_AT_HOME.description}\n\n${WARNING_AT_HOME.instruction}`,
  lat: 39.02,
  lon: -95.85,
  startsAt: WARNING_AT_HOME.startsAt,
  endsAt: WARNING_AT_HOME.endsAt,
  sentAt: WARNING_AT_HOME.issuedAt,
  read: false,
});

const TROPICAL_ALERT = buildAlert(3, {
  kind: 'tropical',
  title: 'Milton upgraded to a Category 1 hurricane',
  body: 'Sustained winds of 80 mph, in the Atlantic.',
  lat: 22.5,
  lon: -94,
  sentAt: '2026-07-28T09:10:00Z',
});

export const QUAKE_ALERT = buildAlert(2, {
  kind: 'quake',
  title: 'Magnitude 5.1 earthquake',
  body: '142 mi away at 9:38 PM. Near Ponca City, Oklahoma',
  lat: 36.76,
  lon: -97.08,
  startsAt: '2026-07-28T02:38:00Z',
  sentAt: '2026-07-28T02:41:00Z',
});

export const FIXED_ALERT_PAGE: AlertPage = {
  alerts: [RAIN_ALERT, SEVERE_ALERT, TROPICAL_ALERT, QUAKE_ALERT, buildAlert(1)],
  nextCursor: null,
  unreadCount: 2,
};

export const EMPTY_ALERT_PAGE: AlertPage = { alerts: [], nextCursor: null, unreadCount: 0 };

export const WORKING_ALERT_STATUS = {
  location: { ...HOME_COORDINATES, placeName: null, isOutdated: false },
  hasRadar: true,
  isCheckingRain: true,
  isCheckingWarnings: true,
} satisfies AlertStatus;

export function buildPushedAlert({ id, kind, title, body }: AlertEvent, isSilent = false): PushedAlert {
  return { id, kind, title, body, isSilent };
}

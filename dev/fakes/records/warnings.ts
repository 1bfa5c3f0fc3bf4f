import type { WarningOutline, WarningsResponse, WeatherWarning } from '@/core/api/generated';
import type { Bounds } from '@/core/geo/coordinates';

export function buildRectangle([west, south, east, north]: Bounds): WarningOutline['area'] {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'MultiPolygon', coordinates: [[ring]] };
}

function buildOutline(
  code: string,
  event: string,
  significance: WarningOutline['significance'],
  bounds: Bounds,
): WarningOutline {
  return {
    id: `KTOP.${code}.0001.2026`,
    messageId: `message-${code}`,
    event,
    title: event,
    significance,
    isEmergency: false,
    startsAt: '2026-07-28T10:55:00Z',
    endsAt: significance === 'warning' ? '2026-07-28T11:40:00Z' : '2026-07-28T23:00:00Z',
    isOpenEnded: false,
    area: buildRectangle(bounds),
  };
}

export const TORNADO_OUTLINE = buildOutline('TO.W', 'Tornado Warning', 'warning', [-96.4, 38.5, -96, 38.75]);

export const TORNADO_MESSAGE: WeatherWarning = {
  ...TORNADO_OUTLINE,
  headline: 'Tornado Warning issued by NWS Topeka KS',
  description: 'A tornado was located\nnear Allen.\n\nHAZARD...Damaging tornado.',
  instruction: 'Take cover now.',
  areaDescription: 'Lyon, KS',
  senderName: 'NWS Topeka KS',
  issuedAt: '2026-07-28T10:55:00Z',
};

export const EMPTY_WARNINGS: WarningsResponse = { updatedAt: '2026-07-28T11:01:00Z', warnings: [], incompleteCount: 0 };

export const FIXED_WARNINGS: WarningsResponse = {
  ...EMPTY_WARNINGS,
  warnings: [
    TORNADO_OUTLINE,
    buildOutline('SV.W', 'Severe Thunderstorm Warning', 'warning', [-96.3, 38.85, -95.85, 39.35]),
    buildOutline('FA.A', 'Flood Watch', 'watch', [-96.6, 39.55, -95.35, 40]),
    buildOutline('HT.Y', 'Heat Advisory', 'advisory', [-95.5, 38, -95, 38.4]),
  ],
};

import type { AviationAdvisories, AviationAdvisory } from '@/core/api/generated';
import { formatClockTime, formatDateTime, formatDuration, MINUTE_MS } from '@/core/time';
import { formatInteger } from '@/core/units';

// In the US, altitudes from here up are flight levels.
const TRANSITION_ALTITUDE_FT = 18_000;

export type HazardGroup = 'storms' | 'turbulence' | 'icing' | 'visibility' | 'other';

const HAZARD_BY_CODE: Record<string, { name: string; group: HazardGroup }> = {
  CONVECTIVE: { name: 'Thunderstorms', group: 'storms' },
  TS: { name: 'Thunderstorms', group: 'storms' },
  TSGR: { name: 'Thunderstorms with hail', group: 'storms' },
  TC: { name: 'Tropical cyclone', group: 'storms' },
  TURB: { name: 'Turbulence', group: 'turbulence' },
  'TURB-HI': { name: 'High-level turbulence', group: 'turbulence' },
  'TURB-LO': { name: 'Low-level turbulence', group: 'turbulence' },
  MTW: { name: 'Mountain waves', group: 'turbulence' },
  LLWS: { name: 'Low-level wind shear', group: 'turbulence' },
  SFC_WND: { name: 'Strong surface wind', group: 'turbulence' },
  ICE: { name: 'Icing', group: 'icing' },
  M_FZLVL: { name: 'Multiple freezing levels', group: 'icing' },
  IFR: { name: 'IFR conditions', group: 'visibility' },
  MT_OBSC: { name: 'Mountain obscuration', group: 'visibility' },
  DS: { name: 'Dust storm', group: 'visibility' },
  SS: { name: 'Sandstorm', group: 'visibility' },
  VA: { name: 'Volcanic ash', group: 'other' },
};

const ADJECTIVE_BY_QUALIFIER: Record<string, string> = {
  MOD: 'Moderate',
  SEV: 'Severe',
  HVY: 'Heavy',
  EMBD: 'Embedded',
  FRQ: 'Frequent',
  OCNL: 'Occasional',
  OBSC: 'Obscured',
  SQL: 'Squall-line',
};

const NAME_BY_SOURCE = { sigmets: 'US SIGMETs', international_sigmets: 'World SIGMETs', airmets: 'AIRMETs' };

export function getAdvisoryExpiryTime({ validTo }: AviationAdvisory): number {
  return Date.parse(validTo);
}

export function getHazardGroup({ hazard }: AviationAdvisory): HazardGroup {
  return HAZARD_BY_CODE[hazard]?.group ?? 'other';
}

export function formatHazard({ hazard, qualifier }: AviationAdvisory): string {
  const name = HAZARD_BY_CODE[hazard]?.name ?? 'Flight hazard';
  const adjective = ADJECTIVE_BY_QUALIFIER[qualifier?.split(' ')[0] ?? ''];
  return adjective ? `${adjective} ${name.toLowerCase()}` : name;
}

export function formatAdvisoryName({ type, series, hazard }: AviationAdvisory): string {
  return `${hazard === 'CONVECTIVE' ? 'Convective ' : ''}${type} ${series}`;
}

function formatAltitude(altitudeFt: number): string {
  if (altitudeFt === 0) return 'Surface';
  return altitudeFt < TRANSITION_ALTITUDE_FT ? `${formatInteger(altitudeFt)} ft` : `FL${Math.round(altitudeFt / 100)}`;
}

export function formatAltitudeRange(advisory: AviationAdvisory): string {
  const { type, altLowFt, altHighFt, isBaseFreezingLevel, isTopAbove } = advisory;
  const statedBase = altLowFt === null ? null : formatAltitude(altLowFt);
  const freezingLevel = statedBase ? `Freezing level (lowest: ${statedBase})` : 'Freezing level';
  const base = isBaseFreezingLevel ? freezingLevel : statedBase;
  const top = altHighFt === null ? null : formatAltitude(altHighFt);

  if (base && top) return `${base} to ${isTopAbove ? 'above ' : ''}${top}`;
  if (top) return isTopAbove ? `Tops above ${top}` : `Up to ${top}`;
  if (base) return `${base} and above`;
  // The publisher does not decode the altitudes of every bulletin.
  return type === 'SIGMET' ? 'See the text below' : 'Not stated';
}

export function formatUtcTime(time: string): string {
  const date = formatDateTime(time, { month: 'short', day: 'numeric', timeZone: 'UTC' });
  return `${date}, ${formatClockTime(time, true, 'UTC')}`;
}

export function formatValidity({ type, validFrom, validTo }: AviationAdvisory, now: number): string {
  const formatTimeUntil = (time: string): string => formatDuration(Math.ceil((Date.parse(time) - now) / MINUTE_MS));
  if (Date.parse(validFrom) <= now) return `In effect for another ${formatTimeUntil(validTo)}`;
  // An AIRMET is a snapshot, so its hazard may be present before that time.
  return type === 'AIRMET'
    ? `Forecast for ${formatTimeUntil(validFrom)} from now`
    : `Starts in ${formatTimeUntil(validFrom)}`;
}

export function formatUnavailableSources({ unavailableSources }: AviationAdvisories): string | null {
  const [firstSource] = unavailableSources;
  if (!firstSource) return null;
  return `${unavailableSources.length === 1 ? NAME_BY_SOURCE[firstSource] : 'Some advisories'} unavailable`;
}

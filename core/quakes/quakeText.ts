import type { Quake, QuakeAgeHours } from '@/core/api/generated';
import { formatDistance, formatInteger, type Units } from '@/core/units';

export const QUAKE_AGE_LABELS: Record<QuakeAgeHours, string> = { 1: '1 h', 24: '24 h', 168: '7 d', 720: '30 d' };

interface MagnitudeClass {
  name: string;
  effect: string;
}

const MICRO_CLASS = { name: 'Micro', effect: 'Usually not felt.' };
const MAGNITUDE_CLASSES = [
  { minMag: 8, name: 'Great', effect: 'Can devastate a whole region.' },
  { minMag: 7, name: 'Major', effect: 'Can cause serious damage over a wide area.' },
  { minMag: 6, name: 'Strong', effect: 'Can cause heavy damage nearby.' },
  { minMag: 5, name: 'Moderate', effect: 'Can damage weak buildings nearby.' },
  { minMag: 4, name: 'Light', effect: 'Usually felt nearby. Damage is uncommon.' },
  { minMag: 2.5, name: 'Minor', effect: 'Sometimes felt nearby.' },
];

function roundMagnitude(mag: number): number {
  return Math.round(mag * 10) / 10;
}

export function formatMagnitude(mag: number): string {
  return roundMagnitude(mag).toFixed(1);
}

export function classifyMagnitude(mag: number): MagnitudeClass {
  return MAGNITUDE_CLASSES.find(({ minMag }) => roundMagnitude(mag) >= minMag) ?? MICRO_CLASS;
}

export function formatQuakeTitle({ mag, type }: Quake): string {
  return `M ${formatMagnitude(mag)} ${type}`;
}

/** USGS writes "16 km NW of Parkfield, CA" or "south of the Fiji Islands". */
export function formatQuakePlace(place: string, units: Units): string {
  return place
    .replace(/^(\d+) ?km/, (_match, distanceKm: string) => formatDistance(Number(distanceKm), units))
    .replace(/^[a-z]/, (letter) => letter.toUpperCase());
}

/** Depth is measured from sea level, so it is negative just under high ground. */
export function formatQuakeDepth(depthKm: number, units: Units): string {
  return depthKm < 1 ? 'Near the surface' : formatDistance(depthKm, units);
}

export function summarizeQuakeCount(count: number, ageHours: QuakeAgeHours): string {
  const period = ageHours === 1 ? 'hour' : QUAKE_AGE_LABELS[ageHours];
  return `${count === 0 ? 'None' : formatInteger(count)} in the last ${period}`;
}

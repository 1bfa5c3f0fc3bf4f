import type { Fire } from '@/core/api/generated';
import { formatInteger, NOT_REPORTED, type Units } from '@/core/units';

const HECTARES_PER_ACRE = 0.404686;

export function isFireContained({ containedPct }: Fire): boolean {
  return containedPct === 100;
}

export function formatFireTitle(name: string): string {
  return /\b(fire|complex)\b/i.test(name) ? name : `${name} Fire`;
}

export function formatFireLocation({ county, state }: Fire): string {
  return [county, state].filter(Boolean).join(', ') || 'United States';
}

export function formatFireSize(acres: number | null, units: Units): string {
  if (acres === null) return NOT_REPORTED;
  const [area, unit] = units.speedUnit === 'mph' ? [acres, 'acre'] : [acres * HECTARES_PER_ACRE, 'hectare'];
  if (area < 1) return `Under 1 ${unit}`;
  return `${formatInteger(area)} ${unit}${Math.round(area) === 1 ? '' : 's'}`;
}

export function formatContainment(containedPct: number | null): string {
  // Rounding up would call a fire contained before it is.
  return containedPct === null ? 'Containment not reported' : `${Math.floor(containedPct)}% contained`;
}

export function summarizeFires(fires: Fire[]): string {
  const activeCount = fires.filter((fire) => !isFireContained(fire)).length;
  return `${activeCount === 0 ? 'None' : formatInteger(activeCount)} active in the US`;
}

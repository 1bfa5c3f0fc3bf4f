import type { z } from 'zod';

import { zDeviceLocale } from '@/core/api/generated/zod.gen';

export const unitsSchema = zDeviceLocale.pick({ temperatureUnit: true, speedUnit: true, precipitationUnit: true });

/** Values are metric everywhere else and are converted here for display. Distances follow the speed unit. */
export type Units = z.infer<typeof unitsSchema>;

export const NOT_REPORTED = 'Not reported';

export const KMH_PER_KNOT = 1.852;
export const KMH_PER_METRE_PER_SECOND = 3.6;
export const KM_PER_MILE = 1.609344;
const MM_PER_INCH = 25.4;

export function formatInteger(value: number): string {
  // On Hermes, toLocaleString builds a native formatter for each call, and a month of earthquakes makes thousands.
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatTemperature(temperatureC: number, units: Units): string {
  return `${Math.round(units.temperatureUnit === 'fahrenheit' ? temperatureC * 1.8 + 32 : temperatureC)}°`;
}

export function convertSpeed(speedKmh: number, units: Units): number {
  return units.speedUnit === 'mph' ? speedKmh / KM_PER_MILE : speedKmh;
}

export function getSpeedUnitLabel(units: Units): string {
  return units.speedUnit === 'mph' ? 'mph' : 'km/h';
}

export function formatSpeed(speedKmh: number, units: Units): string {
  return `${formatInteger(convertSpeed(speedKmh, units))} ${getSpeedUnitLabel(units)}`;
}

export function formatDistance(distanceKm: number, units: Units): string {
  return units.speedUnit === 'mph'
    ? `${formatInteger(distanceKm / KM_PER_MILE)} mi`
    : `${formatInteger(distanceKm)} km`;
}

export function formatPrecipitation(amountMm: number, units: Units): string {
  if (units.precipitationUnit === 'in') return `${(amountMm / MM_PER_INCH).toFixed(2)} in`;
  return `${amountMm.toFixed(amountMm < 10 ? 1 : 0)} mm`;
}

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export function formatCompassPoint(bearingDegrees: number): string {
  return COMPASS_POINTS.at(Math.round(bearingDegrees / 45) % COMPASS_POINTS.length) ?? '';
}

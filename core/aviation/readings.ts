import { NOT_REPORTED } from '@/core/units';

export function formatReportedValue(value: number | null, formatValue: (value: number) => string): string {
  return value === null ? NOT_REPORTED : formatValue(value);
}

/** Three digits, with north as 360. */
export function formatBearing(degrees: number): string {
  return `${String(Math.round(degrees) || 360).padStart(3, '0')}°`;
}

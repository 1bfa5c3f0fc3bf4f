import type { GeocodingResult, Place } from '@/core/api/generated';

export const DENVER: GeocodingResult = {
  name: 'Denver',
  region: 'Colorado, United States',
  lat: 39.7392,
  lon: -104.9847,
};

export function buildPlace(index: number, name = `Place ${index}`): Place {
  const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
  return { id, name, lat: 38.7, lon: -95.2 + index / 4, createdAt: '2026-07-01T00:00:00Z' };
}

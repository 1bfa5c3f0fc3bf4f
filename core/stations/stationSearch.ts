import type { StationListing } from '@/core/api/generated';
import { computeDistanceKm, type Coordinates } from '@/core/geo/coordinates';

import type { RadarSite } from './selection';

export interface StationMatch {
  station: StationListing;
  distanceKm: number | null;
}

export function formatSiteName({ name, state }: RadarSite): string {
  return `${name}, ${state}`;
}

/** Nearest first, or by name without an `origin`. Each word of `query` must start a word of the name, state or id. */
export function searchStations(stations: StationListing[], query: string, origin: Coordinates | null): StationMatch[] {
  const queryWords = splitWords(query);
  return stations
    .filter((station) => {
      const words = listSearchWords(station);
      return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
    })
    .map((station) => ({ station, distanceKm: origin && computeDistanceKm(origin, station) }))
    .sort(
      (first, second) =>
        (first.distanceKm ?? 0) - (second.distanceKm ?? 0) || first.station.name.localeCompare(second.station.name),
    );
}

function listSearchWords({ id, name, state, stateName }: StationListing): string[] {
  // Forecasters often drop the id's first letter: TWX for KTWX.
  const alternateName = name.replace('St. ', 'Saint ').replace('Fort ', 'Ft ');
  return splitWords([id, id.slice(1), name, alternateName, state, stateName].join(' '));
}

function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s,.-]+/);
}

import type { Flight } from '@/core/api/generated';
import { AVIATION_LAYER_ID } from '@/core/aviation/sources';
import { sanitizeMapLabel } from '@/core/basemap';
import { convertToLonLat } from '@/core/geo/coordinates';
import type { FeatureReference } from '@/ui/map/mapPress';

export const FLIGHT_FEATURE_ID = 'tracked-flight';

function buildAircraftFeature(flight: Flight): GeoJSON.Feature {
  const reference: FeatureReference = {
    layerId: AVIATION_LAYER_ID,
    featureId: FLIGHT_FEATURE_ID,
    title: flight.ident,
    subtitle: flight.airline ?? 'Tracked flight',
  };
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: convertToLonLat(flight) },
    properties: {
      ...reference,
      kind: 'aircraft',
      label: sanitizeMapLabel(flight.ident),
      image: flight.trackDeg === null ? 'aircraft-without-track' : 'aircraft',
      trackDeg: flight.trackDeg ?? 0,
    },
  };
}

function buildRouteEndFeatures({ route, origin, destination }: Flight): GeoJSON.Feature[] {
  const positions = route?.coordinates.flat() ?? [];
  const ends = [
    { coordinates: positions[0], name: origin },
    { coordinates: positions.at(-1), name: destination },
  ];
  return ends.flatMap(({ coordinates, name }): GeoJSON.Feature[] => {
    const properties = { kind: 'routeEnd', label: sanitizeMapLabel(name ?? '') };
    return coordinates ? [{ type: 'Feature', geometry: { type: 'Point', coordinates }, properties }] : [];
  });
}

export function buildFlightFeatures(flight: Flight): GeoJSON.FeatureCollection {
  const lines = (['route', 'path'] as const).flatMap((kind): GeoJSON.Feature[] => {
    const geometry = flight[kind];
    return geometry ? [{ type: 'Feature', geometry, properties: { kind } }] : [];
  });
  return {
    type: 'FeatureCollection',
    features: [...lines, ...buildRouteEndFeatures(flight), buildAircraftFeature(flight)],
  };
}

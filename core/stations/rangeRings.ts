import { circle } from '@turf/circle';

import { convertToLonLat, type Coordinates } from '@/core/geo/coordinates';
import { formatDistance, KM_PER_MILE, type Units } from '@/core/units';

const RADII_KM = {
  mph: [25, 50, 100, 150, 200, 250].map((miles) => miles * KM_PER_MILE),
  kmh: [50, 100, 150, 200, 300, 400],
};

/** The outermost ring marks the end of the sweep, beyond which an empty map says nothing about the weather. */
export function buildRangeRings(center: Coordinates, rangeKm: number, units: Units): GeoJSON.FeatureCollection {
  const buildRing = (radiusKm: number, label: string): GeoJSON.Feature =>
    circle(convertToLonLat(center), radiusKm, { steps: 180, properties: { label, isLimit: radiusKm === rangeKm } });
  const rings = RADII_KM[units.speedUnit]
    .filter((radiusKm) => radiusKm < rangeKm)
    .map((radiusKm) => buildRing(radiusKm, formatDistance(radiusKm, units)));
  return { type: 'FeatureCollection', features: [...rings, buildRing(rangeKm, 'Edge of scan')] };
}

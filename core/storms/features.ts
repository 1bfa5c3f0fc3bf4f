import type { MultiPolygon, Storm, StormSummary } from '@/core/api/generated';
import { sanitizeMapLabel } from '@/core/basemap';
import { computeBounds, convertToLonLat, wrapLongitude, type Bounds, type Coordinates } from '@/core/geo/coordinates';
import { DAY_MS } from '@/core/time';

import { getIntensityColor, getStormIntensity } from './intensity';
import { abbreviateIntensity, describeStorm, formatForecastTime, formatStormLabel } from './stormText';

// Without a forecast, the wider margin shows the coasts that the storm could reach.
const MARGIN_DEGREES = { withForecast: 3, withoutForecast: 10 };
// A month-long track would shrink the storm's surroundings to a few points.
const FRAMED_TRACK_DURATION_MS = 2 * DAY_MS;

function buildFeature(storm: StormSummary, geometry: GeoJSON.Geometry, properties: object): GeoJSON.Feature {
  const reference = { layerId: 'storms', featureId: storm.id, title: storm.name, subtitle: describeStorm(storm) };
  return { type: 'Feature', geometry, properties: { ...reference, ...properties } };
}

function buildPoint(coordinates: Coordinates): GeoJSON.Point {
  return { type: 'Point', coordinates: convertToLonLat(coordinates) };
}

/** Across the antimeridian the end's longitude exceeds ±180, which MapLibre draws the short way. */
function buildSegment(start: Coordinates, end: Coordinates): GeoJSON.LineString {
  const endLon = start.lon + wrapLongitude(end.lon - start.lon);
  return { type: 'LineString', coordinates: [convertToLonLat(start), [endLon, end.lat]] };
}

/** The cone's rings, without the edges along which the server cut it at the antimeridian. */
function buildConeOutline(cone: MultiPolygon): GeoJSON.MultiLineString {
  const isOnAntimeridian = ([lon = 0]: GeoJSON.Position): boolean => Math.abs(lon) === 180;
  const lines: GeoJSON.Position[][] = [];
  for (const ring of cone.coordinates.flat()) {
    ring.forEach((position, index) => {
      const previous = ring[index - 1];
      if (!previous || (isOnAntimeridian(previous) && isOnAntimeridian(position))) lines.push([]);
      lines.at(-1)?.push(position);
    });
  }
  return { type: 'MultiLineString', coordinates: lines.filter((line) => line.length > 1) };
}

function getCenterImage(storm: StormSummary): string {
  if (!getStormIntensity(storm).isTropical) return 'storm-low';
  return storm.lat < 0 ? 'storm-southern' : 'storm-northern';
}

/** The past track, with each segment in the colour of its start, and the current position. */
export function buildTrackFeatures(storm: StormSummary): GeoJSON.FeatureCollection {
  const trackFeatures = storm.track.flatMap((point, index) => {
    const nextPoint = storm.track[index + 1];
    if (!nextPoint) return [];
    const color = getIntensityColor(point);
    return [
      buildFeature(storm, buildSegment(point, nextPoint), { kind: 'segment', color }),
      buildFeature(storm, buildPoint(point), { kind: 'point', color }),
    ];
  });
  const center = buildFeature(storm, buildPoint(storm), {
    kind: 'center',
    color: getIntensityColor(getStormIntensity(storm)),
    image: getCenterImage(storm),
    label: sanitizeMapLabel(formatStormLabel(storm)),
  });
  return { type: 'FeatureCollection', features: [...trackFeatures, center] };
}

export function buildForecastFeatures(storm: Storm, uses24HourClock: boolean): GeoJSON.FeatureCollection {
  const features = storm.forecastPoints.flatMap((point, index) => [
    buildFeature(storm, buildSegment(storm.forecastPoints[index - 1] ?? storm, point), { kind: 'segment' }),
    buildFeature(storm, buildPoint(point), {
      kind: 'point',
      color: getIntensityColor(point),
      abbreviation: abbreviateIntensity(point),
      label: sanitizeMapLabel(formatForecastTime(point.time, uses24HourClock)),
    }),
  ]);
  if (storm.cone) {
    features.push(
      buildFeature(storm, storm.cone, { kind: 'cone' }),
      buildFeature(storm, buildConeOutline(storm.cone), { kind: 'coneOutline' }),
    );
  }
  return { type: 'FeatureCollection', features };
}

/** The box around the storm's recent track and, when given, its forecast. */
export function computeStormBounds({ lat, lon, updatedAt, track }: StormSummary, forecast?: Storm): Bounds {
  const recentPoints = track.filter(({ time }) => Date.parse(updatedAt) - Date.parse(time) <= FRAMED_TRACK_DURATION_MS);
  const margin = forecast?.forecastPoints.length ? MARGIN_DEGREES.withForecast : MARGIN_DEGREES.withoutForecast;
  return computeBounds([
    [lon - margin, lat - margin],
    [lon + margin, lat + margin],
    ...[...recentPoints, ...(forecast?.forecastPoints ?? [])].map(convertToLonLat),
    ...(forecast?.cone?.coordinates.flat(2) ?? []),
  ]);
}

import type { Storm } from '@/core/api/generated';
import { buildForecastFeatures, buildTrackFeatures, computeStormBounds } from '@/core/storms/features';
import { CATEGORY_COLORS } from '@/core/storms/intensity';
import {
  buildTrackPoint,
  FIXED_PREMIUM_STORM,
  HURRICANE,
  POST_TROPICAL_CYCLONE,
  SOUTHERN_CYCLONE,
} from '@/dev/fakes/records/storms';

/** One half of a cone that the server has cut at the antimeridian. */
function buildConePart(cutLon: number, tipLon: number) {
  return [
    [
      [cutLon, 9],
      [tipLon, 10],
      [cutLon, 12],
      [cutLon, 9],
    ],
  ];
}

const CROSSING_STORM: Storm = {
  ...FIXED_PREMIUM_STORM,
  lat: 10,
  lon: -168,
  track: [],
  forecastPoints: [buildTrackPoint(48, 11, 178, 'TS')],
  cone: { type: 'MultiPolygon', coordinates: [buildConePart(-180, -168), buildConePart(180, 177)] },
};

function selectFeatures({ features }: GeoJSON.FeatureCollection, kind: string) {
  return features.filter(({ properties }) => properties?.kind === kind);
}

function listSegmentLongitudes(collection: GeoJSON.FeatureCollection) {
  return selectFeatures(collection, 'segment').map(({ geometry }) =>
    (geometry as GeoJSON.LineString).coordinates.map(([lon]) => lon),
  );
}

it('colors each segment by the category at its start', () => {
  const segments = selectFeatures(buildTrackFeatures({ ...HURRICANE, track: HURRICANE.track.slice(-3) }), 'segment');

  expect(segments.map(({ properties }) => properties?.color)).toEqual([CATEGORY_COLORS.H1, CATEGORY_COLORS.H2]);
});

it.each([
  ['storm-northern', HURRICANE],
  ['storm-southern', SOUTHERN_CYCLONE],
  ['storm-low', POST_TROPICAL_CYCLONE],
])('marks the current position with %s', (expectedImage, storm) => {
  expect(selectFeatures(buildTrackFeatures(storm), 'center')[0]?.properties?.image).toBe(expectedImage);
});

it('draws a past track across the antimeridian the short way', () => {
  expect(listSegmentLongitudes(buildTrackFeatures(SOUTHERN_CYCLONE))).toEqual([[-179, -181.5]]);
});

it('draws a forecast across the antimeridian the short way', () => {
  expect(listSegmentLongitudes(buildForecastFeatures(CROSSING_STORM, false))).toEqual([[-168, -182]]);
});

it('does not outline the edge at which a cone was cut', () => {
  const [outline] = selectFeatures(buildForecastFeatures(CROSSING_STORM, false), 'coneOutline');

  const openRings = CROSSING_STORM.cone?.coordinates.flat().map((ring) => ring.slice(0, -1));
  expect(outline?.geometry).toEqual({ type: 'MultiLineString', coordinates: openRings });
});

it('frames a cone across the antimeridian without spanning the world', () => {
  expect(computeStormBounds(CROSSING_STORM, CROSSING_STORM)).toEqual([-183, 7, -165, 13]);
});

it('frames only the last two days of a track', () => {
  const storm = { ...HURRICANE, track: [buildTrackPoint(-72, 12, -20, 'TD'), ...HURRICANE.track] };

  expect(computeStormBounds(storm)).toEqual(computeStormBounds(HURRICANE));
});

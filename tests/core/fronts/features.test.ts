import { buildFrontFeatures, getSurfaceFeatureId } from '@/core/fronts/features';
import { buildFront, EMPTY_FRONTS, FIXED_FRONTS } from '@/dev/fakes/records/fronts';

it('labels each pressure center with its pressure, if it has one', () => {
  const { features } = buildFrontFeatures({ ...FIXED_FRONTS, fronts: [] });

  expect(features.map(({ properties }) => properties?.pressureLabel)).toEqual(['996', '', '1024']);
});

it('gives a front a new id when it has moved', () => {
  const previousId = getSurfaceFeatureId(buildFront('cold', [-95, 44], [-97, 39]));

  expect(getSurfaceFeatureId(buildFront('cold', [-95, 44], [-96, 39]))).not.toBe(previousId);
});

it('draws no line for a front whose positions coincide', () => {
  const { features } = buildFrontFeatures({ ...EMPTY_FRONTS, fronts: [buildFront('trough', [-95, 44], [-95, 44])] });

  expect(features[0]?.geometry).toEqual({ type: 'MultiLineString', coordinates: [] });
});

import { featureFilter } from '@maplibre/maplibre-gl-style-spec';

import { countMatchingQuakes } from '@/core/quakes/quakeFilter';
import { buildQuake, EMPTY_QUAKES } from '@/dev/fakes/records/quakes';
import { buildFilterExpression } from '@/ui/layers/quakes/quakeStyles';

const NOW = Date.parse(EMPTY_QUAKES.updatedAt);
const FILTER = { minMag: 5, ageHours: 24 } as const;

describe.each([
  { mag: 5, ageHours: 24, isIncluded: true },
  { mag: 4.99, ageHours: 1, isIncluded: false },
  { mag: 7, ageHours: 24.001, isIncluded: false },
])('magnitude $mag, $ageHours h old, under a filter of 5 and 24 h', ({ mag, ageHours, isIncluded }) => {
  const quake = buildQuake('quake', mag, ageHours);

  it(`is ${isIncluded ? '' : 'not '}counted`, () => {
    expect(countMatchingQuakes([quake], FILTER, NOW)).toBe(Number(isIncluded));
  });

  it(`is ${isIncluded ? '' : 'not '}drawn`, () => {
    const { filter } = featureFilter(buildFilterExpression(FILTER, NOW), 'filter');
    expect(filter({ zoom: 0 }, { type: 'Point', properties: { mag, time: Date.parse(quake.time) } })).toBe(isIncluded);
  });
});

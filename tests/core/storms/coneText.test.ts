import type { Storm } from '@/core/api/generated';
import { describeCone } from '@/core/storms/coneText';
import { FIXED_PREMIUM_STORM } from '@/dev/fakes/records/storms';

it.each<[string, Partial<Storm>, RegExp]>([
  ['a current cone', {}, /^The storm’s center stays inside/],
  [
    'the cone of an intermediate advisory',
    { coneIssuedAt: '2026-07-28T06:00:00Z' },
    /^The storm’s center stays inside/,
  ],
  ['the cone of the previous cycle', { coneIssuedAt: '2026-07-28T03:00:00Z' }, /from an earlier advisory/],
  ['an advisory without a cone', { cone: null }, /no forecast cone for this advisory/],
  ['an agency without cones', { cone: null, agency: 'JTWC' }, /no forecast cone for this region/],
])('describes %s', (_, overrides, expected) => {
  expect(describeCone({ ...FIXED_PREMIUM_STORM, ...overrides })).toMatch(expected);
});

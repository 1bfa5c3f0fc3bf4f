import type { StormsResponse } from '@/core/api/generated';
import { findActiveStorm, listActiveStorms, summarizeStorms } from '@/core/storms/activeStorms';
import { DAY_MS } from '@/core/time';
import { EMPTY_STORMS, FIXED_STORMS, HURRICANE } from '@/dev/fakes/records/storms';

const NOW = Date.parse(FIXED_STORMS.updatedAt);

it.each([
  [DAY_MS, 3],
  [DAY_MS + 1, 0],
])('lists cached storms %d ms after their advisory: %d', (ageMs, expectedCount) => {
  expect(listActiveStorms(FIXED_STORMS, Date.parse(HURRICANE.updatedAt) + ageMs)).toHaveLength(expectedCount);
});

it('finds a renumbered storm by its former id', () => {
  const storm = { ...HURRICANE, id: 'ep182026', formerId: 'al132026' };

  expect(findActiveStorm({ ...EMPTY_STORMS, storms: [storm] }, 'al132026', NOW)).toBe(storm);
});

it.each<[string, Partial<StormsResponse>, string]>([
  ['one storm', { storms: [HURRICANE] }, '1 active storm'],
  ['a current empty list', {}, 'No active storms'],
  ['an empty list during an outage', { unavailableAgencies: ['NHC'] }, 'Storms may be missing'],
  ['an old empty list', { updatedAt: '2026-07-27T11:00:00Z' }, 'Storms may be missing'],
])('summarizes %s', (_, overrides, expected) => {
  expect(summarizeStorms({ ...EMPTY_STORMS, ...overrides }, NOW)).toBe(expected);
});

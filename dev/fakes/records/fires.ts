import type { Fire, FiresResponse } from '@/core/api/generated';

export const ACTIVE_FIRE: Fire = {
  id: 'active',
  name: 'Mill Creek',
  acres: 2150,
  containedPct: 35,
  lat: 38.9,
  lon: -96.3,
  updatedAt: '2026-07-28T08:00:00Z',
  discoveredAt: '2026-07-26T19:30:00Z',
  county: 'Wabaunsee',
  state: 'KS',
  cause: 'Natural',
  personnelCount: 120,
};

export const EMPTY_FIRES: FiresResponse = { updatedAt: '2026-07-28T11:00:00Z', fires: [] };

export const FIXED_FIRES: FiresResponse = {
  ...EMPTY_FIRES,
  fires: [
    ACTIVE_FIRE,
    { ...ACTIVE_FIRE, id: 'contained', name: 'Salt Creek', county: 'Osage', lat: 38.6, lon: -95.7, containedPct: 100 },
    {
      ...ACTIVE_FIRE,
      id: 'unreported',
      name: 'Cedar Bluff',
      county: 'Jefferson',
      lat: 39.3,
      lon: -95.4,
      acres: null,
      containedPct: null,
      discoveredAt: null,
      cause: null,
      personnelCount: null,
    },
  ],
};

import { ADVISORIES_SOURCE, AIRPORTS_SOURCE } from '@/core/aviation/sources';
import { FIRES_SOURCE } from '@/core/fires/source';
import { FLIGHT_SOURCE } from '@/core/flights/source';
import { FRONTS_SOURCE } from '@/core/fronts/source';
import { QUAKE_HISTORY_SOURCE, RECENT_QUAKES_SOURCE } from '@/core/quakes/sources';
import { PREMIUM_STORM_SOURCE, STORMS_SOURCE } from '@/core/storms/sources';
import { WARNINGS_SOURCE } from '@/core/warnings/sources';
import { WINDS_SOURCE } from '@/core/winds/source';
import { FIXED_ADVISORIES, FIXED_AIRPORTS } from '@/dev/fakes/records/aviation';
import { FIXED_FIRES } from '@/dev/fakes/records/fires';
import { FIXED_FLIGHT } from '@/dev/fakes/records/flights';
import { FIXED_FRONTS } from '@/dev/fakes/records/fronts';
import { FIXED_QUAKE_HISTORY, FIXED_RECENT_QUAKES } from '@/dev/fakes/records/quakes';
import { FIXED_PREMIUM_STORM, FIXED_STORMS } from '@/dev/fakes/records/storms';
import { FIXED_WARNINGS } from '@/dev/fakes/records/warnings';
import { buildWindField } from '@/dev/fakes/records/winds';
import type { FakeServices } from '@/dev/fakes/services';

import { START_TIME } from './renderApp';

/** Gives every map layer its fixed records. */
export function setLayerRecords(services: FakeServices) {
  const { sourceLoader } = services;
  sourceLoader.setData(WARNINGS_SOURCE, FIXED_WARNINGS);
  sourceLoader.setData(WINDS_SOURCE, buildWindField(START_TIME));
  sourceLoader.setData(FRONTS_SOURCE, FIXED_FRONTS);
  sourceLoader.setData(RECENT_QUAKES_SOURCE, FIXED_RECENT_QUAKES);
  sourceLoader.setData(QUAKE_HISTORY_SOURCE, FIXED_QUAKE_HISTORY);
  sourceLoader.setData(STORMS_SOURCE, FIXED_STORMS);
  sourceLoader.setData(PREMIUM_STORM_SOURCE, FIXED_PREMIUM_STORM);
  sourceLoader.setData(ADVISORIES_SOURCE, FIXED_ADVISORIES);
  sourceLoader.setData(AIRPORTS_SOURCE, FIXED_AIRPORTS);
  sourceLoader.setData(FLIGHT_SOURCE, FIXED_FLIGHT);
  sourceLoader.setData(FIRES_SOURCE, FIXED_FIRES);
  return services;
}

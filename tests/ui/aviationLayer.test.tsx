import { screen } from 'expo-router/testing-library';

import type { Airports, AviationAdvisories } from '@/core/api/generated';
import { ADVISORIES_SOURCE, AIRPORTS_SOURCE } from '@/core/aviation/sources';
import { MINUTE_MS } from '@/core/time';
import {
  CONVECTIVE_SIGMET,
  EMPTY_ADVISORIES,
  FIXED_ADVISORIES,
  FIXED_AIRPORTS,
  ICING_AIRMET,
  TOPEKA_AIRPORT,
} from '@/dev/fakes/records/aviation';
import { createFakeServices } from '@/dev/fakes/services';
import { dragMap, getSourceFeatures } from '@/tests/support/nativeMap';
import { advanceTime, renderApp } from '@/tests/support/renderApp';

function renderAviation(advisories: AviationAdvisories, airports?: Airports) {
  const services = createFakeServices();
  services.sourceLoader.setData(ADVISORIES_SOURCE, advisories);
  if (airports) services.sourceLoader.setData(AIRPORTS_SOURCE, airports);
  return renderApp({ services, layerPrefs: { enabled: { aviation: true, radar: false } } });
}

const listFeatureIds = (sourceId: string) => getSourceFeatures(sourceId).map(({ properties }) => properties?.featureId);

it('makes no requests while it is off', async () => {
  const { sourceLoader } = await renderApp();

  expect(sourceLoader.countRequests(ADVISORIES_SOURCE) + sourceLoader.countRequests(AIRPORTS_SOURCE)).toBe(0);
});

it('says that it is not for navigation', async () => {
  await renderAviation(EMPTY_ADVISORIES);

  expect(screen.getByText('Not for navigation')).toBeOnTheScreen();
});

it('removes an advisory when it expires', async () => {
  const advisories = [{ ...CONVECTIVE_SIGMET, validTo: '2026-07-28T11:02:30Z' }, ICING_AIRMET];
  await renderAviation({ ...EMPTY_ADVISORIES, advisories });
  expect(listFeatureIds('advisories')).toHaveLength(2);

  await advanceTime(MINUTE_MS);

  expect(listFeatureIds('advisories')).toEqual([ICING_AIRMET.id]);
});

it('names a feed that the server lacks', async () => {
  await renderAviation({ ...EMPTY_ADVISORIES, unavailableSources: ['sigmets'] });

  expect(screen.getByText('US SIGMETs unavailable')).toBeOnTheScreen();
});

it('says when airports are unavailable', async () => {
  await renderAviation(FIXED_ADVISORIES);

  expect(screen.getByText('Airports unavailable')).toBeOnTheScreen();
});

it('hides an airport whose report is old', async () => {
  const airports = [TOPEKA_AIRPORT, { ...TOPEKA_AIRPORT, id: 'KFOE', observedAt: '2026-07-28T08:53:00Z' }];

  await renderAviation(FIXED_ADVISORIES, { ...FIXED_AIRPORTS, airports });

  expect(listFeatureIds('airports')).toEqual(['KTOP']);
});

it.each([
  [5, 1],
  [6, 2],
])('after a move to zoom %d, has requested airports %d times', async (zoom, requestCount) => {
  const { sourceLoader } = await renderAviation(FIXED_ADVISORIES, FIXED_AIRPORTS);

  await dragMap({ center: { lat: 50, lon: 8 }, zoom });

  expect(sourceLoader.countRequests(AIRPORTS_SOURCE)).toBe(requestCount);
});

import { NO_SAVED_PLACES, SAVED_PLACES } from '@/core/places/places';
import { PLACES_UPLOAD_STATE, syncPlaces } from '@/core/places/syncPlaces';
import { buildPlace } from '@/dev/fakes/records/places';
import { createOnboardedCore } from '@/tests/support/alerts';

const PLACES = { places: [buildPlace(1)], useSavedPlaceId: null };

it('restores no deleted place to a list that was stored without an upload state', async () => {
  const core = await createOnboardedCore();
  core.http.setHandler('GET /places', () => ({ data: PLACES }));
  await core.store.setValue(SAVED_PLACES, NO_SAVED_PLACES);

  await syncPlaces(core);

  expect(core.http.listRequests('PUT /places')).toMatchObject([{ body: NO_SAVED_PLACES }]);
});

it('does not mark an edit that was made during the upload as uploaded', async () => {
  const core = await createOnboardedCore();
  core.http.setHandler('PUT /places', async () => {
    await core.store.setValue(SAVED_PLACES, PLACES);
    return { status: 204 };
  });

  await syncPlaces(core);

  expect(core.store.getValue(PLACES_UPLOAD_STATE)).toBe('edited');
});

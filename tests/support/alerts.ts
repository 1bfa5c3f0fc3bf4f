import { HAS_COMPLETED_ONBOARDING } from '@/core/preferences';
import { createFakeCoreServices } from '@/dev/fakes/coreServices';

/** Services without a React tree, whose server accepts uploads about alerts. */
export async function createOnboardedCore(...overrides: Parameters<typeof createFakeCoreServices>) {
  const core = createFakeCoreServices(...overrides);
  core.http.setHandler(/^PUT \/alerts\/|^POST \/push\/acknowledgements/, () => ({ status: 204 }));
  await core.store.hydrate();
  await core.store.setValue(HAS_COMPLETED_ONBOARDING, true);
  return core;
}

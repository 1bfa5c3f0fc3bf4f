import type { AlertServices } from '@/core/alerts/services';
import { stopAlerts } from '@/core/alerts/stopAlerts';
import { getErrorStatus } from '@/core/api/errors';
import { deleteDevice } from '@/core/api/generated';
import type { CoreServices } from '@/core/services';

async function deleteServerData({ anonymousClient }: CoreServices, token: string): Promise<void> {
  try {
    await deleteDevice({ client: anonymousClient, auth: token });
  } catch (error) {
    // 401 means that the device is already deleted, for example by an attempt whose response was lost.
    if (getErrorStatus(error) !== 401) throw error;
  }
}

/** If the server cannot delete its rows, this rejects and clears nothing, so that the user can try again. */
export async function deleteUserData(services: CoreServices & AlertServices): Promise<void> {
  await services.session.endSession(async (credentials) => {
    if (credentials) await deleteServerData(services, credentials.token);
    // This also returns the app to onboarding, and nothing registers until that is complete.
    await services.store.clear();
  });
  await Promise.all([stopAlerts(services), services.files.clear()]);
}

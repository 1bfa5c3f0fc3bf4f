import type { AlertServices } from './services';

/** Ends everything that runs or shows outside the app's screens. */
export async function stopAlerts({ liveConnection, background, notifications }: AlertServices): Promise<void> {
  liveConnection.closeConnection();
  await Promise.all([
    background.setBackgroundWork({ tracksLocation: false, collectsAlerts: false }),
    notifications.dismissAlerts(),
  ]);
}

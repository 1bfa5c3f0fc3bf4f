import { updateDeviceLocation } from '@/core/api/generated';
import type { Client } from '@/core/api/generated/client';
import { SECOND_MS } from '@/core/time';

import type { Fix } from './locationService';

export async function uploadFix(client: Client, { lat, lon, time }: Fix): Promise<void> {
  await updateDeviceLocation({ client, body: { lat, lon, ageSeconds: Math.max(0, Date.now() - time) / SECOND_MS } });
}

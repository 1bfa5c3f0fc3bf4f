import * as SecureStore from 'expo-secure-store';

import type { CredentialStorage } from '@/core/api/deviceSession';
import { zDeviceCredentials } from '@/core/api/generated/zod.gen';
import { parseEntry, serializeEntry } from '@/core/storage/valueStore';

const CREDENTIALS = { key: 'deviceCredentials', version: 1, schema: zDeviceCredentials.nullable(), defaultValue: null };

// Background tasks read the token while the phone is locked. A restored backup must not clone the device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const credentialStorage: CredentialStorage = {
  readCredentials: async () => parseEntry(CREDENTIALS, await SecureStore.getItemAsync(CREDENTIALS.key, OPTIONS)),
  writeCredentials: (credentials) =>
    SecureStore.setItemAsync(CREDENTIALS.key, serializeEntry(CREDENTIALS, credentials), OPTIONS),
  deleteCredentials: () => SecureStore.deleteItemAsync(CREDENTIALS.key, OPTIONS),
};

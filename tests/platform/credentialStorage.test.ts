import * as SecureStore from 'expo-secure-store';

import { credentialStorage } from '@/platform/credentialStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const { getItemAsync, setItemAsync } = jest.mocked(SecureStore);
const CREDENTIALS = { deviceId: '00000000-0000-4000-8000-000000000001', token: 'token' };

it('reads what it wrote', async () => {
  await credentialStorage.writeCredentials(CREDENTIALS);
  getItemAsync.mockResolvedValue(setItemAsync.mock.lastCall![1]);

  expect(await credentialStorage.readCredentials()).toEqual(CREDENTIALS);
});

it('keeps the token readable while the phone is locked', async () => {
  await credentialStorage.writeCredentials(CREDENTIALS);

  expect(setItemAsync.mock.lastCall?.[2]).toEqual({ keychainAccessible: 'afterFirstUnlock' });
});

it('does not take an unreadable keychain for missing credentials', async () => {
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(credentialStorage.readCredentials()).rejects.toThrow('not allowed');
});

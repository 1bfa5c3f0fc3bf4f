import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { MINUTE_MS } from '@/core/time';
import { advanceTime, pressControl, renderApp } from '@/tests/support/renderApp';

async function confirmDeletion() {
  await pressControl('button', 'Delete my data');
  await pressControl('button', 'Delete everything');
}

it("takes the default units from the phone's locale", async () => {
  await renderApp({ path: '/settings' });

  expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
});

it('sends a changed unit to the server, which words the alerts', async () => {
  const { http } = await renderApp({ path: '/settings' });

  await pressControl('radio', 'km/h');

  expect(http.listRequests('PUT /devices/me/locale').at(-1)?.body).toMatchObject({
    speedUnit: 'kmh',
    temperatureUnit: 'fahrenheit',
  });
});

it('says when a setting could not be stored', async () => {
  const { keyValueStorage } = await renderApp({ path: '/settings' });
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressControl('radio', '°C');

  expect(screen.getByText(/Free up some storage/)).toBeOnTheScreen();
});

it('lets an open sheet consume the back button', async () => {
  await renderApp({ path: '/settings' });
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('button', 'Delete my data');
  const handleBackPress = jest.fn(addListener.mock.lastCall?.[1] as () => boolean);

  act(() => void handleBackPress());

  expect(handleBackPress).toHaveReturnedWith(true);
});

describe('Delete my data', () => {
  it('leaves no token, stored value or cached file', async () => {
    const { credentialStorage, keyValueStorage, files } = await renderApp();
    await pressControl('tab', 'Settings');

    await confirmDeletion();

    expect(await credentialStorage.readCredentials()).toBeNull();
    expect(await keyValueStorage.getAllKeys()).toEqual([]);
    expect(await files.listFiles('radar-frames')).toEqual([]);
  });

  it('sends nothing after the deletion while the first-run screen is shown', async () => {
    const { http } = await renderApp({ path: '/settings' });

    await confirmDeletion();
    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByText('See the rain coming')).toBeOnTheScreen();
    expect(http.requests.at(-1)).toMatchObject({ route: 'DELETE /devices/me', authorization: 'Bearer token-1' });
  });

  it('opens the map when the user starts again', async () => {
    await renderApp({ path: '/settings' });
    await confirmDeletion();

    await pressControl('button', 'Not now');
    await pressControl('button', 'Not now');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('fails visibly and clears nothing when the server is unreachable', async () => {
    const { http, credentialStorage } = await renderApp({ path: '/settings' });
    http.setHandler('DELETE /devices/me', () => 'unreachable');

    await confirmDeletion();

    expect(screen.getByText(/^Couldn’t delete your data/)).toBeOnTheScreen();
    expect(await credentialStorage.readCredentials()).not.toBeNull();
  });

  it('completes when an earlier attempt has already deleted the device', async () => {
    const { http } = await renderApp({ path: '/settings' });
    http.setHandler('DELETE /devices/me', () => ({ status: 401 }));

    await confirmDeletion();

    expect(screen.getByText('Your data has been deleted.')).toBeOnTheScreen();
  });
});

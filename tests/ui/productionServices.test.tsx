import { renderRouter, screen } from 'expo-router/testing-library';

import { createNativeServices } from '@/platform/createNativeServices';
import { ServicesContext } from '@/state/services';
import { advanceTime } from '@/tests/support/renderApp';
import { PremiumPromotion } from '@/ui/premium/PremiumPromotion';

// Jest has no bundled assets. tests/platform/basemap.test.ts covers this module.
jest.mock('@/platform/basemap', () => ({ loadBasemap: async () => ({ archiveUrl: '', glyphsUrlTemplate: '' }) }));
// jest-expo has no mock of Android's notification channels.
jest.mock('expo-notifications', () => ({ AndroidImportance: {}, setNotificationHandler: jest.fn() }));

it("starts on the first-run screen with the phone's own services", async () => {
  const nativeServices = createNativeServices({
    version: '1.0.0',
    apiUrl: 'https://api.test',
    radarIndexUrl: 'https://radar.test/index.json',
    radarTileSize: 256,
  });
  const services = { ...nativeServices, AdSlot: PremiumPromotion };

  renderRouter('./app', { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> });
  await advanceTime();

  expect(screen.getByText('See the rain coming')).toBeOnTheScreen();
});

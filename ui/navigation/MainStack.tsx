import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAlertDelivery } from '@/state/alerts/useAlertDelivery';
import { LocaleProvider } from '@/state/locale';
import { DeviceLocationProvider } from '@/state/location/deviceLocation';
import { SelectedLocationProvider } from '@/state/location/selectedLocation';
import { MainMapProvider } from '@/state/mainMap';
import { usePlacesSync } from '@/state/places/usePlacesSync';
import { useEntitlementSync } from '@/state/premium/useEntitlementSync';
import { QueryProvider } from '@/state/QueryProvider';
import { useDeviceSync } from '@/state/useDeviceSync';
import { useTheme } from '@/theme';
import { SheetProvider } from '@/ui/common/SheetProvider';

import { AssetGate } from './AssetGate';

/** A component of its own, so that these hooks do not render the navigator again. */
function ServerSync(): null {
  useDeviceSync();
  usePlacesSync();
  useEntitlementSync();
  useAlertDelivery();
  return null;
}

/** The app after onboarding. "Delete my data" unmounts it, which discards everything that it holds in memory. */
export function MainStack(): ReactNode {
  const { colors } = useTheme();
  return (
    <QueryProvider>
      <LocaleProvider>
        <DeviceLocationProvider>
          <SelectedLocationProvider>
            <MainMapProvider>
              {/* Inside the providers, so that the location is read while the assets load. */}
              <AssetGate>
                <SheetProvider>
                  <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
                  <ServerSync />
                </SheetProvider>
              </AssetGate>
            </MainMapProvider>
          </SelectedLocationProvider>
        </DeviceLocationProvider>
      </LocaleProvider>
    </QueryProvider>
  );
}

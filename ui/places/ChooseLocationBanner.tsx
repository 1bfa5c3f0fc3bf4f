import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useSelectedLocation } from '@/state/location/selectedLocation';
import { FloatingPanel } from '@/ui/common/FloatingPanel';
import { ListRow } from '@/ui/common/ListRow';
import { MapNotice } from '@/ui/map/MapNotice';

import { LocationSwitcherSheet } from './LocationSwitcherSheet';

const REASON_BY_STATUS = {
  locating: 'Finding your location…',
  denied: 'Location is off',
  unavailable: 'Location not found',
};

export function ChooseLocationBanner(): ReactNode {
  const { status } = useDeviceLocation();
  const { location } = useSelectedLocation();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const openSwitcher = (): void => setIsSwitcherOpen(true);

  if (status === 'located') return null;
  return (
    <>
      {location ? (
        <MapNotice
          icon={MapPinIcon}
          message={REASON_BY_STATUS[status]}
          action={{ label: 'Choose location', onPress: openSwitcher }}
        />
      ) : (
        <FloatingPanel style={styles.banner}>
          <ListRow
            icon={MapPinIcon}
            title="Choose location"
            subtitle={REASON_BY_STATUS[status]}
            onPress={openSwitcher}
          />
        </FloatingPanel>
      )}
      <LocationSwitcherSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 12 },
});

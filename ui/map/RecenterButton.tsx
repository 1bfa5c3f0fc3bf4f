import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import type { ReactNode } from 'react';

import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useSelectedLocation } from '@/state/location/selectedLocation';
import { useShowToast } from '@/state/toast';
import { FloatingPanel } from '@/ui/common/FloatingPanel';
import { IconButton } from '@/ui/common/IconButton';

export function RecenterButton(): ReactNode {
  const { status, requestPermission } = useDeviceLocation();
  const { location, selectPlace, selectDeviceLocation } = useSelectedLocation();
  const showToast = useShowToast();

  const recenterMap = (): void => {
    if (status === 'located') selectDeviceLocation();
    else if (location) selectPlace(location);
    else if (status === 'denied') void requestPermission();
    else showToast('Still looking for your location. Check that location is switched on.');
  };

  return (
    <FloatingPanel>
      <IconButton label="Recenter map" icon={CrosshairIcon} onPress={recenterMap} />
    </FloatingPanel>
  );
}

import type { ReactNode } from 'react';

import { formatCoordinates, type Coordinates } from '@/core/geo/coordinates';
import { useSelectedLocation } from '@/state/location/selectedLocation';
import { useLocationName } from '@/state/location/useLocationName';
import { useShowToast } from '@/state/toast';
import { Button } from '@/ui/common/Button';
import { Sheet } from '@/ui/common/Sheet';
import { useLastPresentValue } from '@/ui/common/useLastPresentValue';

import { PLACE_ICON_PROPS } from './placeIcon';
import { useSavePlace } from './useSavePlace';

function PinSheet({
  coordinates,
  isOpen,
  onClose,
}: {
  coordinates: Coordinates;
  isOpen: boolean;
  onClose(): void;
}): ReactNode {
  const pin = { ...coordinates, name: null, isDeviceLocation: false };
  const { name, label } = useLocationName(pin);
  const { selectPlace } = useSelectedLocation();
  const savePlace = useSavePlace();
  const showToast = useShowToast();

  const showWeather = (): void => {
    selectPlace(pin);
    onClose();
  };

  const savePin = (): void => {
    if (!savePlace({ ...coordinates, name })) return;
    showToast(`Saved ${name} to your places.`);
    onClose();
  };

  return (
    <Sheet isOpen={isOpen} title={label} subtitle={formatCoordinates(coordinates)} onClose={onClose}>
      <Button label="Show weather here" onPress={showWeather} />
      <Button label="Save place" icon={PLACE_ICON_PROPS.icon} variant="secondary" onPress={savePin} />
    </Sheet>
  );
}

/** Opens after a long press on the map. */
export function DroppedPinSheet({
  coordinates,
  onClose,
}: {
  coordinates: Coordinates | null;
  onClose(): void;
}): ReactNode {
  const displayedCoordinates = useLastPresentValue(coordinates);
  return (
    displayedCoordinates && (
      <PinSheet coordinates={displayedCoordinates} isOpen={coordinates !== null} onClose={onClose} />
    )
  );
}

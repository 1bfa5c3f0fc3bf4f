import type { ReactNode } from 'react';

import { formatCoordinates, type Coordinates } from '@/core/geo/coordinates';
import { useSelectedLocation } from '@/state/location/selectedLocation';
import { useLocationName } from '@/state/location/useLocationName';
import { Button } from '@/ui/common/Button';
import { Sheet } from '@/ui/common/Sheet';
import { useLastPresentValue } from '@/ui/common/useLastPresentValue';

import { PLACE_ICON_PROPS } from './placeIcon';
import { useSavePlace } from './useSavePlace';

interface PinSheetProps {
  coordinates: Coordinates;
  isOpen: boolean;
  onClose(): void;
}

function PinSheet({ coordinates, isOpen, onClose }: PinSheetProps): ReactNode {
  const pin = { ...coordinates, name: null, isDeviceLocation: false };
  const { name, label } = useLocationName(pin);
  const { selectPlace } = useSelectedLocation();
  const savePlace = useSavePlace();

  const showWeather = (): void => {
    selectPlace(pin);
    onClose();
  };

  const savePin = (): void => {
    if (savePlace({ ...coordinates, name })) onClose();
  };

  return (
    <Sheet isOpen={isOpen} title={label} subtitle={formatCoordinates(coordinates)} onClose={onClose}>
      <Button label="Show weather here" onPress={showWeather} />
      <Button label="Save place" icon={PLACE_ICON_PROPS.icon} variant="secondary" onPress={savePin} />
    </Sheet>
  );
}

interface DroppedPinSheetProps {
  coordinates: Coordinates | null;
  onClose(): void;
}

/** Opens after a long press on the map. */
export function DroppedPinSheet({ coordinates, onClose }: DroppedPinSheetProps): ReactNode {
  const displayedCoordinates = useLastPresentValue(coordinates);
  return (
    displayedCoordinates && (
      <PinSheet coordinates={displayedCoordinates} isOpen={coordinates !== null} onClose={onClose} />
    )
  );
}

import type { ReactNode } from 'react';

import type { Coordinates } from '@/core/geo/coordinates';
import { useSelectedLocation } from '@/state/location/selectedLocation';
import { Button } from '@/ui/common/Button';
import { Sheet } from '@/ui/common/Sheet';

export function DroppedPinSheet({
  coordinates,
  onClose,
}: {
  coordinates: Coordinates | null;
  onClose(): void;
}): ReactNode {
  const { selectPlace } = useSelectedLocation();
  const choosePin = (): void => {
    if (coordinates) selectPlace({ ...coordinates, name: null });
    onClose();
  };
  return (
    <Sheet isOpen={coordinates !== null} title="Dropped pin" onClose={onClose}>
      <Button label="Show weather here" onPress={choosePin} />
    </Sheet>
  );
}

import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactNode } from 'react';

import { useDeviceLocation } from '@/state/location/deviceLocation';
import { RadioRow } from '@/ui/common/RadioRow';

const SUBTITLE_BY_STATUS = {
  located: 'Follows you as you move',
  locating: 'Finding your location…',
  denied: 'Off. Tap to allow location.',
  unavailable: 'Not found. Check that location is switched on.',
};

/** Selecting it also requests the location permission, if that is missing. */
export function CurrentLocationRow({ isSelected, onSelect }: { isSelected: boolean; onSelect(): void }): ReactNode {
  const { status, requestPermission } = useDeviceLocation();
  const selectRow = (): void => {
    if (status === 'denied') void requestPermission();
    onSelect();
  };
  return (
    <RadioRow
      icon={NavigationArrowIcon}
      title="Current location"
      subtitle={SUBTITLE_BY_STATUS[status]}
      isSelected={isSelected}
      onSelect={selectRow}
    />
  );
}

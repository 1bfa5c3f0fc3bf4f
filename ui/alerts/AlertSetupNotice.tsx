import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { useState, type ReactNode } from 'react';

import { DELIVERY_LIMIT_TEXT } from '@/core/alerts/alertText';
import { HAS_DISMISSED_ALERT_SETUP } from '@/core/alerts/setupStep';
import { findPlaceAt } from '@/core/places/places';
import { useBackgroundLocationPermission } from '@/state/alerts/permissions';
import { useSetupStep } from '@/state/alerts/useSetupStep';
import { useSelectedLocation, type SelectedLocation } from '@/state/location/selectedLocation';
import { useLocationName } from '@/state/location/useLocationName';
import { usePlaces } from '@/state/places/usePlaces';
import { useStoredValue } from '@/state/useStoredValue';
import { AppText } from '@/ui/common/AppText';
import { Button } from '@/ui/common/Button';
import { Notice } from '@/ui/common/Notice';
import { Sheet } from '@/ui/common/Sheet';
import { MapNotice } from '@/ui/map/MapNotice';
import { useSavePlace } from '@/ui/places/useSavePlace';

import { buildPermissionAction } from './permissionAction';

const TEXT_BY_STEP = {
  // Google Play requires this disclosure before the system's prompt for background location.
  allowBackgroundLocation: {
    title: 'Alerts that follow you',
    message:
      'Rainsweep uses your location for alerts even when the app is closed. Without it, they stay where you last opened the app, and rain alerts pause after 3 hours.',
  },
  chooseAlertPlace: {
    title: 'Alerts need a place',
    message: 'Location is off, so rain alerts and warnings can’t follow you. They can watch a saved place instead.',
  },
};

function AlertPlaceButton({ location }: { location: SelectedLocation }): ReactNode {
  const { name } = useLocationName(location);
  const { places, setAlertPlaceId } = usePlaces();
  const savePlace = useSavePlace();

  const setAlertPlace = (): void => {
    const savedPlace = findPlaceAt(places, location);
    if (savedPlace) setAlertPlaceId(savedPlace.id);
    else savePlace({ ...location, name });
  };
  return <Button label={`Get alerts for ${name}`} onPress={setAlertPlace} />;
}

/** The first run asks for neither background location nor an alert place, so the map offers whichever is missing. */
export function AlertSetupNotice(): ReactNode {
  const step = useSetupStep();
  const { location } = useSelectedLocation();
  const backgroundPermission = useBackgroundLocationPermission();
  const [isDismissed, setIsDismissed] = useStoredValue(HAS_DISMISSED_ALERT_SETUP);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!step || !location || isDismissed) {
    if (isSheetOpen) setIsSheetOpen(false);
    return null;
  }

  return (
    <>
      <MapNotice
        icon={BellRingingIcon}
        message="Alerts aren’t ready"
        action={{ label: 'Set up', onPress: () => setIsSheetOpen(true) }}
      />
      <Sheet isOpen={isSheetOpen} title={TEXT_BY_STEP[step].title} onClose={() => setIsSheetOpen(false)}>
        <AppText color="secondaryText">{TEXT_BY_STEP[step].message}</AppText>
        <Notice message={DELIVERY_LIMIT_TEXT} />
        {step === 'chooseAlertPlace' ? (
          <AlertPlaceButton location={location} />
        ) : (
          <Button {...buildPermissionAction(backgroundPermission, 'Always allow location')} />
        )}
        <Button label="No thanks" variant="plain" onPress={() => setIsDismissed(true)} />
      </Sheet>
    </>
  );
}

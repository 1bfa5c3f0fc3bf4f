import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ChosenPlace } from '@/core/location/chosenPlace';
import { findPlaceAt } from '@/core/places/places';
import { useSelectedLocation, type SelectedLocation } from '@/state/location/selectedLocation';
import { useLocationName } from '@/state/location/useLocationName';
import { usePlaces } from '@/state/places/usePlaces';
import { Button } from '@/ui/common/Button';
import { DividedList } from '@/ui/common/Card';
import { RadioRow } from '@/ui/common/RadioRow';
import { Sheet } from '@/ui/common/Sheet';

import { CurrentLocationRow } from './CurrentLocationRow';
import { LocationSearchField } from './LocationSearchField';
import { LocationSearchResults } from './LocationSearchResults';
import { PLACE_ICON_PROPS } from './placeIcon';
import { useSavePlace } from './useSavePlace';

function SavePlaceButton({ location }: { location: SelectedLocation }): ReactNode {
  const { name } = useLocationName(location);
  const savePlace = useSavePlace();
  return (
    <Button label={`Save ${name}`} icon={PLACE_ICON_PROPS.icon} onPress={() => savePlace({ ...location, name })} />
  );
}

function LocationChoices({ onDone }: { onDone(): void }): ReactNode {
  const { location, selectPlace, selectDeviceLocation } = useSelectedLocation();
  const { places } = usePlaces();
  const [query, setQuery] = useState('');
  const chosenPlace = location?.isDeviceLocation ? null : location;
  const selectedPlace = chosenPlace && findPlaceAt(places, chosenPlace);

  const choosePlace = (place: ChosenPlace): void => {
    selectPlace(place);
    onDone();
  };

  const chooseDeviceLocation = (): void => {
    selectDeviceLocation();
    onDone();
  };

  return (
    <>
      <LocationSearchField label="Search" query={query} onChange={setQuery} />
      {query.trim() ? (
        <LocationSearchResults query={query} onSelect={choosePlace} />
      ) : (
        <>
          <View role="radiogroup" aria-label="Location">
            <DividedList>
              <CurrentLocationRow isSelected={location?.isDeviceLocation ?? false} onSelect={chooseDeviceLocation} />
              {places.map((place) => (
                <RadioRow
                  {...PLACE_ICON_PROPS}
                  key={place.id}
                  title={place.name}
                  isSelected={place === selectedPlace}
                  onSelect={() => choosePlace(place)}
                />
              ))}
            </DividedList>
          </View>
          {chosenPlace && !selectedPlace && <SavePlaceButton location={chosenPlace} />}
          <Button label="Manage places" variant="secondary" onPress={() => router.push('/places')} />
        </>
      )}
    </>
  );
}

/** Moves the map and the forecast together. */
export function LocationSwitcherSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  return (
    <Sheet isOpen={isOpen} title="Choose location" onClose={onClose}>
      <LocationChoices onDone={onClose} />
    </Sheet>
  );
}

import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import { useState, type ReactNode } from 'react';

import { MAX_PLACE_COUNT } from '@/core/places/places';
import { usePlaces, type NewPlace } from '@/state/places/usePlaces';
import { usePlacesSync } from '@/state/places/usePlacesSync';
import { useTheme } from '@/theme';
import { ListCard } from '@/ui/common/Card';
import { EmptyState } from '@/ui/common/EmptyState';
import { Notice } from '@/ui/common/Notice';
import { Screen } from '@/ui/common/Screen';
import { ScreenHeader } from '@/ui/common/ScreenHeader';
import { Section } from '@/ui/common/Section';

import { AlertLocationSection } from './AlertLocationSection';
import { LocationSearchField } from './LocationSearchField';
import { LocationSearchResults } from './LocationSearchResults';
import { SavedPlaceRow } from './SavedPlaceRow';
import { useSavePlace } from './useSavePlace';

function SavedPlaceList(): ReactNode {
  const { places } = usePlaces();
  if (places.length === 0) {
    return (
      <EmptyState
        icon={MapPinIcon}
        title="No saved places"
        message={`Search above, or press and hold a spot on the map. You can save up to ${MAX_PLACE_COUNT}.`}
      />
    );
  }
  return (
    <Section title={`Saved · ${places.length} of ${MAX_PLACE_COUNT}`}>
      <ListCard>
        {places.map((place) => (
          <SavedPlaceRow key={place.id} place={place} />
        ))}
      </ListCard>
    </Section>
  );
}

export function PlacesScreen(): ReactNode {
  const { colors } = useTheme();
  const { hasFailed: hasUploadFailed } = usePlacesSync();
  const savePlace = useSavePlace();
  const [query, setQuery] = useState('');

  const addResult = (place: NewPlace): void => {
    if (savePlace(place)) setQuery('');
  };

  return (
    <Screen>
      <ScreenHeader title="Places" />
      <LocationSearchField label="Add a place" query={query} onChange={setQuery} />
      {query.trim() ? (
        <ListCard>
          <LocationSearchResults
            query={query}
            trailing={<PlusCircleIcon size={24} color={colors.accent} />}
            onSelect={addResult}
          />
        </ListCard>
      ) : (
        <>
          <SavedPlaceList />
          <AlertLocationSection />
          {hasUploadFailed && (
            <Notice
              tone="caution"
              message="Changes are saved on this phone. Alerts will use them once Rainsweep is reachable again."
            />
          )}
        </>
      )}
    </Screen>
  );
}

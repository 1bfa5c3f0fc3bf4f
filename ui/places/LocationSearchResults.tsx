import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { GeocodingResult } from '@/core/api/generated';
import { roundCoordinates } from '@/core/geo/coordinates';
import { LOCATION_SEARCH_SOURCE } from '@/core/places/sources';
import { useSelectedLocation } from '@/state/location/selectedLocation';
import { useDebouncedValue } from '@/state/useDebouncedValue';
import { useSourceQuery } from '@/state/useSourceQuery';
import { DividedList } from '@/ui/common/Card';
import { ListRow } from '@/ui/common/ListRow';
import { Notice } from '@/ui/common/Notice';
import { Skeleton } from '@/ui/common/Skeleton';
import { useLastPresentValue } from '@/ui/common/useLastPresentValue';

const TYPING_DELAY_MS = 200;

interface LocationSearchResultsProps {
  query: string;
  trailing?: ReactNode;
  onSelect(result: GeocodingResult): void;
}

export function LocationSearchResults({ query, trailing, onSelect }: LocationSearchResultsProps): ReactNode {
  const { location } = useSelectedLocation();
  const debouncedQuery = useDebouncedValue(query.trim(), TYPING_DELAY_MS);
  const { data, errorCode, refetch } = useSourceQuery(LOCATION_SEARCH_SOURCE, {
    query: debouncedQuery,
    ...(location && roundCoordinates(location, 0)),
  });
  // The previous results stay while the next ones load, so that the list does not flash on each letter.
  const results = useLastPresentValue(data ?? null);

  const selectResult = (result: GeocodingResult): void => {
    Keyboard.dismiss();
    onSelect(result);
  };

  if (errorCode && !data) {
    return (
      <View style={styles.placeholder}>
        <Notice
          tone="caution"
          message="Couldn’t search. Check your connection, or press and hold a spot on the map."
          action={{ label: 'Try again', onPress: refetch }}
        />
      </View>
    );
  }
  if (!results) {
    return (
      <View accessible aria-label="Searching" style={styles.placeholder}>
        <Skeleton height={38} />
        <Skeleton height={38} />
        <Skeleton height={38} />
      </View>
    );
  }
  if (results.length === 0)
    return <ListRow title="No places found" subtitle="Try a nearby town, a US ZIP code or coordinates." />;
  return (
    <View>
      <DividedList>
        {results.map((result) => (
          <ListRow
            key={`${result.name}/${result.lat}/${result.lon}`}
            icon={MapPinIcon}
            title={result.name}
            subtitle={result.region}
            trailing={trailing}
            onPress={() => selectResult(result)}
          />
        ))}
      </DividedList>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: 18, paddingVertical: 12 },
});

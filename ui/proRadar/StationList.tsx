import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import type { RadarSite } from '@/core/stations/selection';
import { STATIONS_SOURCE } from '@/core/stations/sources';
import { searchStations } from '@/core/stations/stationSearch';
import { useSelectedLocation } from '@/state/location/selectedLocation';
import { useEntitlementRecheck } from '@/state/premium/useEntitlementSync';
import { useSourceQuery } from '@/state/useSourceQuery';
import { createStyleHook, GUTTER, RADIUS } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { Card, Divider } from '@/ui/common/Card';
import { EmptyState } from '@/ui/common/EmptyState';
import { Notice } from '@/ui/common/Notice';
import { ScreenFrame, useScreenScrollProps } from '@/ui/common/Screen';
import { ScreenHeader } from '@/ui/common/ScreenHeader';
import { Skeleton } from '@/ui/common/Skeleton';
import { TextField } from '@/ui/common/TextField';

import { StationRow } from './StationRow';

const SKELETON_ROW_COUNT = 7;

interface StationListProps {
  title: string;
  selectedId?: string;
  onSelect(site: RadarSite): void;
}

export function StationList({ title, selectedId, onSelect }: StationListProps): ReactNode {
  const styles = useStyles();
  const { location } = useSelectedLocation();
  const { data: stations, errorCode, refetch } = useSourceQuery(STATIONS_SOURCE, undefined);
  const scrollProps = useScreenScrollProps(refetch);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchStations(stations ?? [], query, location), [stations, query, location]);
  useEntitlementRecheck(errorCode);

  const header = (
    <View style={styles.header}>
      <ScreenHeader title={title} />
      <TextField
        label="Find a station"
        icon={MagnifyingGlassIcon}
        placeholder="City, state or ID"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
      />
      {stations && errorCode && (
        <Notice
          tone="caution"
          message="Couldn’t check which stations are online."
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      {matches.length > 0 && (
        <AppText role="heading" variant="sectionLabel" color="secondaryText" style={styles.order}>
          {location ? 'Nearest first' : 'All stations'}
        </AppText>
      )}
    </View>
  );

  return (
    <ScreenFrame>
      <FlatList
        {...scrollProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
        keyboardDismissMode="on-drag"
        data={matches}
        keyExtractor={({ station }) => station.id}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyList stationCount={stations?.length} errorCode={errorCode} onRetry={refetch} />}
        renderItem={({ item, index }) => (
          <View style={[styles.row, index === 0 && styles.firstRow, index === matches.length - 1 && styles.lastRow]}>
            {index > 0 && <Divider />}
            <StationRow match={item} isSelected={item.station.id === selectedId} onSelect={onSelect} />
          </View>
        )}
      />
    </ScreenFrame>
  );
}

interface EmptyListProps {
  /** Before the search filter. Undefined until the list has loaded. */
  stationCount: number | undefined;
  errorCode: string | undefined;
  onRetry(): void;
}

function EmptyList({ stationCount, errorCode, onRetry }: EmptyListProps): ReactNode {
  const styles = useStyles();
  if (stationCount) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="No station found"
        message="Try a state or a larger city nearby. Pro Radar covers the United States."
      />
    );
  }
  if (errorCode || stationCount === 0) {
    return (
      <EmptyState
        icon={BroadcastIcon}
        title="Couldn’t load stations"
        message={errorCode === 'unreachable' ? 'Check your connection.' : 'Station radar is unavailable right now.'}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return (
    <Card accessible aria-label="Loading stations" style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={40} />
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { gap: 0 },
  header: { gap: 12, paddingBottom: 8 },
  order: { paddingHorizontal: 6, paddingTop: 6 },
  row: { backgroundColor: colors.card, paddingHorizontal: GUTTER },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, paddingTop: 4 },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, paddingBottom: 4 },
  skeleton: { gap: 20, marginTop: 8 },
}));

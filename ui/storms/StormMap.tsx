import { ArrowsOutSimpleIcon } from 'phosphor-react-native/src/icons/ArrowsOutSimple';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Storm, StormSummary } from '@/core/api/generated';
import { computeStormBounds } from '@/core/storms/features';
import { useShowOnMap } from '@/state/mainMap';
import { RADIUS } from '@/theme';
import { IconButton } from '@/ui/common/IconButton';
import { StormForecastLayers } from '@/ui/layers/storms/StormForecastLayers';
import { StormImages } from '@/ui/layers/storms/StormImages';
import { StormTrackLayers } from '@/ui/layers/storms/StormTrackLayers';
import { LocationMarkers } from '@/ui/map/LocationMarkers';
import { MapAttribution } from '@/ui/map/MapAttribution';
import { WeatherMap } from '@/ui/map/WeatherMap';

export const STORM_MAP_HEIGHT = 320;

const CARD_PADDING = { top: 28, bottom: 24, horizontal: 28 };
// Clears the panels of the Map tab.
const MAP_TAB_PADDING = { top: 120, bottom: 220, horizontal: 24 };

export function StormMap({ storm, forecast }: { storm: StormSummary; forecast: Storm | undefined }): ReactNode {
  const showOnMap = useShowOnMap();
  const target = useMemo(
    () => ({ bounds: computeStormBounds(storm, forecast), padding: CARD_PADDING }),
    [storm, forecast],
  );
  return (
    <View style={styles.card}>
      <WeatherMap target={target} isInteractive={false}>
        <StormImages />
        <StormTrackLayers storm={storm} opacity={1} />
        {forecast && <StormForecastLayers key={forecast.id} storm={forecast} opacity={1} />}
        <LocationMarkers />
      </WeatherMap>
      <View style={styles.button}>
        <IconButton
          label="Show on map"
          icon={ArrowsOutSimpleIcon}
          background="card"
          onPress={() => showOnMap({ ...target, padding: MAP_TAB_PADDING }, 'storms')}
        />
      </View>
      <MapAttribution />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    height: STORM_MAP_HEIGHT,
    justifyContent: 'space-between',
    padding: 10,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  button: { alignSelf: 'flex-end' },
});

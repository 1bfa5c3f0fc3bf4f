import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Flight } from '@/core/api/generated';
import { computeFlightBounds, listFlightReadings } from '@/core/flights/flight';
import { formatCoordinates } from '@/core/geo/coordinates';
import { useLocale } from '@/state/locale';
import { GUTTER, RADIUS } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { Card } from '@/ui/common/Card';
import { StatGrid } from '@/ui/common/StatGrid';
import { MapAttribution } from '@/ui/map/MapAttribution';
import { WeatherMap } from '@/ui/map/WeatherMap';

import { FiledRouteRow } from './FiledRouteRow';
import { FlightLegend } from './FlightLegend';
import { FlightMapLayers } from './FlightMapLayers';

const MAP_PADDING = { top: 32, bottom: 60, horizontal: 32 };

export function FlightMapCard({ flight }: { flight: Flight }): ReactNode {
  const locale = useLocale();
  // A new width, as on a folding phone, mounts the map again so that the route still fits.
  const { width } = useWindowDimensions();
  const target = useMemo(() => ({ bounds: computeFlightBounds(flight), padding: MAP_PADDING }), [flight]);
  return (
    <Card style={styles.card}>
      <View>
        <View accessible role="img" aria-label={`Map of ${flight.ident}`} style={styles.map}>
          <WeatherMap key={width} target={target} isInteractive={false}>
            <FlightMapLayers flight={flight} opacity={1} />
          </WeatherMap>
        </View>
        <View style={styles.attribution}>
          <MapAttribution />
        </View>
      </View>
      <View style={styles.details}>
        <View style={styles.caption}>
          <FlightLegend flight={flight} />
          <AppText variant="axisLabel" color="secondaryText">
            {formatCoordinates(flight)}
          </AppText>
        </View>
        <StatGrid stats={listFlightReadings(flight, locale)} />
        <FiledRouteRow flight={flight} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 4 },
  map: { height: 200, borderRadius: RADIUS.card - 4, overflow: 'hidden', pointerEvents: 'none' },
  attribution: { position: 'absolute', left: 8, bottom: 8 },
  details: { paddingHorizontal: GUTTER / 2 },
  caption: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 6, paddingVertical: 10 },
});

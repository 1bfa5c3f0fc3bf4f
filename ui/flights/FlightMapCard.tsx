import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Flight } from '@/core/api/generated';
import { computeFlightBounds, listFlightReadings } from '@/core/flights/flight';
import { useLocale } from '@/state/locale';
import { GUTTER, RADIUS } from '@/theme';
import { Card } from '@/ui/common/Card';
import { StatGrid } from '@/ui/common/StatGrid';
import { MapAttribution } from '@/ui/map/MapAttribution';
import { WeatherMap } from '@/ui/map/WeatherMap';

import { FlightLegend } from './FlightLegend';
import { FlightMapLayers } from './FlightMapLayers';

const MAP_PADDING = { top: 32, bottom: 60, horizontal: 32 };

export function FlightMapCard({ flight }: { flight: Flight }): ReactNode {
  const locale = useLocale();
  const target = useMemo(() => ({ bounds: computeFlightBounds(flight), padding: MAP_PADDING }), [flight]);
  return (
    <Card style={styles.card}>
      <View>
        <View accessible role="img" aria-label={`Map of ${flight.ident}`} style={styles.map}>
          <WeatherMap target={target} isInteractive={false}>
            <FlightMapLayers flight={flight} opacity={1} />
          </WeatherMap>
        </View>
        <View style={styles.attribution}>
          <MapAttribution />
        </View>
      </View>
      <View style={styles.details}>
        <FlightLegend flight={flight} />
        <StatGrid stats={listFlightReadings(flight, locale)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 4 },
  map: { height: 210, borderRadius: RADIUS.card - 4, overflow: 'hidden', pointerEvents: 'none' },
  attribution: { position: 'absolute', left: 8, bottom: 8 },
  details: { gap: 10, padding: GUTTER / 2, paddingTop: 10 },
});

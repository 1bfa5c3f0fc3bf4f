import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/core/geo/coordinates';
import { MapLoadStatus } from '@/core/mapLoadStatus';
import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useMainMap } from '@/state/mainMap';
import { RadarLoopProvider } from '@/state/radar/radarLoop';
import { RadarPlaybackProvider } from '@/state/radar/radarPlayback';
import { useSustainedFlag } from '@/state/useSustainedFlag';
import { FeatureSheet } from '@/ui/layers/FeatureSheet';
import { MapLayer } from '@/ui/layers/MapLayer';
import { RADAR_LAYER } from '@/ui/layers/radar/layer';
import { useEnabledLayers } from '@/ui/layers/useEnabledLayers';
import { useLayerSettings } from '@/ui/layers/useLayerSettings';
import { DroppedPinSheet } from '@/ui/places/DroppedPinSheet';
import { PlaceMarkers } from '@/ui/places/PlaceMarkers';

import { DeferredMapContent } from './DeferredMapContent';
import { LocationMarkers } from './LocationMarkers';
import { MapOverlay } from './MapOverlay';
import type { MapPress } from './mapPress';
import { StatusBarScrim } from './StatusBarScrim';
import { WeatherMap } from './WeatherMap';

// Long enough for the system's cached fix, so that the world view does not flash before it.
const FIX_GRACE_PERIOD_MS = 500;

export function MapScreen(): ReactNode {
  const { target, overrideTarget, setViewport } = useMainMap();
  const { isEnabled: isRadarEnabled } = useLayerSettings(RADAR_LAYER);
  const otherLayers = useEnabledLayers().filter((layer) => layer !== RADAR_LAYER);
  const [press, setPress] = useState<MapPress | null>(null);
  const [droppedPin, setDroppedPin] = useState<Coordinates | null>(null);
  const [loadStatus] = useState(() => new MapLoadStatus());
  const isLocating = useDeviceLocation().status === 'locating';
  const isFixSlow = useSustainedFlag(isLocating, FIX_GRACE_PERIOD_MS);

  return (
    <View style={styles.screen}>
      <RadarLoopProvider isEnabled={isRadarEnabled} loadStatus={loadStatus}>
        <RadarPlaybackProvider>
          <WeatherMap
            target={isLocating && !isFixSlow ? null : target}
            onViewportChange={setViewport}
            onUserMove={() => overrideTarget(target)}
            onRenderFrame={loadStatus.reportFrame}
            onPress={setPress}
            onLongPress={setDroppedPin}
          >
            {isRadarEnabled && <MapLayer layer={RADAR_LAYER} />}
            <DeferredMapContent loadStatus={loadStatus}>
              {otherLayers.map((layer) => (
                <MapLayer key={layer.id} layer={layer} />
              ))}
              <PlaceMarkers />
              <LocationMarkers />
            </DeferredMapContent>
          </WeatherMap>
          <StatusBarScrim />
          <MapOverlay isRadarEnabled={isRadarEnabled} />
        </RadarPlaybackProvider>
      </RadarLoopProvider>
      <FeatureSheet press={press} onChange={setPress} />
      <DroppedPinSheet coordinates={droppedPin} onClose={() => setDroppedPin(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

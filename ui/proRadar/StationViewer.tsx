import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapLoadStatus } from '@/core/mapLoadStatus';
import type { RadarSite } from '@/core/stations/selection';
import { STATIONS_SOURCE } from '@/core/stations/sources';
import { useEntitlementRecheck } from '@/state/premium/useEntitlementSync';
import { useStationLoop } from '@/state/stations/useStationLoop';
import { useStationSelection } from '@/state/stations/useStationSelection';
import { useSourceQuery } from '@/state/useSourceQuery';
import { GUTTER } from '@/theme';
import { FloatingPanel } from '@/ui/common/FloatingPanel';
import { FontScaleLimit } from '@/ui/common/FontScaleLimit';
import { IconButton } from '@/ui/common/IconButton';
import { WarningAreas } from '@/ui/layers/warnings/WarningAreas';
import { WarningsDataNotices } from '@/ui/layers/warnings/WarningsNotices';
import { LocationMarkers } from '@/ui/map/LocationMarkers';
import { MapAttribution } from '@/ui/map/MapAttribution';
import type { MapPress } from '@/ui/map/mapPress';
import { StatusBarScrim } from '@/ui/map/StatusBarScrim';
import { WeatherMap } from '@/ui/map/WeatherMap';
import { useBottomClearance } from '@/ui/navigation/tabBarLayout';

import { GateMarker } from './GateMarker';
import { GateReadingPanel } from './GateReadingPanel';
import { RangeRings } from './RangeRings';
import { ScanNotice } from './ScanNotice';
import { ScanPanel } from './ScanPanel';
import { StationHeader } from './StationHeader';
import { STATION_FEATURE_LAYER_ID, StationMarkers } from './StationMarkers';
import { SweepLayers } from './SweepLayers';

const STATION_ZOOM = 7;
// A gate of 250 m is then about 16 points long.
const GATE_ZOOM = 12;
const PANEL_GAP = 8;
// The scan panel's rows are then full at 320 points.
const MAX_FONT_SCALE = 1.1;

export function StationViewer({ site }: { site: RadarSite }): ReactNode {
  const paddingTop = useSafeAreaInsets().top + PANEL_GAP;
  const paddingBottom = useBottomClearance();
  const { product, tilt, selectSite } = useStationSelection();
  const { data: stations } = useSourceQuery(STATIONS_SOURCE, undefined);
  const loop = useStationLoop({ stationId: site.id, product, tilt });
  const frame = loop.frames[loop.frameIndex];
  const antenna = loop.scan.data?.station ?? site;
  useEntitlementRecheck(loop.scan.errorCode);

  const [loadStatus] = useState(() => new MapLoadStatus());
  const [press, setPress] = useState<MapPress | null>(null);
  const [target, setTarget] = useState({ center: site, zoom: STATION_ZOOM });
  const centerOnStation = (): void => setTarget({ center: site, zoom: STATION_ZOOM });
  if (target.center.id !== site.id) {
    centerOnStation();
    setPress(null);
  }

  const handlePress = (newPress: MapPress): void => {
    const stationId = newPress.features.find(({ layerId }) => layerId === STATION_FEATURE_LAYER_ID)?.featureId;
    const pressedStation = stations?.find(({ id }) => id === stationId);
    if (pressedStation) selectSite(pressedStation);
    else setPress(newPress);
  };

  return (
    <View style={styles.screen}>
      <WeatherMap target={target} maxZoom={GATE_ZOOM} onPress={handlePress} onRenderFrame={loadStatus.reportFrame}>
        <SweepLayers frames={loop.mountedFrames} visibleTime={frame?.time} />
        {frame && <RangeRings lat={antenna.lat} lon={antenna.lon} rangeKm={frame.rangeKm} />}
        {/* A fill would tint the colours that are read against the legend. */}
        <WarningAreas opacity={1} fillOpacity={0} />
        {stations && <StationMarkers stations={stations} selectedId={site.id} />}
        <LocationMarkers />
        {press && <GateMarker coordinates={press.coordinates} />}
      </WeatherMap>
      <StatusBarScrim />
      <FontScaleLimit maxScale={MAX_FONT_SCALE}>
        <View style={[styles.overlay, { paddingTop, paddingBottom }]}>
          <StationHeader site={site} />
          {/* Each selection loads its own tiles. */}
          <ScanNotice key={[site.id, product, tilt].join()} loop={loop} loadStatus={loadStatus} />
          <WarningsDataNotices />
          <View style={styles.mapFooter}>
            <View>
              <MapAttribution />
            </View>
            <FloatingPanel>
              <IconButton label="Center on station" icon={CrosshairIcon} onPress={centerOnStation} />
            </FloatingPanel>
          </View>
          {press && frame && <GateReadingPanel press={press} frame={frame} onClose={() => setPress(null)} />}
          <ScanPanel loop={loop} />
        </View>
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { flex: 1, gap: PANEL_GAP, paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
  mapFooter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});

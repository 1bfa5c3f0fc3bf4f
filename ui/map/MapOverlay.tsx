import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAP_PANEL_MAX_FONT_SCALE } from '@/theme';
import { LocalWarningsMapNotice } from '@/ui/alerts/LocalWarningsMapNotice';
import { WarningBanner } from '@/ui/alerts/WarningBanner';
import { FontScaleLimit } from '@/ui/common/FontScaleLimit';
import { ConditionsChip } from '@/ui/forecast/ConditionsChip';
import { LayerNotices } from '@/ui/layers/LayerNotices';
import { LegendPanel } from '@/ui/layers/LegendPanel';
import { PlaybackPanel } from '@/ui/layers/radar/PlaybackPanel';
import { useBottomClearance } from '@/ui/navigation/tabBarLayout';
import { ChooseLocationBanner } from '@/ui/places/ChooseLocationBanner';
import { AdBanner } from '@/ui/premium/AdBanner';

import { MapAttribution } from './MapAttribution';
import { MapControls } from './MapControls';
import { RecenterButton } from './RecenterButton';

const PANEL_GAP = 8;
// The conditions, a warning and one notice. The legend shrinks to leave this much.
const MIN_TOP_ROW_HEIGHT = 172;

/** The panels that float over the Map tab. They are laid out in one column, so none can cover another. */
export function MapOverlay({ isRadarEnabled }: { isRadarEnabled: boolean }): ReactNode {
  const paddingTop = useSafeAreaInsets().top + PANEL_GAP;
  const paddingBottom = useBottomClearance() + PANEL_GAP;

  return (
    <FontScaleLimit maxScale={MAP_PANEL_MAX_FONT_SCALE}>
      <View style={[styles.overlay, { paddingTop, paddingBottom }]}>
        <View style={[styles.row, styles.topRow]}>
          <View style={[styles.column, styles.topColumn]}>
            <ConditionsChip />
            <WarningBanner />
            <ChooseLocationBanner />
            <LocalWarningsMapNotice />
            <LayerNotices />
          </View>
          <MapControls />
        </View>
        <View style={[styles.row, styles.bottomRow]}>
          <View style={styles.column}>
            <AdBanner />
            <MapAttribution hasRadarMosaic={isRadarEnabled} />
          </View>
          <RecenterButton />
        </View>
        <LegendPanel />
        {isRadarEnabled && <PlaybackPanel />}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, gap: PANEL_GAP, paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: PANEL_GAP, pointerEvents: 'box-none' },
  topRow: { flex: 1, minHeight: MIN_TOP_ROW_HEIGHT, alignItems: 'flex-start' },
  topColumn: { alignSelf: 'stretch' },
  bottomRow: { alignItems: 'flex-end' },
  column: { flex: 1, gap: 6, pointerEvents: 'box-none' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Product } from '@/core/stations/selection';
import { formatAge, formatClockTime } from '@/core/time';
import { useLocale } from '@/state/locale';
import type { StationLoop } from '@/state/stations/useStationLoop';
import { useStationSelection } from '@/state/stations/useStationSelection';
import { useNow } from '@/state/useNow';
import { AppText } from '@/ui/common/AppText';
import { FloatingPanel } from '@/ui/common/FloatingPanel';
import { FontScaleLimit } from '@/ui/common/FontScaleLimit';
import { SegmentedControl } from '@/ui/common/SegmentedControl';
import { Skeleton } from '@/ui/common/Skeleton';
import { useLastPresentValue } from '@/ui/common/useLastPresentValue';
import { PlayButton } from '@/ui/layers/radar/PlaybackControls';

import { ScanLegend } from './ScanLegend';
import { ScanSlider } from './ScanSlider';
import { TiltControl } from './TiltControl';

const PRODUCT_OPTIONS: { value: Product; label: string }[] = [
  { value: 'reflectivity', label: 'Reflectivity' },
  { value: 'velocity', label: 'Velocity' },
  { value: 'correlation', label: 'Correlation' },
];
// The panel's rows are full at 320 points.
const MAX_FONT_SCALE = 1.1;

export function ScanPanel({ loop }: { loop: StationLoop }): ReactNode {
  const { site, product, tilt, selectProduct, selectTilt } = useStationSelection();
  const { scan, frames } = loop;
  // The tilts stay selectable while another tilt or product loads, or after it has failed.
  const station = useLastPresentValue(scan.data?.station ?? null);

  return (
    <FontScaleLimit maxScale={MAX_FONT_SCALE}>
      <FloatingPanel style={styles.panel}>
        <View style={styles.row}>
          <PlayButton isPlaying={loop.isPlaying} onChange={loop.setIsPlaying} />
          <ScanTime loop={loop} />
          {station && station.id === site?.id && (
            <TiltControl tilts={station.tilts} tilt={tilt} onChange={selectTilt} />
          )}
        </View>
        {frames.length > 1 && <ScanSlider loop={loop} />}
        <ScanLegend product={product} colorStops={scan.data?.colorStops} />
        <SegmentedControl label="Product" options={PRODUCT_OPTIONS} value={product} onChange={selectProduct} />
      </FloatingPanel>
    </FontScaleLimit>
  );
}

function ScanTime({ loop: { scan, frames, frameIndex } }: { loop: StationLoop }): ReactNode {
  const { uses24HourClock } = useLocale();
  const now = useNow();
  const frame = frames[frameIndex];
  if (!frame) {
    return (
      <View style={styles.time}>
        {scan.errorCode ? <AppText variant="row">No scan</AppText> : <Skeleton width={76} height={36} />}
      </View>
    );
  }
  return (
    <View accessible style={styles.time}>
      <AppText variant="row">{formatClockTime(frame.time, uses24HourClock)}</AppText>
      <AppText variant="caption" color="secondaryText" numberOfLines={1}>
        {formatAge(frame.time, now)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 10, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1, paddingLeft: 9 },
});

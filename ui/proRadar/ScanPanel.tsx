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

export function ScanPanel({ loop }: { loop: StationLoop }): ReactNode {
  const { site, product, tilt, selectProduct, selectTilt } = useStationSelection();
  const { scan, frames } = loop;
  const hasFailed = !scan.data && scan.errorCode !== undefined;
  // The tilts stay selectable while another tilt or product loads, or after it has failed.
  const station = useLastPresentValue(scan.data?.station ?? null);

  return (
    <FloatingPanel style={styles.panel}>
      <View style={styles.row}>
        {!hasFailed && <PlayButton isPlaying={loop.isPlaying} onChange={loop.setIsPlaying} />}
        <View accessible style={styles.time}>
          {hasFailed ? <MissingScanText /> : <ScanTime time={frames[loop.frameIndex]?.time} />}
        </View>
        {station && station.id === site?.id && <TiltControl tilts={station.tilts} tilt={tilt} onChange={selectTilt} />}
      </View>
      {frames.length > 1 && <ScanSlider loop={loop} />}
      {!hasFailed && <ScanLegend product={product} colorStops={scan.data?.colorStops} />}
      <SegmentedControl label="Product" options={PRODUCT_OPTIONS} value={product} onChange={selectProduct} />
    </FloatingPanel>
  );
}

function ScanTime({ time }: { time: string | undefined }): ReactNode {
  const { uses24HourClock } = useLocale();
  const now = useNow();
  if (time === undefined) return <Skeleton width={76} height={36} />;
  return (
    <>
      <AppText variant="row">{formatClockTime(time, uses24HourClock)}</AppText>
      <AppText variant="caption" color="secondaryText" numberOfLines={1}>
        {formatAge(time, now)}
      </AppText>
    </>
  );
}

function MissingScanText(): ReactNode {
  return (
    <>
      <AppText variant="row">No scan to show</AppText>
      <AppText variant="caption" color="secondaryText">
        There may still be storms here.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 10, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1, paddingLeft: 9 },
});

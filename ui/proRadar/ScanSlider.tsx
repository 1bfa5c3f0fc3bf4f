import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatClockTime } from '@/core/time';
import { useLocale } from '@/state/locale';
import type { StationLoop } from '@/state/stations/useStationLoop';
import { createStyleHook, RADIUS } from '@/theme';
import { AdjustableTrack } from '@/ui/common/AdjustableTrack';

export function ScanSlider({ loop: { frames, frameIndex, seekToFrame } }: { loop: StationLoop }): ReactNode {
  const styles = useStyles();
  const { uses24HourClock } = useLocale();
  return (
    <View style={styles.slider}>
      <AdjustableTrack
        label="Scan time"
        valueText={formatClockTime(frames[frameIndex]?.time ?? 0, uses24HourClock)}
        stepIndex={frameIndex}
        stepCount={frames.length}
        inset={0}
        onSeek={(fraction) => seekToFrame(Math.min(Math.floor(fraction * frames.length), frames.length - 1))}
        onStep={(direction) => seekToFrame(frameIndex + direction)}
        renderTrack={() => (
          <View style={styles.track}>
            {frames.map(({ time }, index) => (
              <View key={time} style={[styles.segment, index === frameIndex && styles.currentSegment]} />
            ))}
          </View>
        )}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The touch target is taller than the track, so it can use the panel's gaps.
  slider: { marginTop: -6, marginBottom: -16, paddingHorizontal: 4 },
  track: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.controlTrack },
  currentSegment: { height: 9, backgroundColor: colors.control },
}));

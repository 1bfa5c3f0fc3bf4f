import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRadarDelayed } from '@/core/radar/timeline';
import { useLocale } from '@/state/locale';
import { useRadarLoop } from '@/state/radar/radarLoop';
import { useRadarPlayback } from '@/state/radar/radarPlayback';
import { useRadarNow } from '@/state/radar/useRadarNow';
import { AppText } from '@/ui/common/AppText';
import { FloatingPanel } from '@/ui/common/FloatingPanel';

import { FrameSlider } from './FrameSlider';
import { LoopLengthButton, NextHourSwitch, PlayButton } from './PlaybackControls';
import { describeStep } from './timelineText';

export function PlaybackPanel(): ReactNode {
  const { latestTime, isInterrupted } = useRadarLoop();
  const { step, isPlaying, setIsPlaying } = useRadarPlayback();
  const { uses24HourClock } = useLocale();
  const now = useRadarNow();
  const { title, subtitle } = step
    ? describeStep(step, now, uses24HourClock)
    : { title: 'Radar', subtitle: isInterrupted ? 'Unavailable' : 'Loading…' };
  const isForecast = step?.kind === 'forecast';

  return (
    <FloatingPanel role="region" aria-label="Radar playback" style={styles.panel}>
      <View style={styles.row}>
        <PlayButton isPlaying={isPlaying} onChange={setIsPlaying} />
        <View style={styles.flexible}>
          <AppText variant="value" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant={isForecast ? 'strongCaption' : 'caption'} color={isForecast ? 'forecast' : 'secondaryText'}>
            {subtitle}
          </AppText>
        </View>
        <LoopLengthButton />
      </View>
      <View style={styles.row}>
        <View style={styles.flexible}>
          <FrameSlider
            valueText={`${title}, ${subtitle}`}
            latestLabel={latestTime && isRadarDelayed(latestTime, now) ? 'Latest' : 'Now'}
          />
        </View>
        <NextHourSwitch />
      </View>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4, paddingHorizontal: 14, paddingTop: 12, paddingBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  flexible: { flex: 1 },
});

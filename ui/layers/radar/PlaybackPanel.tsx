import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isRadarDelayed } from '@/core/radar/timeline';
import { useLocale } from '@/state/locale';
import { useRadarLoop } from '@/state/radar/radarLoop';
import { useRadarPlayback } from '@/state/radar/radarPlayback';
import { useRadarNow } from '@/state/radar/useRadarNow';
import { useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { FloatingPanel } from '@/ui/common/FloatingPanel';

import { FrameSlider } from './FrameSlider';
import { LoopLengthButton, NextHourSwitch, PlayButton } from './PlaybackControls';
import { describeStep } from './timelineText';

// A subtitle that wrapped on some steps would make the panel's height jump during playback.
const MIN_FULL_SUBTITLE_WIDTH = 350;

export function PlaybackPanel(): ReactNode {
  const { latestTime, isInterrupted } = useRadarLoop();
  const { step, isPlaying, setIsPlaying } = useRadarPlayback();
  const { uses24HourClock } = useLocale();
  const now = useRadarNow();
  const isNarrow = useWindowDimensions().width < MIN_FULL_SUBTITLE_WIDTH * useTheme().fontScale;
  const status = isInterrupted ? 'Unavailable' : 'Loading…';
  const { title, subtitle, shortSubtitle } = step
    ? describeStep(step, now, uses24HourClock)
    : { title: 'Radar', subtitle: status, shortSubtitle: status };
  const isForecast = step?.kind === 'forecast';

  return (
    <FloatingPanel role="region" aria-label="Radar playback" style={styles.panel}>
      <View style={styles.row}>
        <PlayButton isPlaying={isPlaying} onChange={setIsPlaying} />
        <View style={styles.flexible}>
          <AppText variant="value" numberOfLines={1}>
            {title}
          </AppText>
          <AppText
            variant={isForecast ? 'strongCaption' : 'caption'}
            color={isForecast ? 'forecast' : 'secondaryText'}
            numberOfLines={1}
          >
            {isNarrow ? shortSubtitle : subtitle}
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

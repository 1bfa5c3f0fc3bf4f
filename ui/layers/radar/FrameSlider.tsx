import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { findStepIndex, STEP_INTERVAL_MS } from '@/core/radar/timeline';
import { MINUTE_MS } from '@/core/time';
import { useRadarLoop } from '@/state/radar/radarLoop';
import { useRadarPlayback } from '@/state/radar/radarPlayback';
import { useLayerPrefs } from '@/state/useLayerPrefs';
import { MIN_TARGET_SIZE, useTheme } from '@/theme';
import { AdjustableTrack } from '@/ui/common/AdjustableTrack';
import { AppText } from '@/ui/common/AppText';

import { LABEL_BY_LOOP_MINUTES } from './timelineText';

const TICK_CENTER_Y = 14;
const TICK_HEIGHT = 6;
const HALF_HOUR_TICK_HEIGHT = 13;
const THUMB_HEIGHT = 19;
const THUMB_WIDTH = 7;
const STEPS_PER_HALF_HOUR = 6;
const LATEST_LABEL_WIDTH = 60;

export function FrameSlider({ valueText, latestLabel }: { valueText: string; latestLabel: string }): ReactNode {
  const { colors } = useTheme();
  const [{ loopMinutes }] = useLayerPrefs();
  const { steps, latestTime = 0 } = useRadarLoop();
  const { step, stepIndex, isPlaying, seekToStep } = useRadarPlayback();

  const startTime = latestTime - loopMinutes * MINUTE_MS;
  const endTime = steps.at(-1)?.time ?? latestTime;
  const hasForecast = endTime > latestTime;
  // Every position has a faint tick, so frames that are missing or still loading show as gaps.
  const slotTimes = Array.from(
    { length: Math.round((endTime - startTime) / STEP_INTERVAL_MS) + 1 },
    (_, index) => startTime + index * STEP_INTERVAL_MS,
  );
  const observedTimes = steps.filter(({ kind }) => kind !== 'forecast').map(({ time }) => time);
  const forecastTimes = steps.filter(({ kind }) => kind === 'forecast').map(({ time }) => time);

  const selectStep = (index: number): void => {
    const selectedStep = steps[index];
    if (!selectedStep || (index === stepIndex && !isPlaying)) return;
    void selectionAsync();
    seekToStep(selectedStep);
  };

  return (
    <AdjustableTrack
      label="Radar time"
      valueText={valueText}
      stepIndex={Math.max(0, stepIndex)}
      stepCount={Math.max(1, steps.length)}
      inset={THUMB_WIDTH / 2}
      onSeek={(fraction) => selectStep(findStepIndex(steps, startTime + fraction * (endTime - startTime)))}
      onStep={(direction) => selectStep(stepIndex + direction)}
      renderTrack={({ width, getX }) => {
        const getTimeX = (time: number): number => getX((time - startTime) / (endTime - startTime));
        const buildLine = (time: number, height: number): string =>
          `M${getTimeX(time)} ${TICK_CENTER_Y - height / 2}v${height}`;
        const buildTick = (time: number): string => {
          const isHalfHour = Math.round((time - latestTime) / STEP_INTERVAL_MS) % STEPS_PER_HALF_HOUR === 0;
          return buildLine(time, isHalfHour ? HALF_HOUR_TICK_HEIGHT : TICK_HEIGHT);
        };
        return (
          <>
            <Svg width={width} height={MIN_TARGET_SIZE} strokeWidth={3} strokeLinecap="round">
              <Path d={slotTimes.map(buildTick).join('')} stroke={colors.hairline} />
              <Path d={observedTimes.map(buildTick).join('')} stroke={colors.control} />
              <Path d={forecastTimes.map(buildTick).join('')} stroke={colors.forecast} />
              {step && <Path d={buildLine(step.time, THUMB_HEIGHT)} stroke={colors.text} strokeWidth={THUMB_WIDTH} />}
            </Svg>
            <AppText variant="axisLabel" color="secondaryText" style={styles.startLabel}>
              −{LABEL_BY_LOOP_MINUTES[loopMinutes]}
            </AppText>
            {hasForecast && (
              <AppText
                variant="axisLabel"
                style={[styles.latestLabel, { left: getTimeX(latestTime) - LATEST_LABEL_WIDTH / 2 }]}
              >
                {latestLabel}
              </AppText>
            )}
            <AppText variant="axisLabel" color={hasForecast ? 'secondaryText' : 'text'} style={styles.endLabel}>
              {hasForecast ? '+1 h' : latestLabel}
            </AppText>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  startLabel: { position: 'absolute', bottom: 0, left: 0 },
  latestLabel: { position: 'absolute', bottom: 0, width: LATEST_LABEL_WIDTH, textAlign: 'center' },
  endLabel: { position: 'absolute', bottom: 0, right: 0 },
});

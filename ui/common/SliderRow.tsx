import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, RADIUS, SHADOWS, useTheme } from '@/theme';

import { AdjustableTrack } from './AdjustableTrack';
import { AppText } from './AppText';

const THUMB_SIZE = 24;

interface SliderRowProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

export function SliderRow({ label, value, valueText, min, max, step, onChange }: SliderRowProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const lastIndex = Math.round((max - min) / step);
  const stepIndex = Math.round((value - min) / step);

  const selectStep = (index: number): void => {
    if (index === stepIndex || index < 0 || index > lastIndex) return;
    void selectionAsync();
    onChange(min + index * step);
  };

  const track = (
    <AdjustableTrack
      label={label}
      valueText={valueText}
      stepIndex={stepIndex}
      stepCount={lastIndex + 1}
      inset={THUMB_SIZE / 2}
      onSeek={(fraction) => selectStep(Math.round(fraction * lastIndex))}
      onStep={(direction) => selectStep(stepIndex + direction)}
      renderTrack={({ getX }) => (
        <>
          <View style={styles.rail} />
          <View style={[styles.rail, styles.filledRail, { width: getX(stepIndex / lastIndex) }]} />
          <View style={[styles.thumb, { left: getX(stepIndex / lastIndex) - THUMB_SIZE / 2 }]} />
        </>
      )}
    />
  );
  return (
    <View>
      <View style={styles.row}>
        <AppText aria-hidden variant="caption" color="secondaryText" style={styles.label}>
          {label}
        </AppText>
        {!isLargeText && <View style={styles.inlineTrack}>{track}</View>}
        <AppText aria-hidden variant="strongCaption" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      {isLargeText && track}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  label: { minWidth: 68, flexShrink: 1 },
  value: { minWidth: 44, textAlign: 'right' },
  inlineTrack: { flex: 1 },
  rail: { height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.controlTrack },
  filledRail: { position: 'absolute', backgroundColor: colors.control },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inverseText,
    boxShadow: SHADOWS.thumb,
  },
}));

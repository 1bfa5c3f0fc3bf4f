import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TARGET_SIZE } from '@/theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// Vertical drags are left to the sheet or list around the track.
const DRAG_THRESHOLD = 4;

interface AdjustableTrackProps {
  label: string;
  valueText: string;
  stepIndex: number;
  stepCount: number;
  /** Space at each end for the thumb. */
  inset: number;
  /** `fraction` is the touch position along the track, from 0 to 1. */
  onSeek(fraction: number): void;
  onStep(direction: 1 | -1): void;
  /** `getX` converts a fraction to a position within `width`. */
  renderTrack(layout: { width: number; getX(fraction: number): number }): ReactNode;
}

/** The behaviour that sliders share: tap, drag, and stepping with a screen reader. */
export function AdjustableTrack({
  label,
  valueText,
  stepIndex,
  stepCount,
  inset,
  onSeek,
  onStep,
  renderTrack,
}: AdjustableTrackProps): ReactNode {
  const [width, setWidth] = useState(0);
  const trackWidth = Math.max(1, width - 2 * inset);

  const seekToTouch = ({ x }: { x: number }): void => onSeek(Math.max(0, Math.min(1, (x - inset) / trackWidth)));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).onUpdate(seekToTouch),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(2 * DRAG_THRESHOLD)
      .onStart(seekToTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={stepCount}
        aria-valuenow={stepIndex + 1}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.track}
      >
        {width > 0 && renderTrack({ width, getX: (fraction) => inset + fraction * trackWidth })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
});

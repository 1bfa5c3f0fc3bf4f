import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook, RADIUS, SHADOWS } from '@/theme';

const TRACK_PADDING = 2;

/** The drawing of a switch. The row around it is the control, which makes a larger target. */
export function SwitchIndicator({ isOn, thumbSize = 26 }: { isOn: boolean; thumbSize?: number }): ReactNode {
  const styles = useStyles();
  const travel = Math.round(thumbSize * 0.75);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: 160 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn, { width: thumbSize + travel + 2 * TRACK_PADDING }]}>
      <Animated.View style={[styles.thumb, { width: thumbSize, height: thumbSize }, thumbPosition]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { padding: TRACK_PADDING, borderRadius: RADIUS.pill, backgroundColor: colors.controlTrack },
  trackOn: { backgroundColor: colors.control },
  thumb: { borderRadius: RADIUS.pill, backgroundColor: colors.inverseText, boxShadow: SHADOWS.thumb },
}));

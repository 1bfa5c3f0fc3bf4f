import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createStyleHook } from '@/theme';
import { AppText } from '@/ui/common/AppText';

const BAR_HEIGHT = 8;

export interface ColorStop {
  value: number;
  color: string;
}

interface ColorScaleProps {
  /** Ascending. */
  stops: readonly ColorStop[];
  /** Ascending. Each label starts at a tick at its value, so the last needs room before the end of the scale. */
  ticks?: readonly { value: number; label: string }[];
}

export function ColorScale({ stops, ticks = [] }: ColorScaleProps): ReactNode {
  const styles = useStyles();
  const gradientId = useId().replace(/\W/g, '');
  const minValue = stops[0]?.value ?? 0;
  const maxValue = stops.at(-1)?.value ?? 1;

  return (
    <View>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId}>
            {stops.map(({ value, color }) => (
              <Stop key={value} offset={(value - minValue) / (maxValue - minValue)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.ticks}>
        <View style={{ flex: (ticks[0]?.value ?? minValue) - minValue }} />
        {ticks.map(({ value, label }, index) => (
          <View key={value} style={{ flex: (ticks[index + 1]?.value ?? maxValue) - value }}>
            <View style={styles.tick}>
              <AppText variant="axisLabel" color="secondaryText" style={styles.label}>
                {label}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  ticks: { flexDirection: 'row', overflow: 'hidden' },
  // Wider than any label, so that a label never wraps at the next tick.
  tick: { width: 90, paddingLeft: 3, paddingTop: 2, borderLeftWidth: 1, borderColor: colors.controlTrack },
  // Tick positions are fixed by their values, so the labels cannot grow.
  label: { fontSize: 11, lineHeight: 14 },
}));

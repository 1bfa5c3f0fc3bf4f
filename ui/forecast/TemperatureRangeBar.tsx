import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createStyleHook } from '@/theme';

const BAR_HEIGHT = 6;
const MARKER_SIZE = 12;
// Widens each bar on both sides, so that a day of constant temperature still has one.
const PADDING_C = 0.5;
// The colours are evenly spaced over this range, so a temperature has the same colour in every season.
const COLDEST_C = -16;
const HOTTEST_C = 40;
const TEMPERATURE_COLORS = ['#8B7BE0', '#5B86E0', '#58A9E6', '#5CC4D2', '#8FCB94', '#F3C33F', '#F08A34', '#D9483B'];

export interface TemperatureRange {
  lowC: number;
  highC: number;
}

interface TemperatureRangeBarProps {
  range: TemperatureRange;
  /** The range of the whole track, shared by every row. */
  scale: TemperatureRange;
  markerC?: number;
}

function computePosition(temperatureC: number, { lowC, highC }: TemperatureRange): number {
  return (100 * (temperatureC - lowC + PADDING_C)) / (highC - lowC + 2 * PADDING_C);
}

export function TemperatureRangeBar({ range, scale, markerC }: TemperatureRangeBarProps): ReactNode {
  const styles = useStyles();
  const gradientId = useId().replace(/\W/g, '');
  const left = computePosition(range.lowC - PADDING_C, scale);
  const right = computePosition(range.highC + PADDING_C, scale);
  return (
    <View style={styles.track}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={`${computePosition(COLDEST_C, range)}%`}
            x2={`${computePosition(HOTTEST_C, range)}%`}
          >
            {TEMPERATURE_COLORS.map((color, index) => (
              <Stop key={color} offset={index / (TEMPERATURE_COLORS.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect
          x={`${left}%`}
          width={`${right - left}%`}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={`url(#${gradientId})`}
        />
      </Svg>
      {markerC !== undefined && <View style={[styles.marker, { left: `${computePosition(markerC, scale)}%` }]} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { flexGrow: 1, width: 36, borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.hairline },
  marker: {
    position: 'absolute',
    top: (BAR_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));

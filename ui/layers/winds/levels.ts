import type { WindField } from '@/core/api/generated';
import type { ColorScheme } from '@/theme';
import type { ColorStop } from '@/ui/layers/common/ColorScale';

export type WindLevel = WindField['level'];

export const WIND_LEVELS = {
  surface: {
    label: 'Surface',
    maxSpeedKmh: 80,
    ticksByUnit: { mph: [0, 10, 20, 30, 40], kmh: [0, 20, 40, 60] },
  },
  jet: {
    label: 'Jet stream',
    maxSpeedKmh: 300,
    ticksByUnit: { mph: [0, 50, 100, 150], kmh: [0, 75, 150, 225] },
  },
};

// Slow to fast. Calm air is close to the colour of the map, so that strong winds stand out.
const SPEED_COLORS: Record<ColorScheme, string[]> = {
  light: ['#7189AD', '#2470C2', '#0B8F74', '#C47A00', '#D3352B', '#9B1FB0'],
  dark: ['#6C82AB', '#5AB4F5', '#4FE0B5', '#FFE066', '#FF8A5C', '#FF8AF0'],
};

export function buildSpeedStops(level: WindLevel, scheme: ColorScheme): ColorStop[] {
  const colors = SPEED_COLORS[scheme];
  return colors.map((color, index) => ({
    color,
    value: (WIND_LEVELS[level].maxSpeedKmh * index) / (colors.length - 1),
  }));
}

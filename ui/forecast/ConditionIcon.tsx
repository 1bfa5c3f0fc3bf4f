import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Condition } from '@/core/forecast/conditions';
import { useTheme } from '@/theme';

import { buildIconShapes, ICON_PALETTES, ICON_VIEW_BOX } from './conditionShapes';

interface ConditionIconProps {
  condition: Condition;
  isDaytime?: boolean;
  size: number;
}

/** Decorative: the row that holds it names the condition for screen readers. */
export const ConditionIcon = memo(function ConditionIcon({
  condition,
  isDaytime = true,
  size,
}: ConditionIconProps): ReactNode {
  const palette = ICON_PALETTES[useTheme().scheme];
  return (
    <Svg width={size} height={size} viewBox={ICON_VIEW_BOX}>
      {buildIconShapes(condition, isDaytime).map(({ path, color, transform, strokeWidth = 0 }, index) => (
        <Path
          key={index}
          d={path}
          transform={transform}
          fill={palette[color]}
          stroke={palette[color]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});

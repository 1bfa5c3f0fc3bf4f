import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { RADIUS } from '@/theme';

// A mid tone, so that it shows on cards and on the navy gradient alike.
const SKELETON_COLOR = '#8496B833';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

/** The shape of content that is loading. */
export function Skeleton({ width = '100%', height, borderRadius = RADIUS.tile }: SkeletonProps): ReactNode {
  return <View aria-hidden style={{ width, height, borderRadius, backgroundColor: SKELETON_COLOR }} />;
}

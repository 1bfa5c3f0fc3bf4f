import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { GRADIENTS } from '@/theme';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

export function GradientView({ gradient, ...props }: ViewProps & { gradient: keyof typeof GRADIENTS }): ReactNode {
  return <LinearGradient {...props} colors={GRADIENTS[gradient]} start={START} end={END} />;
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastMessage } from '@/state/toast';
import { createStyleHook, GUTTER, RADIUS, SHADOWS } from '@/theme';

import { AppText } from './AppText';

// Leaves a screen's title and its Back button visible.
const HEADER_CLEARANCE = 72;

export function Toast(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const message = useToastMessage();
  if (message === undefined) return null;
  return (
    <View style={[styles.toast, { top: top + HEADER_CLEARANCE }]}>
      <AppText color="background">{message}</AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    padding: GUTTER,
    borderRadius: RADIUS.inset,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
}));

import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { applyOpacity, createStyleHook, RADIUS, SHADOWS, useTheme } from '@/theme';

// Clear glass over a storm core would make the text unreadable.
const GLASS_TINT_OPACITY = 0.72;

/** A surface over the map or a list. iOS makes its glass opaque by itself under Reduce Transparency. */
export function FloatingPanel({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  if (!isLiquidGlassAvailable()) return <View {...props} style={[styles.panel, styles.opaque, style]} />;
  return (
    <GlassView
      {...props}
      colorScheme={scheme}
      tintColor={applyOpacity(colors.card, GLASS_TINT_OPACITY)}
      style={[styles.panel, style]}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: { borderRadius: RADIUS.card },
  opaque: {
    backgroundColor: colors.panel,
    borderColor: colors.panelBorder,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: SHADOWS.floating,
  },
}));

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, useTheme } from '@/theme';

import { MAP_PALETTES } from './style/palettes';

/** Keeps the status bar readable over map labels and radar. */
export function StatusBarScrim(): ReactNode {
  const { top } = useSafeAreaInsets();
  const { land } = MAP_PALETTES[useTheme().scheme];
  return (
    <LinearGradient
      colors={[land, applyOpacity(land, 0.88), applyOpacity(land, 0)]}
      locations={[0, 0.55, 1]}
      style={[styles.scrim, { height: top * 1.5 }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});

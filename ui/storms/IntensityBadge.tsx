import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getIntensityColor, STORM_SYMBOL_COLOR, type StormIntensity } from '@/core/storms/intensity';
import { abbreviateIntensity } from '@/core/storms/stormText';
import { RADIUS } from '@/theme';
import { AppText } from '@/ui/common/AppText';

/** The map's marker for `intensity`. The text beside it must say the same in words. */
export function IntensityBadge({ intensity, size }: { intensity: StormIntensity; size: number }): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.badge, { width: size, height: size, backgroundColor: getIntensityColor(intensity) }]}
    >
      <AppText variant="value" style={{ color: STORM_SYMBOL_COLOR, fontSize: size / 2, lineHeight: size }}>
        {abbreviateIntensity(intensity)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', borderRadius: RADIUS.pill },
});

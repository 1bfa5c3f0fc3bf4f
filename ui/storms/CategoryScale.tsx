import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORIES, CATEGORY_COLORS, type StormCategory } from '@/core/storms/intensity';
import { RADIUS } from '@/theme';

import { IntensityBadge } from './IntensityBadge';

/** Marks `currentCategory` on the scale from tropical depression to category 5. */
export function CategoryScale({ currentCategory }: { currentCategory: StormCategory }): ReactNode {
  return (
    <View aria-hidden style={styles.scale}>
      {CATEGORIES.map((category) => (
        <View key={category} style={styles.step}>
          <View style={[styles.bar, { backgroundColor: CATEGORY_COLORS[category] }]} />
          {category === currentCategory && <IntensityBadge intensity={{ category, isTropical: true }} size={26} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: 3 },
  step: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  bar: { position: 'absolute', left: 0, right: 0, height: 6, borderRadius: RADIUS.pill },
});

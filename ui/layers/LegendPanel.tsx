import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayerPrefs } from '@/state/useLayerPrefs';
import { AppText } from '@/ui/common/AppText';
import { FloatingPanel } from '@/ui/common/FloatingPanel';

import { useEnabledLayers } from './useEnabledLayers';

export function LegendPanel(): ReactNode {
  const [{ isLegendVisible }] = useLayerPrefs();
  const layers = useEnabledLayers();
  if (!isLegendVisible) return null;
  return (
    <FloatingPanel role="region" aria-label="Map legend" style={styles.panel}>
      <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
        {layers.map(({ id, title, Legend }) => (
          <View key={id} style={styles.section}>
            <AppText role="heading" variant="strongCaption">
              {title}
            </AppText>
            <Legend />
          </View>
        ))}
        {layers.length === 0 && (
          <AppText variant="caption" color="secondaryText">
            Switch on a layer to see its legend.
          </AppText>
        )}
      </ScrollView>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '32%', flexShrink: 1, paddingVertical: 4 },
  content: { gap: 10, paddingHorizontal: 16, paddingVertical: 8 },
  section: { gap: 5 },
});

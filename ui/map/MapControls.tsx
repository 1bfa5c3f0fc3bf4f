import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayerPrefs } from '@/state/useLayerPrefs';
import { FloatingPanel } from '@/ui/common/FloatingPanel';
import { IconButton } from '@/ui/common/IconButton';
import { LayersSheet } from '@/ui/layers/LayersSheet';
import { ProRadarButton } from '@/ui/premium/ProRadarButton';

export function MapControls(): ReactNode {
  const [{ isLegendVisible }, updateLayerPrefs] = useLayerPrefs();
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);
  return (
    <FloatingPanel style={styles.column}>
      <IconButton label="Layers" icon={StackIcon} onPress={() => setIsLayersSheetOpen(true)} />
      <ProRadarButton />
      <IconButton
        label="Legend"
        icon={PaletteIcon}
        isSelected={isLegendVisible}
        onPress={() => updateLayerPrefs({ isLegendVisible: !isLegendVisible })}
      />
      <LayersSheet isOpen={isLayersSheetOpen} onClose={() => setIsLayersSheetOpen(false)} />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  column: { paddingVertical: 3 },
});

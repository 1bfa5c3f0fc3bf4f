import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';
import { SliderRow } from '@/ui/common/SliderRow';
import { SwitchRow } from '@/ui/common/SwitchRow';

import type { LayerDefinition } from './layerDefinition';
import { useLayerSettings } from './useLayerSettings';

export function LayerRow({ layer }: { layer: LayerDefinition }): ReactNode {
  const { isLargeText } = useTheme();
  const { isEnabled, opacity, setIsEnabled, setOpacity } = useLayerSettings(layer);
  const opacityPercent = Math.round(opacity * 100);
  return (
    <View role="group" aria-label={layer.title}>
      <SwitchRow
        title={layer.title}
        subtitle={isEnabled ? <layer.Status /> : layer.description}
        icon={layer.icon}
        iconColor={layer.color}
        isOn={isEnabled}
        onChange={setIsEnabled}
      />
      {isEnabled && (
        <View style={[styles.controls, !isLargeText && styles.indented]}>
          <SliderRow
            label="Opacity"
            value={opacityPercent}
            valueText={`${opacityPercent}%`}
            min={0}
            max={100}
            step={5}
            onChange={(percent) => setOpacity(percent / 100)}
          />
          {layer.Controls && <layer.Controls />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: -8, paddingBottom: 8 },
  indented: { paddingLeft: 50 },
});

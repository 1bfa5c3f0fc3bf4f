import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DividedList } from '@/ui/common/Card';
import { Sheet } from '@/ui/common/Sheet';
import { ProRadarRow } from '@/ui/premium/ProRadarRow';

import { LayerRow } from './LayerRow';
import { LAYERS } from './registry';

export function LayersSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  return (
    <Sheet isOpen={isOpen} title="Layers" onClose={onClose}>
      <View>
        <DividedList>
          {LAYERS.map((layer) => (
            <LayerRow key={layer.id} layer={layer} />
          ))}
          <ProRadarRow />
        </DividedList>
      </View>
    </Sheet>
  );
}

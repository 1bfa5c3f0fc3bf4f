import { PulseIcon } from 'phosphor-react-native/src/icons/Pulse';

import type { LayerDefinition } from '@/ui/layers/layerDefinition';

export const QUAKES_LAYER: LayerDefinition = {
  id: 'quakes',
  title: 'Earthquakes',
  description: 'Recent reports worldwide',
  icon: PulseIcon,
  color: '#C9820E',
  MapContent: () => null,
  Status: () => null,
  Notices: () => null,
  Legend: () => null,
};

import { FireIcon } from 'phosphor-react-native/src/icons/Fire';

import type { LayerDefinition } from '@/ui/layers/layerDefinition';

export const FIRES_LAYER: LayerDefinition = {
  id: 'fires',
  title: 'Wildfires',
  description: 'US coverage only',
  icon: FireIcon,
  color: '#E8682C',
  MapContent: () => null,
  Status: () => null,
  Notices: () => null,
  Legend: () => null,
};

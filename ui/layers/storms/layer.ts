import { HurricaneIcon } from 'phosphor-react-native/src/icons/Hurricane';

import type { LayerDefinition } from '@/ui/layers/layerDefinition';

export const STORMS_LAYER: LayerDefinition = {
  id: 'storms',
  title: 'Hurricanes',
  description: 'Tropical storms worldwide',
  icon: HurricaneIcon,
  color: '#A06BE0',
  MapContent: () => null,
  Status: () => null,
  Notices: () => null,
  Legend: () => null,
};

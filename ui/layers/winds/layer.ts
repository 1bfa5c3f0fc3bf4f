import { WindIcon } from 'phosphor-react-native/src/icons/Wind';

import type { LayerDefinition } from '@/ui/layers/layerDefinition';

export const WINDS_LAYER: LayerDefinition = {
  id: 'winds',
  title: 'Winds',
  description: 'Surface or jet stream',
  icon: WindIcon,
  color: '#1BA390',
  MapContent: () => null,
  Status: () => null,
  Notices: () => null,
  Legend: () => null,
};

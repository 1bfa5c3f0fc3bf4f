import { WaveSineIcon } from 'phosphor-react-native/src/icons/WaveSine';

import type { LayerDefinition } from '@/ui/layers/layerDefinition';

export const FRONTS_LAYER: LayerDefinition = {
  id: 'fronts',
  title: 'Fronts',
  description: 'Highs, lows and fronts',
  icon: WaveSineIcon,
  color: '#4F83EE',
  MapContent: () => null,
  Status: () => null,
  Notices: () => null,
  Legend: () => null,
};

import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';

import type { LayerDefinition } from '@/ui/layers/layerDefinition';

export const AVIATION_LAYER: LayerDefinition = {
  id: 'aviation',
  title: 'Aviation',
  description: 'AIRMETs, SIGMETs and flights',
  icon: AirplaneTiltIcon,
  color: '#6F8FB8',
  MapContent: () => null,
  Status: () => null,
  Notices: () => null,
  Legend: () => null,
};

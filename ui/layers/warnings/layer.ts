import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import type { LayerDefinition } from '@/ui/layers/layerDefinition';

export const WARNINGS_LAYER: LayerDefinition = {
  id: 'warnings',
  title: 'Warnings',
  description: 'Official warnings and watches',
  icon: WarningIcon,
  color: '#E2554E',
  MapContent: () => null,
  Status: () => null,
  Notices: () => null,
  Legend: () => null,
};

import { WindIcon } from 'phosphor-react-native/src/icons/Wind';

import type { LayerDefinition } from '@/ui/layers/layerDefinition';

import { WindLegend, WindLevelControl, WindNotices, WindStatus } from './WindPanels';
import { WindPointDetail } from './WindPointDetail';
import { WindStreamlines } from './WindStreamlines';

export const WINDS_LAYER: LayerDefinition = {
  id: 'winds',
  title: 'Winds',
  description: 'Surface or jet stream',
  icon: WindIcon,
  color: '#1BA390',
  MapContent: WindStreamlines,
  Status: WindStatus,
  Notices: WindNotices,
  Legend: WindLegend,
  Controls: WindLevelControl,
  PointDetail: WindPointDetail,
};

import { WindIcon } from 'phosphor-react-native/src/icons/Wind';

import { ICON_COLORS } from '@/theme/iconColors';
import type { LayerDefinition } from '@/ui/layers/layerDefinition';

import { WindLegend } from './WindLegend';
import { WindLevelControl } from './WindLevelControl';
import { WindNotices } from './WindNotices';
import { WindPointDetail } from './WindPointDetail';
import { WindStatus } from './WindStatus';
import { WindStreamlines } from './WindStreamlines';

export const WINDS_LAYER: LayerDefinition = {
  id: 'winds',
  title: 'Winds',
  description: 'Surface or jet stream',
  icon: WindIcon,
  color: ICON_COLORS.teal,
  MapContent: WindStreamlines,
  Status: WindStatus,
  Notices: WindNotices,
  Legend: WindLegend,
  Controls: WindLevelControl,
  PointDetail: WindPointDetail,
};

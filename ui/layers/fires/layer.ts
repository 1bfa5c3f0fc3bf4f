import { FireIcon } from 'phosphor-react-native/src/icons/Fire';

import { ICON_COLORS } from '@/theme/iconColors';
import type { LayerDefinition } from '@/ui/layers/layerDefinition';

import { FireDetail } from './FireDetail';
import { FireMarkers } from './FireMarkers';
import { FiresLegend } from './FiresLegend';
import { FiresNotices } from './FiresNotices';
import { FiresStatus } from './FiresStatus';

export const FIRES_LAYER: LayerDefinition = {
  id: 'fires',
  title: 'Wildfires',
  description: 'US coverage only',
  icon: FireIcon,
  color: ICON_COLORS.orange,
  MapContent: FireMarkers,
  Status: FiresStatus,
  Notices: FiresNotices,
  Legend: FiresLegend,
  FeatureDetail: FireDetail,
};

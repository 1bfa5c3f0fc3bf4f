import { HurricaneIcon } from 'phosphor-react-native/src/icons/Hurricane';

import { ICON_COLORS } from '@/theme/iconColors';
import type { LayerDefinition } from '@/ui/layers/layerDefinition';

import { StormFeatureDetail } from './StormFeatureDetail';
import { StormsControls } from './StormsControls';
import { StormsLegend } from './StormsLegend';
import { StormsMapContent } from './StormsMapContent';
import { StormsNotices } from './StormsNotices';
import { StormsStatus } from './StormsStatus';

export const STORMS_LAYER: LayerDefinition = {
  id: 'storms',
  title: 'Hurricanes',
  description: 'Tropical storms worldwide',
  icon: HurricaneIcon,
  color: ICON_COLORS.purple,
  MapContent: StormsMapContent,
  Status: StormsStatus,
  Notices: StormsNotices,
  Legend: StormsLegend,
  Controls: StormsControls,
  FeatureDetail: StormFeatureDetail,
};

import { HurricaneIcon } from 'phosphor-react-native/src/icons/Hurricane';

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
  color: '#A06BE0',
  MapContent: StormsMapContent,
  Status: StormsStatus,
  Notices: StormsNotices,
  Legend: StormsLegend,
  Controls: StormsControls,
  FeatureDetail: StormFeatureDetail,
};

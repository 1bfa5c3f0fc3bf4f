import { WaveSineIcon } from 'phosphor-react-native/src/icons/WaveSine';

import type { LayerDefinition } from '@/ui/layers/layerDefinition';

import { FrontDetail } from './FrontDetail';
import { FrontsLegend } from './FrontsLegend';
import { FrontsMapContent } from './FrontsMapContent';
import { FrontsNotices } from './FrontsNotices';
import { FrontsStatus } from './FrontsStatus';

export const FRONTS_LAYER: LayerDefinition = {
  id: 'fronts',
  title: 'Fronts',
  description: 'Highs, lows and fronts',
  icon: WaveSineIcon,
  color: '#4F83EE',
  MapContent: FrontsMapContent,
  Status: FrontsStatus,
  Notices: FrontsNotices,
  Legend: FrontsLegend,
  FeatureDetail: FrontDetail,
};

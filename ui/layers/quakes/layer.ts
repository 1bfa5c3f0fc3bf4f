import { PulseIcon } from 'phosphor-react-native/src/icons/Pulse';

import { ICON_COLORS } from '@/theme/iconColors';
import type { LayerDefinition } from '@/ui/layers/layerDefinition';

import { QuakeCircles } from './QuakeCircles';
import { QuakeDetail } from './QuakeDetail';
import { QuakeFilters } from './QuakeFilters';
import { QuakesLegend } from './QuakesLegend';
import { QuakesNotices } from './QuakesNotices';
import { QuakesStatus } from './QuakesStatus';

export const QUAKES_LAYER: LayerDefinition = {
  id: 'quakes',
  title: 'Earthquakes',
  description: 'Recent reports worldwide',
  icon: PulseIcon,
  color: ICON_COLORS.amber,
  MapContent: QuakeCircles,
  Status: QuakesStatus,
  Notices: QuakesNotices,
  Legend: QuakesLegend,
  Controls: QuakeFilters,
  FeatureDetail: QuakeDetail,
};

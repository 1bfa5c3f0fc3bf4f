import { DropIcon } from 'phosphor-react-native/src/icons/Drop';

import type { LayerDefinition } from '@/ui/layers/layerDefinition';

import { RadarFrameLayers } from './RadarFrameLayers';
import { RadarLegend } from './RadarLegend';
import { RadarNotices } from './RadarNotices';
import { RadarStatus } from './RadarStatus';

export const RADAR_LAYER: LayerDefinition = {
  id: 'radar',
  title: 'Radar',
  description: 'Rain and snow',
  icon: DropIcon,
  color: '#1C9ED3',
  isEnabledByDefault: true,
  defaultOpacity: 0.85,
  MapContent: RadarFrameLayers,
  Status: RadarStatus,
  Notices: RadarNotices,
  Legend: RadarLegend,
};

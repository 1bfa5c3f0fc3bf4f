import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import { ICON_COLORS } from '@/theme/iconColors';
import type { LayerDefinition } from '@/ui/layers/layerDefinition';

import { WarningAreas } from './WarningAreas';
import { WarningDetail } from './WarningDetail';
import { WarningsLegend } from './WarningsLegend';
import { WarningsNotices } from './WarningsNotices';
import { WarningsStatus } from './WarningsStatus';

export const WARNINGS_LAYER: LayerDefinition = {
  id: 'warnings',
  title: 'Warnings',
  description: 'Official warnings and watches',
  icon: WarningIcon,
  color: ICON_COLORS.red,
  isEnabledByDefault: true,
  MapContent: WarningAreas,
  Status: WarningsStatus,
  Notices: WarningsNotices,
  Legend: WarningsLegend,
  FeatureDetail: WarningDetail,
};

import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';

import { AVIATION_LAYER_ID } from '@/core/aviation/sources';
import type { LayerDefinition } from '@/ui/layers/layerDefinition';

import { AviationDetail } from './AviationDetail';
import { AviationLegend } from './AviationLegend';
import { AviationMapContent } from './AviationMapContent';
import { AviationNotices } from './AviationNotices';
import { AviationStatus } from './AviationStatus';
import { FlightSearchRow } from './FlightSearchRow';

export const AVIATION_LAYER: LayerDefinition = {
  id: AVIATION_LAYER_ID,
  title: 'Aviation',
  description: 'AIRMETs, SIGMETs and flights',
  icon: AirplaneTiltIcon,
  color: '#6F8FB8',
  MapContent: AviationMapContent,
  Status: AviationStatus,
  Notices: AviationNotices,
  Legend: AviationLegend,
  Controls: FlightSearchRow,
  FeatureDetail: AviationDetail,
};

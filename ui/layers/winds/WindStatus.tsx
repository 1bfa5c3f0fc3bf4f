import type { ReactNode } from 'react';

import { useLayerStatus } from '@/ui/layers/common/useLayerStatus';

import { WIND_LEVELS } from './levels';
import { useWindsQuery } from './useWindsQuery';

export function WindStatus(): ReactNode {
  return useLayerStatus(useWindsQuery(), ({ level }) => WIND_LEVELS[level].label);
}

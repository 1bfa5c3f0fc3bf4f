import type { ReactNode } from 'react';

import { useLayerStatus } from '@/ui/layers/common/useLayerStatus';

import { useAnalysisTimeQuery } from './frontQueries';

export function FrontsStatus(): ReactNode {
  return useLayerStatus(useAnalysisTimeQuery(), () => 'North America');
}

import type { ReactNode } from 'react';

import { MAX_MODEL_AGE_MS } from '@/core/forecast/sources';
import { LayerDataNotice } from '@/ui/layers/common/LayerDataNotice';

import { useWindsQuery } from './useWindsQuery';

export function WindNotices(): ReactNode {
  return <LayerDataNotice title="Winds" query={useWindsQuery()} maxAgeMs={MAX_MODEL_AGE_MS} />;
}

import type { ReactNode } from 'react';

import { MINUTE_MS } from '@/core/time';
import { LayerDataNotice } from '@/ui/layers/common/LayerDataNotice';

import { useQuakes } from './useQuakes';

const MAX_AGE_MS = 15 * MINUTE_MS;

export function QuakesNotices(): ReactNode {
  return <LayerDataNotice title="Earthquakes" query={useQuakes().query} maxAgeMs={MAX_AGE_MS} />;
}

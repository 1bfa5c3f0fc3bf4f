import type { ReactNode } from 'react';

import { countMatchingQuakes } from '@/core/quakes/quakeFilter';
import { summarizeQuakeCount } from '@/core/quakes/quakeText';
import { useNow } from '@/state/useNow';
import { useLayerStatus } from '@/ui/layers/common/useLayerStatus';

import { useQuakes } from './useQuakes';

export function QuakesStatus(): ReactNode {
  const { query, recentQuakes, olderQuakes, filter } = useQuakes();
  const count = countMatchingQuakes(recentQuakes.concat(olderQuakes), filter, useNow());
  return useLayerStatus(query, () => summarizeQuakeCount(count, filter.ageHours));
}

import type { ReactNode } from 'react';

import { summarizeStorms } from '@/core/storms/activeStorms';
import { useStormsQuery } from '@/state/storms/stormQueries';
import { useNow } from '@/state/useNow';
import { useLayerStatus } from '@/ui/layers/common/useLayerStatus';

export function StormsStatus(): ReactNode {
  const now = useNow();
  return useLayerStatus(useStormsQuery(), (response) => summarizeStorms(response, now));
}

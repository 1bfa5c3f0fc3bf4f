import type { ReactNode } from 'react';

import { summarizeFires } from '@/core/fires/fireText';
import { FIRES_SOURCE } from '@/core/fires/source';
import { useSourceQuery } from '@/state/useSourceQuery';
import { useLayerStatus } from '@/ui/layers/common/useLayerStatus';

export function FiresStatus(): ReactNode {
  return useLayerStatus(useSourceQuery(FIRES_SOURCE, undefined), ({ fires }) => summarizeFires(fires));
}

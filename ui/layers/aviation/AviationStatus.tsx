import type { ReactNode } from 'react';

import { formatUnavailableSources } from '@/core/aviation/advisories';
import { useAdvisories, useAdvisoriesQuery } from '@/state/aviation/useAdvisories';
import { useLayerStatus } from '@/ui/layers/common/useLayerStatus';

export function AviationStatus(): ReactNode {
  const advisoryCount = useAdvisories().length;
  return useLayerStatus(
    useAdvisoriesQuery(),
    (data) => formatUnavailableSources(data) ?? `${advisoryCount} ${advisoryCount === 1 ? 'advisory' : 'advisories'}`,
  );
}

import type { ReactNode } from 'react';

import type { StormSummary } from '@/core/api/generated';
import { usePremiumStormQuery } from '@/state/storms/stormQueries';
import { MapNotice } from '@/ui/map/MapNotice';

export function StormForecastNotice({ storm }: { storm: StormSummary }): ReactNode {
  const { errorCode } = usePremiumStormQuery(storm);
  return errorCode !== undefined && <MapNotice tone="caution" message={`Couldn’t update ${storm.name}’s forecast`} />;
}

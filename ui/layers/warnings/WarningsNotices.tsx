import type { ReactNode } from 'react';

import { MAX_WARNING_FEED_AGE_MS } from '@/core/warnings/feedAge';
import { LayerDataNotice } from '@/ui/layers/common/LayerDataNotice';
import { useIsViewOutsideUnitedStates } from '@/ui/layers/common/useIsViewOutsideUnitedStates';
import { MapNotice } from '@/ui/map/MapNotice';

import { useWarnings } from './useWarnings';

// A few zones somewhere in the country are often still downloading. The Layers sheet counts those too.
const MAX_INCOMPLETE_COUNT = 5;

/** The notices that do not depend on what the Map tab shows. */
export function WarningsDataNotices(): ReactNode {
  const { query } = useWarnings();
  return (
    <>
      <LayerDataNotice title="Warnings" query={query} maxAgeMs={MAX_WARNING_FEED_AGE_MS} />
      {query.data && query.data.incompleteCount > MAX_INCOMPLETE_COUNT && (
        <MapNotice tone="caution" message="Some warnings are missing" />
      )}
    </>
  );
}

export function WarningsNotices(): ReactNode {
  return useIsViewOutsideUnitedStates() ? <MapNotice message="Warnings cover the US only" /> : <WarningsDataNotices />;
}

import type { ReactNode } from 'react';

import { MAX_STORMS_AGE_MS } from '@/core/storms/sources';
import { TEXT_BY_AGENCY } from '@/core/storms/stormText';
import { useStormsQuery } from '@/state/storms/stormQueries';
import { LayerDataNotice } from '@/ui/layers/common/LayerDataNotice';
import { MapNotice } from '@/ui/map/MapNotice';

export function StormsNotices(): ReactNode {
  const query = useStormsQuery();
  return (
    <>
      <LayerDataNotice title="Hurricanes" query={query} maxAgeMs={MAX_STORMS_AGE_MS} />
      {query.data?.unavailableAgencies.map((agency) => (
        <MapNotice key={agency} tone="caution" message={`${TEXT_BY_AGENCY[agency].stormNoun} updates delayed`} />
      ))}
    </>
  );
}

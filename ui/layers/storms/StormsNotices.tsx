import type { ReactNode } from 'react';

import { listActiveStorms } from '@/core/storms/activeStorms';
import { IS_FORECAST_CONE_VISIBLE } from '@/core/storms/preferences';
import { MAX_STORMS_AGE_MS } from '@/core/storms/sources';
import { TEXT_BY_AGENCY } from '@/core/storms/stormText';
import { useStormsQuery } from '@/state/storms/stormQueries';
import { useNow } from '@/state/useNow';
import { useStoredValue } from '@/state/useStoredValue';
import { LayerDataNotice } from '@/ui/layers/common/LayerDataNotice';
import { MapNotice } from '@/ui/map/MapNotice';

import { StormForecastNotice } from './StormForecastNotice';

export function StormsNotices(): ReactNode {
  const query = useStormsQuery();
  const storms = listActiveStorms(query.data, useNow());
  const [isConeVisible] = useStoredValue(IS_FORECAST_CONE_VISIBLE);
  // When the list fails too, its notice covers the forecasts.
  const hasForecastNotices = isConeVisible && query.errorCode === undefined;
  return (
    <>
      <LayerDataNotice title="Hurricanes" query={query} maxAgeMs={MAX_STORMS_AGE_MS} />
      {query.data?.unavailableAgencies.map((agency) => (
        <MapNotice key={agency} tone="caution" message={`${TEXT_BY_AGENCY[agency].stormNoun} updates delayed`} />
      ))}
      {hasForecastNotices && storms.map((storm) => <StormForecastNotice key={storm.id} storm={storm} />)}
    </>
  );
}

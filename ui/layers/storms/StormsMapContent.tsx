import { Fragment, type ReactNode } from 'react';

import type { StormSummary } from '@/core/api/generated';
import { listActiveStorms } from '@/core/storms/activeStorms';
import { IS_FORECAST_CONE_VISIBLE } from '@/core/storms/preferences';
import { usePremiumStormQuery, useStormsQuery } from '@/state/storms/stormQueries';
import { useNow } from '@/state/useNow';
import { useStoredValue } from '@/state/useStoredValue';
import type { MapContentProps } from '@/ui/layers/layerDefinition';

import { StormForecastLayers } from './StormForecastLayers';
import { StormImages } from './StormImages';
import { StormTrackLayers } from './StormTrackLayers';

function PremiumForecast({ storm, opacity }: MapContentProps & { storm: StormSummary }): ReactNode {
  const { data } = usePremiumStormQuery(storm);
  // A renumbered storm answers under its new id, which would duplicate a source id.
  return data?.id === storm.id && <StormForecastLayers storm={data} opacity={opacity} />;
}

export function StormsMapContent({ opacity }: MapContentProps): ReactNode {
  const storms = listActiveStorms(useStormsQuery().data, useNow());
  const [isConeVisible] = useStoredValue(IS_FORECAST_CONE_VISIBLE);
  return (
    <>
      <StormImages />
      {storms.map((storm) => (
        <Fragment key={storm.id}>
          <StormTrackLayers storm={storm} opacity={opacity} />
          {isConeVisible && <PremiumForecast storm={storm} opacity={opacity} />}
        </Fragment>
      ))}
    </>
  );
}

import type { ReactNode } from 'react';

import type { StormSummary } from '@/core/api/generated';
import { formatAge } from '@/core/time';
import { useEntitlement } from '@/state/premium/useEntitlement';
import { usePremiumStormQuery, useStormsQuery } from '@/state/storms/stormQueries';
import { useNow } from '@/state/useNow';
import { Notice } from '@/ui/common/Notice';
import { Screen } from '@/ui/common/Screen';
import { ScreenHeader } from '@/ui/common/ScreenHeader';

import { AgencyOutageNotice } from './AgencyOutageNotice';
import { ConeNotice } from './ConeNotice';
import { ForecastSections } from './ForecastSections';
import { LockedForecast } from './LockedForecast';
import { PastTrackSection } from './PastTrackSection';
import { StormHero } from './StormHero';
import { StormMap } from './StormMap';
import { StormStats } from './StormStats';

export function StormDetail({ storm }: { storm: StormSummary }): ReactNode {
  const { data, errorCode, refetch } = useStormsQuery();
  const forecastQuery = usePremiumStormQuery(storm);
  const { premium } = useEntitlement();
  const now = useNow();
  const refreshStorm = (): Promise<unknown> => Promise.all([refetch(), premium && forecastQuery.refetch()]);

  return (
    <Screen onRefresh={refreshStorm}>
      <ScreenHeader title={storm.name} />
      {data && errorCode !== undefined && (
        <Notice
          tone="caution"
          message={`Couldn’t update this storm. Last checked ${formatAge(data.updatedAt, now)}.`}
          action={{ label: 'Try again', onPress: refreshStorm }}
        />
      )}
      {data?.unavailableAgencies.includes(storm.agency) && <AgencyOutageNotice agency={storm.agency} />}
      <StormHero storm={storm} />
      <StormMap storm={storm} forecast={forecastQuery.data} />
      {premium ? <ConeNotice query={forecastQuery} /> : <LockedForecast agency={storm.agency} />}
      <StormStats storm={storm} />
      {forecastQuery.data && <ForecastSections storm={forecastQuery.data} />}
      <PastTrackSection storm={storm} />
    </Screen>
  );
}

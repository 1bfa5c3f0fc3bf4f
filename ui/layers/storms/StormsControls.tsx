import type { ReactNode } from 'react';

import { listActiveStorms } from '@/core/storms/activeStorms';
import { IS_FORECAST_CONE_VISIBLE } from '@/core/storms/preferences';
import { describeStorm, TEXT_BY_BASIN } from '@/core/storms/stormText';
import { useEntitlement } from '@/state/premium/useEntitlement';
import { useStormsQuery } from '@/state/storms/stormQueries';
import { useNow } from '@/state/useNow';
import { useStoredValue } from '@/state/useStoredValue';
import { ListRow } from '@/ui/common/ListRow';
import { SwitchRow } from '@/ui/common/SwitchRow';
import { openUpgrade } from '@/ui/premium/openUpgrade';
import { PremiumBadge } from '@/ui/premium/PremiumBadge';
import { AgencyOutageNotice } from '@/ui/storms/AgencyOutageNotice';
import { openStorm } from '@/ui/storms/openStorm';

/** Lists the storms too, because they are usually far outside the view. */
export function StormsControls(): ReactNode {
  const { data } = useStormsQuery();
  const { premium } = useEntitlement();
  const [isConeVisible, setIsConeVisible] = useStoredValue(IS_FORECAST_CONE_VISIBLE);
  const storms = listActiveStorms(data, useNow());
  return (
    <>
      {premium ? (
        <SwitchRow title="Forecast cone" isOn={isConeVisible} onChange={setIsConeVisible} />
      ) : (
        <ListRow title="Forecast cone" trailing={<PremiumBadge />} onPress={() => openUpgrade()} />
      )}
      {data?.unavailableAgencies.map((agency) => (
        <AgencyOutageNotice key={agency} agency={agency} />
      ))}
      {storms.map((storm) => (
        <ListRow
          key={storm.id}
          title={storm.name}
          subtitle={`${describeStorm(storm)} · ${TEXT_BY_BASIN[storm.currentBasin].name}`}
          onPress={() => openStorm(storm.id)}
        />
      ))}
    </>
  );
}

import type { ReactNode } from 'react';

import { findActiveStorm } from '@/core/storms/activeStorms';
import { formatMovement, formatStormPressure, formatStormWind } from '@/core/storms/stormText';
import { formatTimestamp } from '@/core/time';
import { useLocale } from '@/state/locale';
import { useStormsQuery } from '@/state/storms/stormQueries';
import { useNow } from '@/state/useNow';
import { Button } from '@/ui/common/Button';
import { Notice } from '@/ui/common/Notice';
import { StatGrid } from '@/ui/common/StatGrid';
import type { FeatureDetailProps } from '@/ui/layers/layerDefinition';
import { openStorm } from '@/ui/storms/openStorm';

export function StormFeatureDetail({ featureId }: FeatureDetailProps): ReactNode {
  const locale = useLocale();
  const now = useNow();
  const storm = findActiveStorm(useStormsQuery().data, featureId, now);
  if (!storm) return <Notice message="This storm has no current advisory." />;
  return (
    <>
      <StatGrid
        stats={[
          { label: 'Sustained wind', value: formatStormWind(storm.windKt, locale) },
          { label: 'Pressure', value: formatStormPressure(storm.pressureMb) },
          { label: 'Moving', value: formatMovement(storm.movement, locale) },
          { label: 'Advisory', value: formatTimestamp(storm.updatedAt, now, locale.uses24HourClock) },
        ]}
      />
      <Button label="Track and forecast" onPress={() => openStorm(storm.id)} />
    </>
  );
}

import type { ReactNode } from 'react';

import type { StormSummary } from '@/core/api/generated';
import { computeDistanceKm } from '@/core/geo/coordinates';
import { formatMovement, formatStormPosition, formatStormPressure, TEXT_BY_BASIN } from '@/core/storms/stormText';
import { formatDistance } from '@/core/units';
import { useLocale } from '@/state/locale';
import { useDeviceLocation } from '@/state/location/deviceLocation';
import { Card } from '@/ui/common/Card';
import { StatGrid } from '@/ui/common/StatGrid';

export function StormStats({ storm }: { storm: StormSummary }): ReactNode {
  const locale = useLocale();
  const { fix } = useDeviceLocation();
  const stats = [
    { label: 'Pressure', value: formatStormPressure(storm.pressureMb) },
    { label: 'Moving', value: formatMovement(storm.movement, locale) },
    { label: TEXT_BY_BASIN[storm.currentBasin].name, value: formatStormPosition(storm) },
  ];
  if (fix) {
    stats.push({
      label: 'From you',
      value: formatDistance(computeDistanceKm(fix, storm), locale),
    });
  }
  return (
    <Card>
      <StatGrid stats={stats} />
    </Card>
  );
}

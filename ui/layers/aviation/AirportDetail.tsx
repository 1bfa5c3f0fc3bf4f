import type { ReactNode } from 'react';

import type { Airport } from '@/core/api/generated';
import { listAirportReadings } from '@/core/aviation/airports';
import { formatAge } from '@/core/time';
import { useLocale } from '@/state/locale';
import { useNow } from '@/state/useNow';
import { ListRow } from '@/ui/common/ListRow';
import { StatGrid } from '@/ui/common/StatGrid';

import { RawText } from './RawText';
import { CATEGORY_SYMBOLS } from './symbols';

export function AirportDetail({ airport }: { airport: Airport }): ReactNode {
  const locale = useLocale();
  const now = useNow();
  const { name, criteria, icon, color } = CATEGORY_SYMBOLS[airport.flightCategory ?? 'Unknown'];
  return (
    <>
      <ListRow
        title={name}
        subtitle={criteria}
        icon={icon}
        iconColor={color}
        isIconFilled={airport.flightCategory !== null}
      />
      <StatGrid stats={listAirportReadings(airport, locale)} />
      <RawText title={`METAR · ${formatAge(airport.observedAt, now)}`} text={airport.rawText} />
    </>
  );
}

import type { ReactNode } from 'react';

import type { Flight } from '@/core/api/generated';
import { formatFlightPhase } from '@/core/flights/flight';
import { formatAge } from '@/core/time';
import { useNow } from '@/state/useNow';
import type { ColorName } from '@/theme';
import { AppText } from '@/ui/common/AppText';

export function FlightPhase({ flight, color }: { flight: Flight; color: ColorName }): ReactNode {
  const now = useNow();
  return (
    <AppText variant="sectionLabel" color={color}>
      {formatFlightPhase(flight, now)} · {formatAge(flight.updatedAt, now)}
    </AppText>
  );
}

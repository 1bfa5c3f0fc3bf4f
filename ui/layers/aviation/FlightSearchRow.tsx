import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFlightTracking } from '@/state/flights/useFlightTracking';
import { ListRow } from '@/ui/common/ListRow';

export function FlightSearchRow(): ReactNode {
  const { trackedIdent } = useFlightTracking();
  return (
    <ListRow
      title="Flight search"
      titleColor="accent"
      subtitle={trackedIdent ? `Tracking ${trackedIdent}` : 'Follow a flight and its filed route'}
      onPress={() => router.push({ pathname: '/flights', params: { ident: trackedIdent } })}
    />
  );
}

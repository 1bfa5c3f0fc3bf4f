import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import type { ReactNode } from 'react';

import { useEntitlement } from '@/state/premium/useEntitlement';
import { ListRow } from '@/ui/common/ListRow';

import { openProRadar } from './openUpgrade';
import { PremiumBadge } from './PremiumBadge';

export function ProRadarRow(): ReactNode {
  const { premium } = useEntitlement();
  return (
    <ListRow
      title="Pro Radar"
      subtitle="Stations, tilts and velocity"
      icon={BroadcastIcon}
      trailing={premium ? undefined : <PremiumBadge />}
      onPress={() => openProRadar(premium)}
    />
  );
}

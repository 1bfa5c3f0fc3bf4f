import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { HurricaneIcon } from 'phosphor-react-native/src/icons/Hurricane';
import { TornadoIcon } from 'phosphor-react-native/src/icons/Tornado';
import type { ReactNode } from 'react';

import { ICON_COLORS } from '@/theme/iconColors';
import { ListCard } from '@/ui/common/Card';
import { ListRow } from '@/ui/common/ListRow';

export function PremiumFeatures({ removesAds }: { removesAds: boolean }): ReactNode {
  return (
    <ListCard>
      <ListRow icon={BroadcastIcon} title="Pro Radar" subtitle="Every US radar station and tilt, at full resolution." />
      <ListRow
        icon={TornadoIcon}
        iconColor={ICON_COLORS.orange}
        title="Velocity and debris"
        subtitle="Spot rotation, hail and tornado debris. Tap for the exact value."
      />
      <ListRow
        icon={HurricaneIcon}
        iconColor={ICON_COLORS.purple}
        title="Hurricane tracker"
        subtitle="The forecast cone and the official synopsis, with each advisory."
      />
      {removesAds && (
        <ListRow icon={EyeSlashIcon} iconColor={ICON_COLORS.teal} title="No ads" subtitle="Just the weather." />
      )}
    </ListCard>
  );
}

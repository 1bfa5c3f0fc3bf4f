import { ArticleIcon } from 'phosphor-react-native/src/icons/Article';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import type { ReactNode } from 'react';

import type { StormSummary } from '@/core/api/generated';
import { ListCard } from '@/ui/common/Card';
import { ListRow } from '@/ui/common/ListRow';
import { openUpgrade } from '@/ui/premium/openUpgrade';
import { PremiumBadge } from '@/ui/premium/PremiumBadge';

/** Only NHC publishes a cone, so it is not offered for the other agency's storms. */
export function LockedForecast({ agency }: Pick<StormSummary, 'agency'>): ReactNode {
  return (
    <ListCard>
      <ListRow
        title={agency === 'NHC' ? 'Forecast cone' : 'Forecast track'}
        subtitle="Up to 5 days ahead"
        icon={PathIcon}
        trailing={<PremiumBadge />}
        onPress={() => openUpgrade()}
      />
      <ListRow
        title="Official synopsis"
        subtitle="From the forecasters"
        icon={ArticleIcon}
        trailing={<PremiumBadge />}
        onPress={() => openUpgrade()}
      />
    </ListCard>
  );
}

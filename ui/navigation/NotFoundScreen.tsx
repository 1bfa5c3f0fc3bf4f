import { router } from 'expo-router';
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/common/EmptyState';
import { Screen } from '@/ui/common/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={SignpostIcon}
        title="This link doesn’t lead anywhere"
        message="It may be mistyped or out of date."
        action={{ label: 'Open the map', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { useEffect, type ReactNode } from 'react';

import { EmptyState } from '@/ui/common/EmptyState';
import { Screen } from '@/ui/common/Screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <EmptyState
        icon={CloudWarningIcon}
        title="Something went wrong"
        message="Your places and settings are safe. If this keeps happening, check that your phone has free storage."
        action={{ label: 'Try again', onPress: retry }}
      />
    </Screen>
  );
}

import { router } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme';
import { useIsInsideTabs } from '@/ui/navigation/tabBarLayout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A screen that was opened by a link or a notification can have nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  const isInsideTabs = useIsInsideTabs();
  return (
    <View style={styles.header}>
      {!isInsideTabs && <IconButton label="Back" icon={CaretLeftIcon} background="card" onPress={navigateBack} />}
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1, paddingHorizontal: 2 },
});

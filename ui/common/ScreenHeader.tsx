import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme';
import { navigateBack } from '@/ui/navigation/navigateBack';
import { useIsInsideTabs } from '@/ui/navigation/tabBarLayout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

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

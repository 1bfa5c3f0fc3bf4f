import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatusAction } from '@/core/alerts/statusMessages';
import { useBackgroundLocationPermission, useNotificationPermission } from '@/state/alerts/permissions';
import { useStatusMessages } from '@/state/alerts/useStatusMessages';
import { useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { ICON_BY_TONE, Notice, type NoticeProps } from '@/ui/common/Notice';

import { buildPermissionAction } from './permissionAction';

export function AlertStatusLines(): ReactNode {
  const { colors } = useTheme();
  const actionByName: Record<StatusAction, NoticeProps['action']> = {
    openAlertSettings: { label: 'Choose your alerts', onPress: () => router.push('/alert-settings') },
    chooseLocation: { label: 'Choose a location', onPress: () => router.push('/places') },
    allowNotifications: buildPermissionAction(useNotificationPermission(), 'Allow notifications'),
    allowBackgroundLocation: buildPermissionAction(useBackgroundLocationPermission(), 'Always allow location'),
  };

  return useStatusMessages().map(({ tone, text, action }) => {
    if (tone === 'caution') {
      return <Notice key={text} tone={tone} message={text} action={action && actionByName[action]} />;
    }
    const ToneIcon = ICON_BY_TONE[tone];
    return (
      <View key={text} accessible style={styles.line}>
        <ToneIcon size={18} weight="fill" color={colors[tone]} />
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {text}
        </AppText>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 4 },
  text: { flex: 1 },
});

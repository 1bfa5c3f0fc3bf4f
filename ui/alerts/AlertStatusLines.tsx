import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatusAction, StatusMessage } from '@/core/alerts/statusMessages';
import { useBackgroundLocationPermission, useNotificationPermission } from '@/state/alerts/permissions';
import { useStatusMessages } from '@/state/alerts/useStatusMessages';
import { useAlertPlace } from '@/state/places/usePlaces';
import { useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { ICON_BY_TONE, Notice, type NoticeProps } from '@/ui/common/Notice';

import { buildPermissionAction } from './permissionAction';
import { useWarningsOutageNotice } from './useWarningsOutageNotice';

function StatusLines({ messages }: { messages: StatusMessage[] }): ReactNode {
  const { colors } = useTheme();
  const actionByName: Record<StatusAction, NoticeProps['action']> = {
    openAlertSettings: { label: 'Choose your alerts', onPress: () => router.push('/alert-settings') },
    chooseLocation: { label: 'Choose a location', onPress: () => router.push('/places') },
    allowNotifications: buildPermissionAction(useNotificationPermission(), 'Allow notifications'),
    allowBackgroundLocation: buildPermissionAction(useBackgroundLocationPermission(), 'Always allow location'),
  };

  return messages.map(({ tone, text, action }) => {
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

export function AlertStatusLines(): ReactNode {
  const messages = useStatusMessages();
  const warningsNotice = useWarningsOutageNotice(useAlertPlace() ?? null);
  const isOutageReported = messages.some(({ reportsWarningsOutage }) => reportsWarningsOutage);
  if (!warningsNotice || isOutageReported) return <StatusLines messages={messages} />;

  const { message, refetch } = warningsNotice;
  return (
    <>
      <Notice tone="caution" message={message} action={{ label: 'Try again', onPress: refetch }} />
      <StatusLines messages={messages.filter(({ tone }) => tone !== 'success')} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 4 },
  text: { flex: 1 },
});

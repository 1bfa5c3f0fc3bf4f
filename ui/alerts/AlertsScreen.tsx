import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { groupAlertsByDay, type AlertDay } from '@/core/alerts/alertDays';
import { DELIVERY_LIMIT_TEXT } from '@/core/alerts/alertText';
import { MINUTE_MS } from '@/core/time';
import { useAlertList, type AlertList } from '@/state/alerts/useAlertList';
import { useUnreadAlertCount } from '@/state/alerts/useUnreadAlertCount';
import { useNow } from '@/state/useNow';
import { ListCard } from '@/ui/common/Card';
import { EmptyState } from '@/ui/common/EmptyState';
import { IconButton } from '@/ui/common/IconButton';
import { Notice } from '@/ui/common/Notice';
import { ScreenFrame, useScreenScrollProps } from '@/ui/common/Screen';
import { ScreenHeader } from '@/ui/common/ScreenHeader';
import { Section } from '@/ui/common/Section';

import { ActiveWarningCards } from './ActiveWarningCards';
import { AlertRow, AlertRowSkeleton } from './AlertRow';
import { AlertStatusLines } from './AlertStatusLines';

function ListHeader({ onMarkAllRead }: { onMarkAllRead(): void }): ReactNode {
  const hasUnread = useUnreadAlertCount() > 0;
  const buttons = (
    <>
      {hasUnread && <IconButton label="Mark all as read" icon={ChecksIcon} background="card" onPress={onMarkAllRead} />}
      <IconButton
        label="Alert settings"
        icon={SlidersHorizontalIcon}
        background="card"
        onPress={() => router.push('/alert-settings')}
      />
    </>
  );
  return (
    <View style={styles.header}>
      <ScreenHeader title="Alerts" action={buttons} />
      <ActiveWarningCards />
      <AlertStatusLines />
    </View>
  );
}

function DaySection({ day }: { day: AlertDay }): ReactNode {
  return (
    <Section title={day.title}>
      <ListCard>
        {day.alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
      </ListCard>
    </Section>
  );
}

function ListFooter({ list }: { list: AlertList }): ReactNode {
  if (list.data?.length === 0) {
    return <EmptyState icon={BellIcon} title="No alerts yet" message={DELIVERY_LIMIT_TEXT} />;
  }
  if (!list.data && list.errorCode) {
    return (
      <EmptyState
        icon={CloudSlashIcon}
        title="Couldn’t load your alerts"
        message="Check your connection and try again."
        action={{ label: 'Try again', onPress: list.refetch }}
      />
    );
  }
  if (!list.data || list.isLoadingOlder) {
    return (
      <View accessible aria-label="Loading alerts">
        <ListCard>
          <AlertRowSkeleton />
          <AlertRowSkeleton />
          <AlertRowSkeleton />
        </ListCard>
      </View>
    );
  }
  const retryAction = { label: 'Try again', onPress: list.loadOlderAlerts };
  return list.hasOlderFailed && <Notice tone="caution" message="Couldn’t load older alerts." action={retryAction} />;
}

export function AlertsScreen(): ReactNode {
  const list = useAlertList();
  const days = groupAlertsByDay(list.data ?? [], useNow(MINUTE_MS));
  return (
    <ScreenFrame>
      <FlatList
        {...useScreenScrollProps(list.refetch)}
        testID="alert-list"
        data={days}
        keyExtractor={({ title }) => title}
        renderItem={({ item }) => <DaySection day={item} />}
        // After a failure the footer's change of height would otherwise retry without end.
        onEndReached={list.hasOlderFailed ? undefined : list.loadOlderAlerts}
        ListHeaderComponent={<ListHeader onMarkAllRead={list.markAllRead} />}
        ListFooterComponent={<ListFooter list={list} />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
});

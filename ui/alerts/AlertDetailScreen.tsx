import { router, useLocalSearchParams } from 'expo-router';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenedAlert } from '@/state/alerts/useOpenedAlert';
import { RADIUS } from '@/theme';
import { Card } from '@/ui/common/Card';
import { EmptyState } from '@/ui/common/EmptyState';
import { Notice } from '@/ui/common/Notice';
import { Screen } from '@/ui/common/Screen';
import { ScreenHeader } from '@/ui/common/ScreenHeader';
import { Section } from '@/ui/common/Section';
import { Skeleton } from '@/ui/common/Skeleton';
import { OfficialText } from '@/ui/layers/warnings/OfficialText';

import { AlertSummary } from './AlertSummary';

function AlertDetail({ alertId }: { alertId: string }): ReactNode {
  const { data: alert, errorCode, refetch } = useOpenedAlert(alertId);
  const retryAction = { label: 'Try again', onPress: refetch };

  if (alert) {
    return (
      <>
        <AlertSummary alert={alert} />
        {errorCode !== undefined && <Notice tone="caution" message="Couldn’t load the details." action={retryAction} />}
        {alert.officialText ? (
          <Section title="Official text" footnote="As issued when this alert was sent. The map has any later changes.">
            <Card>
              <OfficialText text={alert.officialText} />
            </Card>
          </Section>
        ) : null}
      </>
    );
  }
  if (errorCode === 'unknown_alert' || errorCode === 'invalid_request') {
    return (
      <EmptyState
        icon={BellSlashIcon}
        title="This alert is no longer available"
        message="Alerts are kept for 30 days."
        action={{ label: 'See all alerts', onPress: () => router.dismissTo('/alerts') }}
      />
    );
  }
  if (errorCode) {
    const message = 'Check your connection and try again.';
    return <EmptyState icon={CloudSlashIcon} title="Couldn’t load this alert" message={message} action={retryAction} />;
  }
  return (
    <Card accessible aria-label="Loading alert" style={styles.skeleton}>
      <Skeleton width={44} height={44} />
      <Skeleton width="70%" height={26} />
      <Skeleton height={58} borderRadius={RADIUS.inset} />
      <Skeleton height={50} borderRadius={RADIUS.pill} />
    </Card>
  );
}

export function AlertDetailScreen(): ReactNode {
  const { alertId } = useLocalSearchParams<{ alertId: string }>();
  return (
    <Screen>
      <ScreenHeader title="Alert" />
      <AlertDetail alertId={alertId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 14 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WARNING_MESSAGE_SOURCE } from '@/core/warnings/sources';
import { useSourceQuery } from '@/state/useSourceQuery';
import { RADIUS } from '@/theme';
import { Notice } from '@/ui/common/Notice';
import { Skeleton } from '@/ui/common/Skeleton';

import { WarningMessage } from './WarningMessage';

export function WarningMessageLoader({ messageId }: { messageId: string }): ReactNode {
  const { data: message, errorCode, refetch } = useSourceQuery(WARNING_MESSAGE_SOURCE, messageId);
  if (message) return <WarningMessage message={message} />;
  return errorCode ? (
    <Notice
      tone="caution"
      message="Couldn’t load the official text."
      action={{ label: 'Try again', onPress: refetch }}
    />
  ) : (
    <View accessible role="progressbar" aria-label="Loading the official text" style={styles.skeleton}>
      <Skeleton height={88} borderRadius={RADIUS.inset} />
      <Skeleton height={16} />
      <Skeleton height={16} />
      <Skeleton height={16} width="60%" />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10 },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatTimestamp } from '@/core/time';
import { WARNING_MESSAGE_SOURCE } from '@/core/warnings/sources';
import { useLocale } from '@/state/locale';
import { useNow } from '@/state/useNow';
import { useSourceQuery } from '@/state/useSourceQuery';
import { createStyleHook, RADIUS } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { Notice } from '@/ui/common/Notice';
import { Skeleton } from '@/ui/common/Skeleton';

import { OfficialText } from './OfficialText';

export function WarningMessageText({ messageId }: { messageId: string }): ReactNode {
  const styles = useStyles();
  const { uses24HourClock } = useLocale();
  const now = useNow();
  const { data: message, errorCode, refetch } = useSourceQuery(WARNING_MESSAGE_SOURCE, messageId);

  if (!message) {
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
  return (
    <>
      {message.instruction ? (
        <View style={styles.instruction}>
          <AppText role="heading" variant="row">
            What to do
          </AppText>
          <OfficialText text={message.instruction} />
        </View>
      ) : null}
      <OfficialText text={message.description} />
      <View style={styles.footer}>
        <AppText variant="strongCaption">{message.areaDescription}</AppText>
        <AppText variant="caption" color="secondaryText">
          Issued {formatTimestamp(message.issuedAt, now, uses24HourClock)} by {message.senderName}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  skeleton: { gap: 10 },
  instruction: { gap: 4, padding: 14, borderRadius: RADIUS.inset, backgroundColor: colors.inset },
  footer: { gap: 2, paddingTop: 12, borderTopWidth: 1, borderColor: colors.hairline },
}));

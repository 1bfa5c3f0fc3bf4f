import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { WeatherWarning } from '@/core/api/generated';
import { formatTimestamp } from '@/core/time';
import { useLocale } from '@/state/locale';
import { useNow } from '@/state/useNow';
import { createStyleHook, RADIUS } from '@/theme';
import { AppText } from '@/ui/common/AppText';

import { OfficialText } from './OfficialText';

export function WarningMessage({ message }: { message: WeatherWarning }): ReactNode {
  const styles = useStyles();
  const { uses24HourClock } = useLocale();
  const now = useNow();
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
  instruction: { gap: 4, padding: 14, borderRadius: RADIUS.inset, backgroundColor: colors.inset },
  footer: { gap: 2, paddingTop: 12, borderTopWidth: 1, borderColor: colors.hairline },
}));

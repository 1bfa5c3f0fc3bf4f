import type { Icon } from 'phosphor-react-native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, RADIUS, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export const ICON_BY_TONE = {
  accent: InfoIcon,
  success: CheckCircleIcon,
  caution: WarningIcon,
  danger: WarningCircleIcon,
};

export interface NoticeProps {
  message: string;
  tone?: keyof typeof ICON_BY_TONE;
  icon?: Icon;
  action?: { label: string; onPress(): void };
}

/** A short message within a screen or a sheet. */
export function Notice({
  message,
  tone = 'accent',
  icon: NoticeIcon = ICON_BY_TONE[tone],
  action,
}: NoticeProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const content = (
    <View
      accessible={!action}
      role={action ? undefined : 'alert'}
      style={[styles.notice, { backgroundColor: colors.card, borderColor: applyOpacity(colors[tone], 0.35) }]}
    >
      {!isLargeText && <NoticeIcon size={18} weight="fill" color={colors[tone]} />}
      <View style={styles.text}>
        <AppText variant="caption">{message}</AppText>
        {action && (
          <AppText variant="strongCaption" color="accent">
            {action.label}
          </AppText>
        )}
      </View>
    </View>
  );
  return action ? <Touchable onPress={() => action.onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    borderWidth: 1,
    borderRadius: RADIUS.inset,
  },
  text: { flex: 1, gap: 2 },
});

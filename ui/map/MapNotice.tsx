import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { FloatingPanel } from '@/ui/common/FloatingPanel';
import { ICON_BY_TONE, type NoticeProps } from '@/ui/common/Notice';
import { Touchable } from '@/ui/common/Touchable';

/** A short message that floats over a map. */
export function MapNotice({
  message,
  tone = 'accent',
  icon: NoticeIcon = ICON_BY_TONE[tone],
  action,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const pill = (
    <FloatingPanel aria-live="polite" style={styles.pill}>
      <NoticeIcon size={16} weight="fill" color={colors[tone]} />
      <AppText variant="strongCaption" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <AppText variant="strongCaption" color="accent" style={styles.action}>
          {action.label}
        </AppText>
      )}
    </FloatingPanel>
  );
  return action ? (
    <Touchable onPress={() => action.onPress()} style={styles.target}>
      {pill}
    </Touchable>
  ) : (
    pill
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 9,
    paddingRight: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.inset,
  },
  message: { flexShrink: 1 },
  action: { flexShrink: 0 },
  // The negative margin keeps the spacing of a pill that has no action.
  target: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: 6,
    marginVertical: -6,
    justifyContent: 'center',
  },
});

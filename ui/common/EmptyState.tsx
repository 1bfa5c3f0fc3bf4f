import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: Icon;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonProps;
}

/** Takes the position of content that is empty, failed or not permitted. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={64} />
      <View style={styles.texts}>
        <AppText role="heading" variant="value" style={styles.text}>
          {title}
        </AppText>
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: GUTTER, paddingHorizontal: GUTTER, paddingVertical: 36 },
  texts: { gap: 6, maxWidth: 320, width: '100%' },
  text: { textAlign: 'center' },
});

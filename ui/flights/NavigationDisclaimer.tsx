import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/ui/common/AppText';

export function NavigationDisclaimer(): ReactNode {
  return (
    <AppText variant="caption" color="secondaryText" style={styles.text}>
      Not for navigation or flight planning.
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
});

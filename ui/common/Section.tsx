import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

export function Section({
  title,
  footnote,
  children,
}: PropsWithChildren<{ title?: string; footnote?: string }>): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="sectionLabel" color="secondaryText" style={styles.text}>
          {title}
        </AppText>
      )}
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 6 },
  text: { paddingHorizontal: 6 },
});

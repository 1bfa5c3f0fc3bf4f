import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseOfficialText } from '@/core/warnings/officialText';
import { AppText } from '@/ui/common/AppText';

/** A bulletin's description or instruction, as paragraphs under their labels. */
export function OfficialText({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.paragraphs}>
      {parseOfficialText(text).map((paragraph, index) => (
        <View key={index} style={styles.paragraph}>
          {paragraph.label !== undefined && (
            <AppText role="heading" variant="sectionLabel" color="secondaryText">
              {paragraph.label}
            </AppText>
          )}
          {paragraph.text !== '' && <AppText selectable>{paragraph.text}</AppText>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: 12 },
  paragraph: { gap: 2 },
});

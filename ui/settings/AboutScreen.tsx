import { router } from 'expo-router';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import type { ReactNode } from 'react';
import { Image, Linking, StyleSheet, View } from 'react-native';

import iconImage from '@/assets/brand/icon.png';
import { useServices } from '@/state/services';
import { useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { Card, ListCard } from '@/ui/common/Card';
import { ListRow } from '@/ui/common/ListRow';
import { Screen } from '@/ui/common/Screen';
import { ScreenHeader } from '@/ui/common/ScreenHeader';
import { Section } from '@/ui/common/Section';

import { ATTRIBUTIONS, DATA_SOURCES, STORED_DATA } from './aboutContent';

export function AboutScreen(): ReactNode {
  const { version } = useServices().config;
  const { colors } = useTheme();
  const linkIcon = <ArrowSquareOutIcon size={18} color={colors.secondaryText} />;

  return (
    <Screen>
      <ScreenHeader title="About" />
      <Card style={styles.identity}>
        <Image aria-hidden source={iconImage} style={styles.icon} />
        <View style={styles.name}>
          <AppText variant="value">Rainsweep</AppText>
          <AppText variant="caption" color="secondaryText">
            Version {version}
          </AppText>
        </View>
      </Card>
      <Section title="What we store" footnote="“Delete my data” in Settings removes all of it.">
        <ListCard>
          {STORED_DATA.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </ListCard>
      </Section>
      <Section title="Data sources">
        <ListCard>
          {DATA_SOURCES.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </ListCard>
      </Section>
      <Section title="Attributions">
        <ListCard>
          {ATTRIBUTIONS.map(({ url, ...row }) => (
            <ListRow key={url} {...row} role="link" trailing={linkIcon} onPress={() => void Linking.openURL(url)} />
          ))}
          <ListRow
            title="Licenses"
            subtitle="Figtree and Noto Sans fonts: SIL Open Font License 1.1."
            onPress={() => router.push('/licenses')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  icon: { width: 56, height: 56, borderRadius: 14 },
  name: { flex: 1 },
});

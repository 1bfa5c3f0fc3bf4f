import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StormSummary } from '@/core/api/generated';
import { getStormIntensity } from '@/core/storms/intensity';
import { describeStorm, formatStormWind } from '@/core/storms/stormText';
import { formatAge, formatTimestamp } from '@/core/time';
import { useLocale } from '@/state/locale';
import { useNow } from '@/state/useNow';
import { GUTTER, RADIUS } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { GradientView } from '@/ui/common/GradientView';

import { CategoryScale } from './CategoryScale';

export function StormHero({ storm }: { storm: StormSummary }): ReactNode {
  const locale = useLocale();
  const now = useNow();
  return (
    <GradientView accessible gradient="navy" style={styles.hero}>
      <View>
        <AppText variant="sectionLabel" color="inverseAccent">
          {describeStorm(storm)}
        </AppText>
        <View style={styles.wind}>
          <AppText variant="reading" color="inverseText">
            {formatStormWind(storm.windKt, locale)}
          </AppText>
          <AppText color="inverseSecondaryText">sustained wind</AppText>
        </View>
      </View>
      {getStormIntensity(storm).isTropical && <CategoryScale currentCategory={storm.category} />}
      <AppText variant="caption" color="inverseSecondaryText">
        Advisory as of {formatTimestamp(storm.updatedAt, now, locale.uses24HourClock)} ·{' '}
        {formatAge(storm.updatedAt, now)}
      </AppText>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 10, padding: GUTTER, borderRadius: RADIUS.card },
  wind: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
});

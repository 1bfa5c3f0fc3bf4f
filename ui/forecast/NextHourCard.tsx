import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { DropHalfBottomIcon } from 'phosphor-react-native/src/icons/DropHalfBottom';
import { SnowflakeIcon } from 'phosphor-react-native/src/icons/Snowflake';
import { UmbrellaIcon } from 'phosphor-react-native/src/icons/Umbrella';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KnownNextHour, NextHour } from '@/core/forecast/nextHour';
import { formatPrecipitation } from '@/core/units';
import { useLocale } from '@/state/locale';
import { COLORS, GUTTER, RADIUS, SHADOWS } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { GradientView } from '@/ui/common/GradientView';
import { Skeleton } from '@/ui/common/Skeleton';

import { MinuteChart } from './MinuteChart';
import { UnavailableNextHourCard } from './UnavailableNextHourCard';

// The card is navy in both schemes.
const { success: DRY_COLOR, caution: STALE_COLOR, hairline: BORDER_COLOR } = COLORS.dark;
const RAIN_COLOR = '#55C8F2';
const SNOW_COLOR = '#E6E2FF';

const ICON_BY_STATUS = {
  dry: CheckCircleIcon,
  possible: DropHalfBottomIcon,
  starting: DropIcon,
  raining: UmbrellaIcon,
};

function NextHourContent({ nextHour }: { nextHour: KnownNextHour }): ReactNode {
  const locale = useLocale();
  const { status, headline, detail, isSnow, peakMmPerHr, minutes, staleNote } = nextHour;
  const barColor = isSnow ? SNOW_COLOR : RAIN_COLOR;
  const statusColor = status === 'dry' ? DRY_COLOR : barColor;
  const StatusIcon = isSnow && status !== 'dry' ? SnowflakeIcon : ICON_BY_STATUS[status];
  // A snow rate is melted water, which would be misread as depth.
  const peakText = peakMmPerHr === null || isSnow ? '' : `, up to ${formatPrecipitation(peakMmPerHr, locale)}/h`;

  return (
    <>
      <View style={styles.topRow}>
        <View style={styles.label}>
          <StatusIcon size={16} weight="fill" color={statusColor} />
          <AppText role="heading" variant="sectionLabel" style={{ color: statusColor }}>
            Next hour
          </AppText>
        </View>
        {staleNote !== undefined && (
          <View style={styles.label}>
            <ClockIcon size={14} weight="fill" color={STALE_COLOR} />
            <AppText variant="strongCaption" style={styles.staleNote}>
              {staleNote}
            </AppText>
          </View>
        )}
      </View>
      <View accessible style={styles.texts}>
        <AppText variant="headline" color="inverseText">
          {headline}
        </AppText>
        <AppText color="inverseSecondaryText">{detail + peakText}</AppText>
      </View>
      <MinuteChart minutes={minutes} color={barColor} />
    </>
  );
}

export function NextHourCard({ nextHour, onRetry }: { nextHour: NextHour; onRetry?: () => void }): ReactNode {
  if (nextHour.status === 'unavailable') return <UnavailableNextHourCard nextHour={nextHour} onRetry={onRetry} />;
  return (
    <GradientView gradient="navy" style={styles.card}>
      {nextHour.status === 'loading' ? (
        <View accessible role="progressbar" aria-label="Loading the next hour" style={styles.skeleton}>
          <Skeleton width={100} height={14} />
          <Skeleton width="70%" height={24} />
          <Skeleton width="55%" height={16} />
          <Skeleton height={90} />
        </View>
      ) : (
        <NextHourContent nextHour={nextHour} />
      )}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    padding: GUTTER,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: BORDER_COLOR,
    boxShadow: SHADOWS.card,
  },
  topRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8, rowGap: 4 },
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  staleNote: { flexShrink: 1, color: STALE_COLOR },
  texts: { marginBottom: 6 },
  skeleton: { gap: 8 },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AlertEvent } from '@/core/api/generated';
import { formatClockTime } from '@/core/time';
import { openAlert } from '@/state/alerts/openAlert';
import { useLocale } from '@/state/locale';
import { createStyleHook, RADIUS, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { IconTile } from '@/ui/common/IconTile';
import { Skeleton } from '@/ui/common/Skeleton';
import { Touchable } from '@/ui/common/Touchable';

import { ICON_PROPS_BY_KIND } from './alertKinds';

export function AlertRow({ alert }: { alert: AlertEvent }): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { icon, iconColor } = ICON_PROPS_BY_KIND[alert.kind];
  const time = formatClockTime(alert.sentAt, useLocale().uses24HourClock);
  return (
    <Touchable
      aria-label={`${alert.title}, ${time}${alert.read ? '' : ', unread'}. ${alert.body}`}
      onPress={() => openAlert(alert.id)}
      style={styles.row}
    >
      {!isLargeText && <IconTile icon={icon} color={iconColor} isFilled={!alert.read} />}
      <View style={styles.texts}>
        <View style={!isLargeText && styles.titleLine}>
          <AppText variant="row" style={!isLargeText && styles.title}>
            {alert.title}
          </AppText>
          <View style={styles.time}>
            <AppText variant="caption" color="secondaryText">
              {time}
            </AppText>
            {!alert.read && <View style={styles.unreadDot} />}
          </View>
        </View>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {alert.body}
        </AppText>
      </View>
    </Touchable>
  );
}

export function AlertRowSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Skeleton width={38} height={38} />
      <View style={[styles.texts, styles.skeletonTexts]}>
        <Skeleton width="65%" height={16} />
        <Skeleton width="85%" height={12} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
  skeletonTexts: { gap: 8 },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  title: { flex: 1 },
  time: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: 2 },
  unreadDot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.control },
}));

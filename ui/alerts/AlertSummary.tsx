import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listAlertTimes } from '@/core/alerts/alertText';
import type { AlertContent } from '@/core/alerts/receivedAlerts';
import { formatAge, formatTimestamp } from '@/core/time';
import { useLocale } from '@/state/locale';
import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useShowOnMap } from '@/state/mainMap';
import { useAlertPlace } from '@/state/places/usePlaces';
import { useNow } from '@/state/useNow';
import { AppText } from '@/ui/common/AppText';
import { Button } from '@/ui/common/Button';
import { Card } from '@/ui/common/Card';
import { IconTile } from '@/ui/common/IconTile';
import { StatGrid } from '@/ui/common/StatGrid';

import { ICON_PROPS_BY_KIND, MAP_VIEW_BY_KIND } from './alertKinds';

function ShowOnMapButton({ alert: { kind, lat, lon } }: { alert: AlertContent }): ReactNode {
  const showOnMap = useShowOnMap();
  const { fix } = useDeviceLocation();
  const alertLocation = useAlertPlace() ?? fix;
  const position = typeof lat === 'number' && typeof lon === 'number' ? { lat, lon } : null;
  // The server keeps no location history, so a rain alert has no position of its own.
  const center = kind === 'rain' ? alertLocation : position;
  const view = MAP_VIEW_BY_KIND[kind];
  if (!center || !view) return null;
  return (
    <Button
      label="Show on map"
      icon={MapTrifoldIcon}
      onPress={() => showOnMap({ center, zoom: view.zoom }, view.layerId)}
    />
  );
}

export function AlertSummary({ alert }: { alert: AlertContent }): ReactNode {
  const now = useNow();
  const { uses24HourClock } = useLocale();
  const { icon, iconColor } = ICON_PROPS_BY_KIND[alert.kind];
  const times = listAlertTimes(alert, now, uses24HourClock);
  return (
    <Card style={styles.card}>
      <View style={styles.sentLine}>
        <IconTile icon={icon} color={iconColor} size={44} isFilled />
        <View accessible style={styles.sentTexts}>
          <AppText variant="strongCaption">Sent {formatAge(alert.sentAt, now)}</AppText>
          <AppText variant="caption" color="secondaryText">
            {formatTimestamp(alert.sentAt, now, uses24HourClock)}
          </AppText>
        </View>
      </View>
      <View style={styles.message}>
        <AppText role="heading" variant="headline">
          {alert.title}
        </AppText>
        <AppText selectable>{alert.body}</AppText>
      </View>
      {times.length > 0 && <StatGrid stats={times} />}
      <ShowOnMapButton alert={alert} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  sentLine: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  sentTexts: { flex: 1 },
  message: { gap: 4 },
});

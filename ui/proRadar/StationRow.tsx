import { selectionAsync } from 'expo-haptics';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';

import type { RadarSite } from '@/core/stations/selection';
import { formatSiteName, type StationMatch } from '@/core/stations/stationSearch';
import { formatDistance } from '@/core/units';
import { useLocale } from '@/state/locale';
import { useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { ListRow } from '@/ui/common/ListRow';

interface StationRowProps {
  match: StationMatch;
  isSelected: boolean;
  onSelect(site: RadarSite): void;
}

export function StationRow({ match: { station, distanceKm }, isSelected, onSelect }: StationRowProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const locale = useLocale();
  const isOffline = station.status === 'offline';
  const name = formatSiteName(station);
  const distanceText = distanceKm === null ? null : formatDistance(distanceKm, locale);

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, station.id, distanceText, isOffline && 'offline'].filter(Boolean).join(', ')}
      title={name}
      titleColor={isSelected ? 'accent' : 'text'}
      subtitle={
        <>
          {[station.id, isLargeText && distanceText].filter(Boolean).join(' · ')}
          {isOffline && (
            <AppText variant="strongCaption" color="caution">
              {' · Offline'}
            </AppText>
          )}
        </>
      }
      icon={isSelected ? CheckCircleIcon : BroadcastIcon}
      isIconFilled={isSelected}
      iconColor={isOffline ? colors.secondaryText : undefined}
      trailing={isLargeText ? null : <AppText color="secondaryText">{distanceText}</AppText>}
      onPress={() => {
        void selectionAsync();
        onSelect(station);
      }}
    />
  );
}

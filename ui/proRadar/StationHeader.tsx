import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RadarSite } from '@/core/stations/selection';
import { formatSiteName } from '@/core/stations/stationSearch';
import { GUTTER, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { FloatingPanel } from '@/ui/common/FloatingPanel';
import { IconButton } from '@/ui/common/IconButton';
import { Touchable } from '@/ui/common/Touchable';
import { navigateBack } from '@/ui/navigation/navigateBack';

import { openStationPicker } from './openStationPicker';

export const StationHeader = memo(function StationHeader({ site }: { site: RadarSite }): ReactNode {
  const { colors } = useTheme();
  return (
    <FloatingPanel style={styles.panel}>
      <IconButton label="Back" icon={CaretLeftIcon} onPress={navigateBack} />
      <Touchable
        aria-label={`Change station, ${formatSiteName(site)}, ${site.id}`}
        onPress={openStationPicker}
        style={styles.station}
      >
        <AppText variant="value">{site.id}</AppText>
        <AppText color="secondaryText" numberOfLines={1} style={styles.name}>
          {formatSiteName(site)}
        </AppText>
        <CaretDownIcon size={16} weight="bold" color={colors.secondaryText} />
      </Touchable>
    </FloatingPanel>
  );
});

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', padding: 3, paddingRight: GUTTER },
  station: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
});

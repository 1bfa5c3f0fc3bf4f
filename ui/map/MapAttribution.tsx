import type { ReactNode } from 'react';
import { Linking, Pressable, View } from 'react-native';

import { createStyleHook, RADIUS } from '@/theme';
import { AppText } from '@/ui/common/AppText';

const MAP_CREDIT = { label: '© OpenStreetMap contributors', url: 'https://www.openstreetmap.org/copyright' };
const RADAR_CREDIT = { label: 'RainViewer', url: 'https://www.rainviewer.com' };
const HIT_SLOP = { top: 15, bottom: 15 };

export function MapAttribution({ hasRadarMosaic = false }: { hasRadarMosaic?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.backing}>
      {(hasRadarMosaic ? [MAP_CREDIT, RADAR_CREDIT] : [MAP_CREDIT]).map(({ label, url }) => (
        <Pressable key={url} role="link" hitSlop={HIT_SLOP} onPress={() => void Linking.openURL(url)}>
          <AppText variant="axisLabel" color="secondaryText" style={styles.credit}>
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  backing: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.panel,
  },
  credit: { fontSize: 10, lineHeight: 14 },
}));

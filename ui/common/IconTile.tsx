import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, useTheme } from '@/theme';

interface IconTileProps {
  icon: Icon;
  /** #RRGGBB, visible in both schemes. The default is the control colour. */
  color?: string;
  size?: number;
  isFilled?: boolean;
}

export function IconTile({ icon: TileIcon, color, size = 38, isFilled }: IconTileProps): ReactNode {
  const { colors, scheme } = useTheme();
  const iconColor = color ?? colors.control;
  const backgroundColor = applyOpacity(iconColor, scheme === 'dark' ? 0.2 : 0.13);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 3.2, backgroundColor }]}>
      <TileIcon size={size * 0.56} weight={isFilled ? 'fill' : 'regular'} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

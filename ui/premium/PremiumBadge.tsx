import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, RADIUS, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';

/** Marks an item that is locked for a free user. */
export function PremiumBadge(): ReactNode {
  const { colors, isLargeText } = useTheme();
  return (
    <View aria-label="Requires Premium" style={useStyles().badge}>
      <LockSimpleIcon size={isLargeText ? 22 : 14} weight="fill" color={colors.accent} />
      {!isLargeText && (
        <AppText variant="strongCaption" color="accent">
          Premium
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.selection,
  },
}));

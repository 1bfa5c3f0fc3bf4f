import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, GRADIENTS, RADIUS, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { Touchable } from '@/ui/common/Touchable';

const MAX_BADGE_COUNT = 99;

interface TabButtonProps {
  label: string;
  icon: Icon;
  isSelected: boolean;
  unreadCount: number;
  onPress(): void;
}

export function TabButton({ label, icon: TabIcon, isSelected, unreadCount, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <TabIcon size={23} weight={isSelected ? 'fill' : 'regular'} color={colors[color]} />
      <AppText variant="axisLabel" color={color}>
        {label}
      </AppText>
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="axisLabel" color="inverseText">
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1, borderRadius: RADIUS.pill },
  selectedTab: { backgroundColor: colors.selection },
  badge: {
    position: 'absolute',
    top: 2,
    left: '53%',
    minWidth: 17,
    paddingHorizontal: 4,
    paddingVertical: 1.5,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: GRADIENTS.danger[0],
  },
}));

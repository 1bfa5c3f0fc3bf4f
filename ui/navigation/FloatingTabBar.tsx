import { selectionAsync } from 'expo-haptics';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useUnreadAlertCount } from '@/state/alerts/useUnreadAlertCount';
import { GUTTER } from '@/theme';
import { FloatingPanel } from '@/ui/common/FloatingPanel';

import { TAB_BAR_HEIGHT, useTabBarBottom } from './tabBarLayout';
import { TabButton } from './TabButton';

export const TABS = [
  { routeName: 'index', label: 'Map', icon: MapTrifoldIcon },
  { routeName: 'forecast', label: 'Forecast', icon: CloudSunIcon },
  { routeName: 'alerts', label: 'Alerts', icon: BellIcon },
  { routeName: 'settings', label: 'Settings', icon: GearSixIcon },
];

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const bottom = useTabBarBottom();
  const unreadAlertCount = useUnreadAlertCount();

  const selectTab = (routeName: string): void => {
    void selectionAsync();
    navigation.navigate(routeName);
  };

  return (
    <FloatingPanel role="tablist" style={[styles.bar, { bottom }]}>
      {TABS.map(({ routeName, label, icon }) => (
        <TabButton
          key={routeName}
          label={label}
          icon={icon}
          isSelected={state.routes[state.index]?.name === routeName}
          unreadCount={routeName === 'alerts' ? unreadAlertCount : 0}
          onPress={() => selectTab(routeName)}
        />
      ))}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    height: TAB_BAR_HEIGHT,
    borderRadius: TAB_BAR_HEIGHT / 2,
    padding: 4,
    flexDirection: 'row',
  },
});

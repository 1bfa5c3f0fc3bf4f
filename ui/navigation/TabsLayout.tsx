import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { FloatingTabBar, TABS } from './FloatingTabBar';
import { IsInsideTabsContext } from './tabBarLayout';

export function TabsLayout(): ReactNode {
  return (
    <IsInsideTabsContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </IsInsideTabsContext>
  );
}

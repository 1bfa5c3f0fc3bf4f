import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 62;
const MIN_BOTTOM_MARGIN = 10;

export const IsInsideTabsContext = createContext(false);

export function useIsInsideTabs(): boolean {
  return use(IsInsideTabsContext);
}

export function useTabBarBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
}

/** The height at the bottom of the screen that the tab bar or the home indicator covers. */
export function useBottomClearance(): number {
  const tabBarBottom = useTabBarBottom();
  return useIsInsideTabs() ? tabBarBottom + TAB_BAR_HEIGHT : tabBarBottom;
}

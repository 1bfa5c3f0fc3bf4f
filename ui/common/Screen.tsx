import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, GUTTER, useTheme } from '@/theme';
import { useBottomClearance } from '@/ui/navigation/tabBarLayout';

type RefreshHandler = () => Promise<unknown>;

/** The background of a screen, clear of the status bar and the keyboard. Use it directly around a FlatList. */
export function ScreenFrame({ children }: PropsWithChildren): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[useStyles().frame, { paddingTop: top }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Gutters, clearance for the tab bar, and pull to refresh, for a screen's ScrollView or list. */
export function useScreenScrollProps(onRefresh?: RefreshHandler): ScrollViewProps {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const startRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  };

  return {
    contentContainerStyle: [useStyles().content, { paddingBottom: useBottomClearance() + GUTTER }],
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl refreshing={isRefreshing} onRefresh={startRefresh} tintColor={colors.secondaryText} />
    ),
  };
}

export function Screen({ onRefresh, children }: PropsWithChildren<{ onRefresh?: RefreshHandler }>): ReactNode {
  return (
    <ScreenFrame>
      <ScrollView {...useScreenScrollProps(onRefresh)}>{children}</ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: 12, paddingTop: 12, paddingHorizontal: GUTTER },
}));

import { focusManager, onlineManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** False while the screen is covered, on another tab or in the background. Timers and polling must stop then. */
export function useIsScreenActive(): boolean {
  const isAppActive = useIsAppActive();
  return useIsFocused() && isAppActive;
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { BasemapUrls } from '@/core/basemap';
import { HAS_COMPLETED_ONBOARDING } from '@/core/preferences';
import { BasemapContext } from '@/state/basemap';
import { useServices } from '@/state/services';
import { ThemeProvider } from '@/state/ThemeProvider';
import { ToastProvider } from '@/state/toast';
import { useStoredValue } from '@/state/useStoredValue';
import { FONT_ASSETS, useTheme } from '@/theme';
import { Toast } from '@/ui/common/Toast';
import { OnboardingScreen } from '@/ui/onboarding/OnboardingScreen';

import { AreAssetsLoadedContext, AssetGate } from './AssetGate';
import { MainStack } from './MainStack';

function RootContent(): ReactNode {
  const { scheme } = useTheme();
  const [hasCompletedOnboarding] = useStoredValue(HAS_COMPLETED_ONBOARDING);
  return (
    <GestureHandlerRootView>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {hasCompletedOnboarding ? (
        <MainStack />
      ) : (
        <AssetGate>
          <OnboardingScreen />
        </AssetGate>
      )}
      <Toast />
    </GestureHandlerRootView>
  );
}

/** Loads the stored state, the fonts and the base map's files in parallel. */
export function RootLayout(): ReactNode {
  const { store, loadBasemap } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [basemap, setBasemap] = useState<BasemapUrls | null>(null);
  const [isHydrated, setIsHydrated] = useState(false);
  const [loadError, setLoadError] = useState<unknown>();

  useEffect(() => {
    store.hydrate().then(() => setIsHydrated(true), setLoadError);
    loadBasemap().then(setBasemap, setLoadError);
  }, [store, loadBasemap]);

  const startupError = loadError ?? fontError;
  if (startupError) throw startupError;
  if (!isHydrated) return null;
  return (
    <BasemapContext value={basemap}>
      <AreAssetsLoadedContext value={areFontsLoaded && basemap !== null}>
        <ToastProvider>
          <ThemeProvider>
            <RootContent />
          </ThemeProvider>
        </ToastProvider>
      </AreAssetsLoadedContext>
    </BasemapContext>
  );
}

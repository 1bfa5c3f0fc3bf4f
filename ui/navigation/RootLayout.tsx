import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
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

import { MainStack } from './MainStack';

function RootContent(): ReactNode {
  const { scheme } = useTheme();
  const [hasCompletedOnboarding] = useStoredValue(HAS_COMPLETED_ONBOARDING);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <GestureHandlerRootView>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {hasCompletedOnboarding ? <MainStack /> : <OnboardingScreen />}
      <Toast />
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen up until the fonts, the stored state and the base map's files are ready. */
export function RootLayout(): ReactNode {
  const { store, loadBasemap } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [startup, setStartup] = useState<{ basemap?: BasemapUrls; error?: unknown }>({});

  useEffect(() => {
    Promise.all([loadBasemap(), store.hydrate()]).then(
      ([basemap]) => setStartup({ basemap }),
      (error: unknown) => setStartup({ error }),
    );
  }, [store, loadBasemap]);

  const startupError = startup.error ?? fontError;
  if (startupError) throw startupError;
  if (!startup.basemap || !areFontsLoaded) return null;
  return (
    <BasemapContext value={startup.basemap}>
      <ToastProvider>
        <ThemeProvider>
          <RootContent />
        </ThemeProvider>
      </ToastProvider>
    </BasemapContext>
  );
}

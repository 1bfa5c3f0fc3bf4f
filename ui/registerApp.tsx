import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import type { Services } from '@/state/services';

import { AppRoot } from './AppRoot';

export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <AppRoot services={services} />);
}

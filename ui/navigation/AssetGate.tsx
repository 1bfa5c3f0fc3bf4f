import * as SplashScreen from 'expo-splash-screen';
import { createContext, use, useEffect, type PropsWithChildren, type ReactNode } from 'react';

export const AreAssetsLoadedContext = createContext(false);

/** Replaces the splash screen with `children` once the fonts and the base map's files are ready. */
export function AssetGate({ children }: PropsWithChildren): ReactNode {
  const areAssetsLoaded = use(AreAssetsLoadedContext);
  useEffect(() => {
    if (areAssetsLoaded) SplashScreen.hide();
  }, [areAssetsLoaded]);
  return areAssetsLoaded ? children : null;
}

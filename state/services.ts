import { createContext } from 'react';

import type { AlertServices } from '@/core/alerts/services';
import type { CoreServices } from '@/core/services';

import type { MapComponents } from './mapComponents';
import type { PremiumServices } from './premium/services';
import { useRequiredContext } from './useRequiredContext';

/** Everything that an entry point passes to the app. */
export interface Services extends CoreServices, AlertServices, PremiumServices {
  map: MapComponents;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}

export function useMapComponents(): MapComponents {
  return useServices().map;
}

import { createContext } from 'react';

import type { BasemapUrls } from '@/core/basemap';

import { useRequiredContext } from './useRequiredContext';

export const BasemapContext = createContext<BasemapUrls | null>(null);

export function useBasemap(): BasemapUrls {
  return useRequiredContext(BasemapContext);
}

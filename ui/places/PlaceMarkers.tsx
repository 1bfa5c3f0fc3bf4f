import type { ReactNode } from 'react';

export function PlaceMarkers(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export function ProRadarRow(): ReactNode {
  return null;
}

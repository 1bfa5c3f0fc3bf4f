import type { ReactNode } from 'react';

export function ProRadarButton(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export function WarningBanner(): ReactNode {
  return null;
}

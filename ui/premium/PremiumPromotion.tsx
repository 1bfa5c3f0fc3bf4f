import type { ReactNode } from 'react';

export function PremiumPromotion(): ReactNode {
  return null;
}

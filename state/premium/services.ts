import type { ComponentType } from 'react';

import type { Billing } from '@/core/premium/billing';

export interface PremiumServices {
  billing: Billing;
  AdSlot: ComponentType;
}

import type { CoreServices } from '@/core/services';
import type { PremiumServices } from '@/state/premium/services';

export function createFakePremiumServices(core: CoreServices): PremiumServices {
  return { billing: { isPremium: async () => false }, AdSlot: () => null };
}

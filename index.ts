import { createNativeServices } from '@/platform/createNativeServices';
import { PremiumPromotion } from '@/ui/premium/PremiumPromotion';
import { registerApp } from '@/ui/registerApp';

registerApp({ ...createNativeServices(), AdSlot: PremiumPromotion });

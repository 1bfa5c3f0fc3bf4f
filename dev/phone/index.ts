import Constants from 'expo-constants';

import { DEV_API_PORT, readDevConfig } from '@/dev/config';
import { createFakePremiumServices } from '@/dev/fakes/premium';
import { createNativeServices } from '@/platform/createNativeServices';
import { registerApp } from '@/ui/registerApp';

// The development server runs on the computer that serves this bundle.
const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const services = createNativeServices(readDevConfig(`http://${hostname}:${DEV_API_PORT}`));

registerApp({ ...services, ...createFakePremiumServices() });

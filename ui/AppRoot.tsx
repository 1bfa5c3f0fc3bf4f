import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext, type Services } from '@/state/services';

const routes = require.context('../app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}

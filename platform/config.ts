import Constants from 'expo-constants';

import { appConfigSchema, type AppConfig } from '@/core/config';

export function readAppConfig(overrides: Partial<AppConfig> = {}): AppConfig {
  return appConfigSchema.parse({
    version: Constants.expoConfig?.version,
    ...Constants.expoConfig?.extra,
    ...overrides,
  });
}

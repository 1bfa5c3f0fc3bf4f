import type { AppConfig } from '@/core/config';
import { readAppConfig } from '@/platform/config';

export const DEV_API_PORT = 8000;

/** Points the app at the development server, which is also the radar provider unless `npm run dev:live` is used. */
export function readDevConfig(apiUrl: string): AppConfig {
  if (process.env.EXPO_PUBLIC_LIVE_UPSTREAMS) return readAppConfig({ apiUrl });
  return readAppConfig({ apiUrl, radarIndexUrl: `${apiUrl}/upstream/radar/public/weather-maps.json` });
}

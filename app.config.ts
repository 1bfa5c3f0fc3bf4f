import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the deployment's addresses, read from the environment at build time, to app.json. */
export default function buildAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
    extra: {
      ...config.extra,
      apiUrl: process.env.API_URL ?? 'http://localhost:8000',
      radarIndexUrl: process.env.RADAR_INDEX_URL ?? config.extra?.radarIndexUrl,
      radarTileSize: Number(process.env.RADAR_TILE_SIZE ?? config.extra?.radarTileSize),
    },
  };
}

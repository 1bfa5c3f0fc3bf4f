import { z } from 'zod';

export const appConfigSchema = z.object({
  version: z.string(),
  apiUrl: z.url().transform((url) => url.replace(/\/$/, '')),
  radarIndexUrl: z.url(),
  radarTileSize: z.literal([256, 512]),
});

export type AppConfig = z.infer<typeof appConfigSchema>;

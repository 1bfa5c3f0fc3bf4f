import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { computeClockOffsetMs } from '@/core/clockOffset';
import type { AppConfig } from '@/core/config';
import { validatePng } from '@/core/png';
import { DAY_MS, SECOND_MS } from '@/core/time';

export interface RadarFrame {
  time: number;
  tileUrlTemplate: string;
}

export interface RadarIndex {
  /** Oldest first, and never empty. */
  frames: RadarFrame[];
  /** Opaque where no radar reaches. Its `time` is the current day, so it is downloaded once a day. */
  coverageMask: RadarFrame;
  /** The provider's clock minus the phone's, in whole minutes. */
  clockOffsetMs: number;
}

export interface RadarProvider {
  fetchIndex(signal?: AbortSignal): Promise<RadarIndex>;
  fetchTile(url: string): Promise<Uint8Array<ArrayBuffer>>;
}

const indexSchema = z.object({
  host: z.url(),
  radar: z.object({ past: z.array(z.object({ time: z.int().positive(), path: z.string().startsWith('/') })).min(1) }),
});

export function createRainViewerProvider(
  http: AxiosInstance,
  { radarIndexUrl, radarTileSize }: Pick<AppConfig, 'radarIndexUrl' | 'radarTileSize'>,
): RadarProvider {
  return {
    async fetchIndex(signal) {
      const { data, headers } = await http.get<unknown>(radarIndexUrl, { signal });
      const { host, radar } = indexSchema.parse(data);
      const tilePath = `${radarTileSize}/{z}/{x}/{y}`;
      return {
        frames: radar.past
          .map(({ time, path }) => ({
            time: time * SECOND_MS,
            tileUrlTemplate: `${host}${path}/${tilePath}/2/1_1.png`,
          }))
          .sort((first, second) => first.time - second.time),
        coverageMask: {
          time: Math.floor(Date.now() / DAY_MS) * DAY_MS,
          tileUrlTemplate: `${host}/v2/coverage/0/${tilePath}/0/0_0.png`,
        },
        clockOffsetMs: computeClockOffsetMs(headers),
      };
    },

    async fetchTile(url) {
      return validatePng((await http.get<ArrayBuffer>(url, { responseType: 'arraybuffer' })).data);
    },
  };
}

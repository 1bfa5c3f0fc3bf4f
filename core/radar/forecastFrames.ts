import { getFutureRadar, type FutureRadar } from '@/core/api/generated';
import { computeBounds, type Bounds, type Coordinates } from '@/core/geo/coordinates';
import { validatePng } from '@/core/png';
import type { CoreServices } from '@/core/services';
import type { DataSource } from '@/core/sources/dataSource';
import { pruneDirectory } from '@/core/storage/fileCache';
import { MINUTE_MS } from '@/core/time';

const DIRECTORY = 'radar-forecast';
// The set on screen, the one that replaces it, and one more location.
const MAX_FILE_COUNT = 36;

export const FUTURE_RADAR_SOURCE: DataSource<FutureRadar, Coordinates> = {
  id: 'future-radar',
  refreshIntervalMs: MINUTE_MS,
  sendRequest: (options, query) => getFutureRadar({ ...options, query }),
};

export interface ForecastFrame {
  id: string;
  time: number;
  imageUri: string;
  bounds: Bounds;
}

/** MapLibre would draw a failed download as a dry hour, so it is given only complete files. */
export async function downloadForecastFrames(
  { anonymousClient, config, files }: Pick<CoreServices, 'anonymousClient' | 'config' | 'files'>,
  futureRadar: FutureRadar,
  signal: AbortSignal,
): Promise<ForecastFrame[]> {
  const frames = await Promise.all(
    futureRadar.frames.map(async ({ time, path, coordinates }) => {
      const id = path.replace(/\W/g, '-');
      const filePath = `${DIRECTORY}/${id}.png`;
      const { data } = await anonymousClient.instance.get<ArrayBuffer>(config.apiUrl + path, {
        responseType: 'arraybuffer',
        signal,
      });
      await files.writeFile(filePath, validatePng(data));
      return { id, time: Date.parse(time), imageUri: files.getUri(filePath), bounds: computeBounds(coordinates) };
    }),
  );
  await pruneDirectory(files, DIRECTORY, MAX_FILE_COUNT);
  return frames;
}

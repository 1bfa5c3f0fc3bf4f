import type { AxiosInstance } from 'axios';

import type { AppConfig } from '@/core/config';
import type { FileCache } from '@/core/storage/fileCache';

import { createRainViewerProvider, type RadarProvider } from './provider';
import { TileCache } from './tileCache';
import { TileDownloader } from './tileDownloader';

export interface RadarServices {
  provider: RadarProvider;
  downloader: TileDownloader;
  frameCache: TileCache;
  coverageCache: TileCache;
}

export function createRadarServices(http: AxiosInstance, config: AppConfig, files: FileCache): RadarServices {
  const provider = createRainViewerProvider(http, config);
  return {
    provider,
    downloader: new TileDownloader(provider),
    frameCache: new TileCache(files, 'radar-frames'),
    coverageCache: new TileCache(files, 'radar-coverage'),
  };
}

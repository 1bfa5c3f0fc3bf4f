import { rmSync } from 'node:fs';
import path from 'node:path';

import type { FileCache } from '@/core/storage/fileCache';
import { createFakeCoreServices } from '@/dev/fakes/coreServices';
import { createFakeServices } from '@/dev/fakes/services';
import { createMemoryFileCache } from '@/dev/fakes/storage';

import { createTemporaryDirectory, writeNestedFile } from './files';

const BASEMAP_URL = `file://${path.resolve('assets/basemap')}`;

function createDiskFileCache(): FileCache {
  const directory = createTemporaryDirectory();
  const memoryCache = createMemoryFileCache();
  return {
    ...memoryCache,
    getUri: (filePath) => `file://${directory}/${filePath}`,
    writeFile(filePath, content) {
      writeNestedFile(`${directory}/${filePath}`, content);
      return memoryCache.writeFile(filePath, content);
    },
    clear() {
      rmSync(directory, { recursive: true, force: true });
      return memoryCache.clear();
    },
  };
}

/** Fake services whose base map, glyphs and cached tiles are real files, as on a phone. */
export function createFileServices() {
  const loadBasemap = async () => ({
    archiveUrl: `pmtiles://${BASEMAP_URL}/basemap.pmtiles`,
    glyphsUrlTemplate: `${BASEMAP_URL}/glyphs/{fontstack}/{range}.pbf`,
  });
  return createFakeServices(createFakeCoreServices({ files: createDiskFileCache(), loadBasemap }));
}

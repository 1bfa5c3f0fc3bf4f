import { addProtocol } from 'maplibre-gl';

import type { FileCache } from '@/core/storage/fileCache';
import { buildPngBody } from '@/dev/fakes/radarProvider';

import type { SendMapFileRequest } from './mapFiles/client';

const CACHE_NAME = 'weather';
const PROTOCOL = 'cached-file';

/** Stands in for the phone's disk with the browser's Cache API, which also survives a reload. */
export function createBrowserFileCache(sendRequest: SendMapFileRequest): FileCache {
  const cache = caches.open(CACHE_NAME);
  const requireFile = async (path: string): Promise<Response> => {
    const response = await (await cache).match(`/${path}`);
    if (!response) throw new Error(`${path} does not exist`);
    return response;
  };

  // As on the phone, a missing tile draws nothing and raises no error.
  addProtocol(PROTOCOL, async ({ url }) => {
    const path = url.replace(`${PROTOCOL}:/`, window.location.origin);
    return { data: (await sendRequest({ kind: 'readImage', cacheName: CACHE_NAME, path })) ?? buildPngBody() };
  });

  return {
    getUri: (path) => `${PROTOCOL}://${path}`,
    async listFiles(directory) {
      const paths = (await (await cache).keys()).map(({ url }) => new URL(url).pathname);
      return paths.filter((path) => path.startsWith(`/${directory}/`)).map((path) => path.slice(directory.length + 2));
    },
    readText: async (path) => (await requireFile(path)).text(),
    readBytes: async (path) => (await requireFile(path)).bytes(),
    writeFile: async (path, content) => (await cache).put(`/${path}`, new Response(content)),
    deleteFile: async (path) => void (await (await cache).delete(`/${path}`)),
    async clear() {
      const requests = await (await cache).keys();
      await Promise.all(requests.map(async (request) => (await cache).delete(request)));
    },
  };
}

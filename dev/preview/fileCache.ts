import { addProtocol } from 'maplibre-gl';

import type { FileCache } from '@/core/storage/fileCache';
import { buildPngBody } from '@/dev/fakes/radarProvider';

const PROTOCOL = 'cached-file';

/** Stands in for the phone's disk with the browser's Cache API, which also survives a reload. */
export function createBrowserFileCache(): FileCache {
  const openCache = (): Promise<Cache> => caches.open('weather');
  const readFile = async (path: string): Promise<Response | undefined> => (await openCache()).match(`/${path}`);
  const requireFile = async (path: string): Promise<Response> => {
    const response = await readFile(path);
    if (!response) throw new Error(`${path} does not exist`);
    return response;
  };

  // As on the phone, a missing tile draws nothing and raises no error.
  addProtocol(PROTOCOL, async ({ url }) => {
    const response = await readFile(url.slice(`${PROTOCOL}://`.length));
    return { data: (await response?.arrayBuffer()) ?? buildPngBody() };
  });

  return {
    getUri: (path) => `${PROTOCOL}://${path}`,
    async listFiles(directory) {
      const paths = (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname);
      return paths.filter((path) => path.startsWith(`/${directory}/`)).map((path) => path.slice(directory.length + 2));
    },
    readText: async (path) => (await requireFile(path)).text(),
    readBytes: async (path) => (await requireFile(path)).bytes(),
    writeFile: async (path, content) => (await openCache()).put(`/${path}`, new Response(content)),
    deleteFile: async (path) => void (await (await openCache()).delete(`/${path}`)),
    clear: async () => void (await caches.delete('weather')),
  };
}

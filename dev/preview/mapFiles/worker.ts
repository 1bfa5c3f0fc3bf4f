import { PMTiles, Protocol } from 'pmtiles';

import type { MapFileRequest, RequestMessage } from './messages';

const protocol = new Protocol();
const assetByUri = new Map<string, Promise<Blob>>();

/** Downloads the asset unless it is stored. `uri` contains the hash of its content. */
async function loadAsset(uri: string): Promise<Blob> {
  const cache = await caches.open('basemap');
  const cachedResponse = await cache.match(uri);
  if (cachedResponse) return cachedResponse.blob();

  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  const blob = await response.blob();
  cache.put(uri, new Response(blob)).catch(console.warn);
  return blob;
}

function openAsset(uri: string): Promise<Blob> {
  const asset = assetByUri.get(uri) ?? loadAsset(uri);
  assetByUri.set(uri, asset);
  return asset;
}

/** Opens every file now, so that the base map works offline as the phone's bundled copy does. */
async function openBasemap(archiveUri: string, glyphUris: string[]): Promise<void> {
  const archive = new PMTiles({
    getKey: () => 'basemap',
    getBytes: async (offset, length) => ({
      data: await (await openAsset(archiveUri)).slice(offset, offset + length).arrayBuffer(),
    }),
  });
  protocol.add(archive);
  await Promise.all([archive.getHeader(), ...glyphUris.map(openAsset)]);
}

async function handleRequest(request: MapFileRequest): Promise<unknown> {
  switch (request.kind) {
    case 'openBasemap':
      return openBasemap(request.archiveUri, request.glyphUris);
    case 'readArchive':
      return (await protocol.tilev4(request.parameters, new AbortController())).data;
    case 'readAsset':
      return (await openAsset(request.uri)).arrayBuffer();
    case 'readImage': {
      const response = await caches.match(request.path, { cacheName: request.cacheName });
      return response && createImageBitmap(await response.blob());
    }
  }
}

self.onmessage = ({ data: { id, request } }: MessageEvent<RequestMessage>) => {
  handleRequest(request).then(
    (data) => self.postMessage({ id, data }, { transfer: data instanceof ImageBitmap ? [data] : [] }),
    (error: unknown) => self.postMessage({ id, error }),
  );
};

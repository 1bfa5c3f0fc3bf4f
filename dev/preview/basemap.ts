import { Asset } from 'expo-asset';
import { addProtocol } from 'maplibre-gl';

import archiveAsset from '@/assets/basemap/basemap.pmtiles';
import type { BasemapUrls } from '@/core/basemap';
import { GLYPH_ASSET_BY_PATH } from '@/platform/glyphAssets';

import type { SendMapFileRequest } from './mapFiles/client';

function getAssetUri(assetId: number): string {
  return new URL(Asset.fromModule(assetId).uri, window.location.origin).href;
}

export function openBasemap(sendRequest: SendMapFileRequest): BasemapUrls {
  const glyphUriByUrl = new Map(
    Object.entries(GLYPH_ASSET_BY_PATH).map(([path, assetId]) => [`glyphs://${path}`, getAssetUri(assetId)]),
  );
  sendRequest({
    kind: 'openBasemap',
    archiveUri: getAssetUri(archiveAsset),
    glyphUris: [...glyphUriByUrl.values()],
  }).catch(console.warn);

  addProtocol('pmtiles', async ({ url, type }) => ({
    data: await sendRequest({ kind: 'readArchive', parameters: { url, type } }),
  }));
  addProtocol('glyphs', async ({ url }) => {
    const uri = glyphUriByUrl.get(url);
    return { data: uri && (await sendRequest({ kind: 'readAsset', uri })) };
  });

  return { archiveUrl: 'pmtiles://basemap', glyphsUrlTemplate: 'glyphs://{fontstack}/{range}.pbf' };
}

import { Asset } from 'expo-asset';
import { addProtocol } from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';

import archiveAsset from '@/assets/basemap/basemap.pmtiles';
import type { BasemapUrls } from '@/core/basemap';
import { GLYPH_ASSET_BY_PATH } from '@/platform/glyphAssets';

async function downloadAsset(assetId: number): Promise<ArrayBuffer> {
  return (await fetch(Asset.fromModule(assetId).uri)).arrayBuffer();
}

/** Holds the base map in memory, so that it works offline as the phone's bundled copy does. */
export async function loadBasemap(): Promise<BasemapUrls> {
  const archive = downloadAsset(archiveAsset);
  const protocol = new Protocol();
  protocol.add(
    new PMTiles({
      getKey: () => 'basemap',
      getBytes: async (offset, length) => ({ data: (await archive).slice(offset, offset + length) }),
    }),
  );
  addProtocol('pmtiles', protocol.tile);

  const glyphsByUrl = new Map(
    Object.entries(GLYPH_ASSET_BY_PATH).map(([path, assetId]) => [`glyphs://${path}`, downloadAsset(assetId)]),
  );
  addProtocol('glyphs', async ({ url }) => ({ data: (await glyphsByUrl.get(url))?.slice(0) }));

  return { archiveUrl: 'pmtiles://basemap', glyphsUrlTemplate: 'glyphs://{fontstack}/{range}.pbf' };
}

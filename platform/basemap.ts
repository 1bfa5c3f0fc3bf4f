import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import archiveAsset from '@/assets/basemap/basemap.pmtiles';
import type { BasemapUrls } from '@/core/basemap';

import { GLYPH_ASSET_BY_PATH } from './glyphAssets';

async function getLocalUri(assetId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`asset ${name} has no localUri after downloadAsync`);
  return localUri;
}

/** MapLibre finds glyphs by path, but bundled assets have generated names. */
async function copyGlyphFile(assetId: number, destination: File): Promise<void> {
  const source = new File(await getLocalUri(assetId));
  // A different size means an interrupted copy or another release's file.
  if (destination.exists && destination.size === source.size) return;
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.copy(destination, { overwrite: true });
}

export async function loadBasemap(): Promise<BasemapUrls> {
  const glyphDirectory = new Directory(Paths.document, 'glyphs');
  const [archiveUri] = await Promise.all([
    getLocalUri(archiveAsset),
    ...Object.entries(GLYPH_ASSET_BY_PATH).map(([path, assetId]) =>
      copyGlyphFile(assetId, new File(glyphDirectory, path)),
    ),
  ]);
  return {
    // The archive must be a file: pmtiles://asset:// crashes MapLibre on Android.
    archiveUrl: `pmtiles://${archiveUri}`,
    glyphsUrlTemplate: `${glyphDirectory.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`,
  };
}

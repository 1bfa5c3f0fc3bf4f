import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { MAP_FONTS, sanitizeMapLabel } from '@/core/basemap';
import { loadBasemap } from '@/platform/basemap';

const GLYPHS_PER_RANGE = 256;
const assetFile = new File(Paths.cache, 'asset');

beforeAll(() => {
  assetFile.write('content');
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: async () => ({ localUri: assetFile.uri }) } as Asset);
});

async function loadGlyphFile(font: string, rangeStart: number) {
  const { glyphsUrlTemplate } = await loadBasemap();
  return new File(
    glyphsUrlTemplate
      .replace('{fontstack}', font)
      .replace('{range}', `${rangeStart}-${rangeStart + GLYPHS_PER_RANGE - 1}`),
  );
}

it('gives MapLibre the archive as a file', async () => {
  expect((await loadBasemap()).archiveUrl).toMatch(/^pmtiles:\/\/file:\/\//);
});

it('has a glyph file in every font for every character that a label can keep', async () => {
  const rangeStarts = Array.from({ length: 256 }, (_, index) => index * GLYPHS_PER_RANGE).filter((start) =>
    sanitizeMapLabel(String.fromCharCode(start + 65)),
  );

  const files = await Promise.all(
    Object.values(MAP_FONTS)
      .flat()
      .flatMap((font) => rangeStarts.map((start) => loadGlyphFile(font, start))),
  );

  expect(files.map(({ exists }) => exists)).toEqual(new Array(21).fill(true));
});

it('replaces a glyph file whose copy was interrupted', async () => {
  (await loadGlyphFile('Figtree-Medium', 0)).write('con');

  expect(await (await loadGlyphFile('Figtree-Medium', 0)).text()).toBe('content');
});

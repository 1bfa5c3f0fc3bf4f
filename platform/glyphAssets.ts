import medium0 from '@/assets/basemap/glyphs/Figtree-Medium/0-255.pbf';
import medium256 from '@/assets/basemap/glyphs/Figtree-Medium/256-511.pbf';
import medium512 from '@/assets/basemap/glyphs/Figtree-Medium/512-767.pbf';
import medium768 from '@/assets/basemap/glyphs/Figtree-Medium/768-1023.pbf';
import medium7680 from '@/assets/basemap/glyphs/Figtree-Medium/7680-7935.pbf';
import medium8192 from '@/assets/basemap/glyphs/Figtree-Medium/8192-8447.pbf';
import medium8704 from '@/assets/basemap/glyphs/Figtree-Medium/8704-8959.pbf';
import italic0 from '@/assets/basemap/glyphs/Figtree-MediumItalic/0-255.pbf';
import italic256 from '@/assets/basemap/glyphs/Figtree-MediumItalic/256-511.pbf';
import italic512 from '@/assets/basemap/glyphs/Figtree-MediumItalic/512-767.pbf';
import italic768 from '@/assets/basemap/glyphs/Figtree-MediumItalic/768-1023.pbf';
import italic7680 from '@/assets/basemap/glyphs/Figtree-MediumItalic/7680-7935.pbf';
import italic8192 from '@/assets/basemap/glyphs/Figtree-MediumItalic/8192-8447.pbf';
import italic8704 from '@/assets/basemap/glyphs/Figtree-MediumItalic/8704-8959.pbf';
import semiBold0 from '@/assets/basemap/glyphs/Figtree-SemiBold/0-255.pbf';
import semiBold256 from '@/assets/basemap/glyphs/Figtree-SemiBold/256-511.pbf';
import semiBold512 from '@/assets/basemap/glyphs/Figtree-SemiBold/512-767.pbf';
import semiBold768 from '@/assets/basemap/glyphs/Figtree-SemiBold/768-1023.pbf';
import semiBold7680 from '@/assets/basemap/glyphs/Figtree-SemiBold/7680-7935.pbf';
import semiBold8192 from '@/assets/basemap/glyphs/Figtree-SemiBold/8192-8447.pbf';
import semiBold8704 from '@/assets/basemap/glyphs/Figtree-SemiBold/8704-8959.pbf';

/** Metro bundles only the assets that are imported by name. */
export const GLYPH_ASSET_BY_PATH: Record<string, number> = {
  'Figtree-Medium/0-255.pbf': medium0,
  'Figtree-Medium/256-511.pbf': medium256,
  'Figtree-Medium/512-767.pbf': medium512,
  'Figtree-Medium/768-1023.pbf': medium768,
  'Figtree-Medium/7680-7935.pbf': medium7680,
  'Figtree-Medium/8192-8447.pbf': medium8192,
  'Figtree-Medium/8704-8959.pbf': medium8704,
  'Figtree-MediumItalic/0-255.pbf': italic0,
  'Figtree-MediumItalic/256-511.pbf': italic256,
  'Figtree-MediumItalic/512-767.pbf': italic512,
  'Figtree-MediumItalic/768-1023.pbf': italic768,
  'Figtree-MediumItalic/7680-7935.pbf': italic7680,
  'Figtree-MediumItalic/8192-8447.pbf': italic8192,
  'Figtree-MediumItalic/8704-8959.pbf': italic8704,
  'Figtree-SemiBold/0-255.pbf': semiBold0,
  'Figtree-SemiBold/256-511.pbf': semiBold256,
  'Figtree-SemiBold/512-767.pbf': semiBold512,
  'Figtree-SemiBold/768-1023.pbf': semiBold768,
  'Figtree-SemiBold/7680-7935.pbf': semiBold7680,
  'Figtree-SemiBold/8192-8447.pbf': semiBold8192,
  'Figtree-SemiBold/8704-8959.pbf': semiBold8704,
};

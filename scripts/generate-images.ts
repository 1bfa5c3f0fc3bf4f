/** Renders each SVG to a PNG beside it: brand images at their own size, and map symbols for 3x screens. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const OUTPUTS = [
  { directory: 'assets/brand', scale: 1, suffix: '.png' },
  { directory: 'ui', scale: 3, suffix: '@3x.png' },
];

for (const { directory, scale, suffix } of OUTPUTS) {
  const names = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((name) => name.endsWith('.svg'));
  for (const name of names) {
    const svgPath = path.join(directory, name);
    const renderer = new Resvg(readFileSync(svgPath), {
      fitTo: { mode: 'zoom', value: scale },
      font: { loadSystemFonts: false },
    });
    writeFileSync(svgPath.replace(/\.svg$/, suffix), renderer.render().asPng());
  }
}

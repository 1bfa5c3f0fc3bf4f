import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { PNG } from 'pngjs';

import type { CameraPosition, Viewport } from '@/core/geo/viewport';

import { createTemporaryDirectory, writeNestedFile } from './files';

export const PHONE_SIZE = { width: 390, height: 844 };
const RENDER_TIMEOUT_MS = 600_000;

export interface RenderRequest extends Viewport {
  style: StyleSpecification;
}

/** Renders with MapLibre Native. Starting it takes about a second, so pass many requests at once. */
export function renderImages(requests: RenderRequest[]) {
  const directory = createTemporaryDirectory();
  const jobs = requests.map(({ style, ...viewport }, index) => ({
    ...viewport,
    styleJson: JSON.stringify(style),
    outputPath: `${directory}/${index}.png`,
  }));
  execFileSync('.venv/bin/python', ['-m', 'dev.render_native_map'], {
    cwd: 'server',
    input: JSON.stringify(jobs),
    stdio: 'pipe',
    timeout: RENDER_TIMEOUT_MS,
  });
  return jobs.map(({ outputPath }) => PNG.sync.read(readFileSync(outputPath)));
}

/** For comparing by eye with the preview. No test reads these files. */
export function saveScreenshot(name: string, style: StyleSpecification, position: CameraPosition) {
  const [image] = renderImages([{ style, ...position, ...PHONE_SIZE }]);
  writeNestedFile(`screenshots/native/${name}.png`, PNG.sync.write(image!, { filterType: 0 }));
}

import { mkdirSync, writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

const OUTPUT_DIRECTORY = 'screenshots';
const GAP_PIXELS = 16;
const SETTLE_DELAY_MS = 600;

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const MEDIUM_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 24 } };
const LARGE_PHONE = { width: 430, height: 932, insets: { top: 59, bottom: 24 } };

// Neighbours differ in size, because the app reads the text size again on a resize.
const VARIANTS = [
  { ...MEDIUM_PHONE, colorScheme: 'light', fontScale: 1 },
  { ...SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
  { ...LARGE_PHONE, colorScheme: 'dark', fontScale: 1 },
  { ...SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
] as const;

async function applyVariant(
  page: Page,
  { width, height, colorScheme, fontScale }: (typeof VARIANTS)[number],
): Promise<void> {
  await page.evaluate((scale) => (window.previewOptions.fontScale = scale), fontScale);
  await page.emulateMedia({ colorScheme });
  // react-native-web misses a colour scheme change that arrives in the same frame as a resize.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.waitForFunction(() => window.previewMaps.every((map) => map.areTilesLoaded()), undefined, {
    polling: 100,
  });
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

function joinImages(images: PNG[]): PNG {
  const width = images.reduce((sum, image) => sum + image.width + GAP_PIXELS, -GAP_PIXELS);
  const sheet = new PNG({ width, height: Math.max(...images.map(({ height }) => height)) });
  let left = 0;
  for (const image of images) {
    PNG.bitblt(image, sheet, 0, 0, image.width, image.height, left, 0);
    left += image.width + GAP_PIXELS;
  }
  return sheet;
}

/** Writes screenshots/<name>.png: the current state at three sizes, in both themes and at 200% text, side by side. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const images: PNG[] = [];
  // Reversed, so that the page is left in the default variant.
  for (const variant of [...VARIANTS].reverse()) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
    await applyVariant(page, variant);
    images.unshift(PNG.sync.read(await page.screenshot()));
  }
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.png`, PNG.sync.write(joinImages(images)));
}

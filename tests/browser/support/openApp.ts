import type { Page } from '@playwright/test';

import { LAYER_PREFS, type LayerPrefs } from '@/core/layerPrefs';
import { HAS_COMPLETED_ONBOARDING } from '@/core/preferences';
import { serializeEntry, type StoredValue } from '@/core/storage/valueStore';
import type { PreviewOptions } from '@/dev/preview/options';

import { API_URL } from './addresses';

interface AppOptions extends PreviewOptions {
  path?: string;
  layerPrefs?: Partial<LayerPrefs>;
  isFirstRun?: boolean;
}

/** Call it before `openApp`. A reload keeps what the app has stored since. */
export async function seedStoredValue<Value>(page: Page, definition: StoredValue<Value>, value: Value) {
  await page.addInitScript(
    ({ key, entry }) => {
      if (!sessionStorage.getItem(key)) localStorage.setItem(key, entry);
      sessionStorage.setItem(key, 'seeded');
    },
    { key: definition.key, entry: serializeEntry(definition, value) },
  );
}

export async function openApp(page: Page, { path = '/', layerPrefs, isFirstRun, ...previewOptions }: AppOptions = {}) {
  if (!isFirstRun) await seedStoredValue(page, HAS_COMPLETED_ONBOARDING, true);
  if (layerPrefs) await seedStoredValue(page, LAYER_PREFS, { ...LAYER_PREFS.defaultValue, ...layerPrefs });
  await page.addInitScript(
    (options) => {
      window.previewOptions = options;
    },
    { apiUrl: API_URL, ...previewOptions },
  );
  await page.goto(path);
}

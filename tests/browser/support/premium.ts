import type { Page } from '@playwright/test';

import { openApp } from './openApp';

/** Buys Premium from the fake store, which continues to `path`. */
export async function openPremiumApp(page: Page, path: string, options: Parameters<typeof openApp>[1] = {}) {
  await openApp(page, { ...options, path: `/upgrade?next=${path}` });
  await page.getByRole('button', { name: /^Buy Premium/ }).click();
  await page.waitForURL(({ pathname }) => pathname !== '/upgrade');
}

import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

export const test = baseTest.extend({
  // The stand-in radar provider counts its request limit per user agent.
  userAgent: async ({ browserName }, provideValue) => provideValue(`${browserName} test ${randomUUID()}`),

  page: async ({ page }, provideValue) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error.stack)));
    await provideValue(page);
    expect(errors, 'uncaught errors').toEqual([]);
  },
});

export { expect };

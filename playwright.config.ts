import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './tests/browser/support/addresses';

const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome').toString().trim();
const replayOption = process.env.REPLAY_DIRECTORY ? '--samples-directory "$REPLAY_DIRECTORY"' : '';

export default defineConfig({
  // Software WebGL uses every core, and the tests share one server.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    // The radar then starts paused and sheets open at once.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'browser', testDir: 'tests/browser', testMatch: '*.spec.ts' },
    { name: 'benchmark', testDir: 'dev/benchmarks', testMatch: '*.benchmark.ts' },
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      testMatch: '*.screens.ts',
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
  webServer: [
    {
      command: `poetry run python -m dev --port ${API_PORT} --temporary-database ${replayOption}`,
      cwd: 'server',
      url: `${API_URL}/health`,
      timeout: 180_000,
      // Lets the server drop its database.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      // Without a maximum age, the build's age decides whether a reload downloads and compiles the app again.
      command: `sirv dev/preview/dist --single --quiet --dotfiles --maxage 3600 --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
    },
  ],
});

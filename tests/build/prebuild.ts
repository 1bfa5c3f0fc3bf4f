import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from '@/scripts/expoEnvironment';

export const PREBUILD_API_URL = 'https://api.example.test';

const INPUT_PATHS = ['package.json', 'app.json', 'app.config.ts', 'assets/brand', 'targets'];

/** Generates the native projects for the calling test file, in a copy so that a developer's own are not replaced. */
export function setUpNativeProjects() {
  const directory = mkdtempSync(path.join(tmpdir(), 'rainsweep-prebuild-'));

  beforeAll(() => {
    INPUT_PATHS.forEach((inputPath) => cpSync(inputPath, path.join(directory, inputPath), { recursive: true }));
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
    const env = { ...process.env, ...EXPO_ENVIRONMENT, API_URL: PREBUILD_API_URL, APPLE_TEAM_ID: 'TEAMID0000' };
    execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: directory, env, stdio: 'pipe' });
  });
  afterAll(() => rmSync(directory, { recursive: true }));

  return { readProjectFile: (filePath: string) => readFileSync(path.join(directory, filePath), 'utf8') };
}

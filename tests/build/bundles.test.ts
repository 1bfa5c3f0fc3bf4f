import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

import { EXPO_ENVIRONMENT } from '@/scripts/expoEnvironment';

const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|tests)\/|\/node_modules\/(maplibre-gl|react-native-web|react-dom)\//;

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

beforeAll(() => {
  const exportArguments = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
  execFileSync('npx', ['expo', ...exportArguments], {
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
  });
});

describe.each(['ios', 'android'])('the production bundle for %s', (platform) => {
  const getMetadata = () => readJson('dist/metadata.json').fileMetadata[platform];
  const listModulePaths = (): string[] => readJson(`dist/${getMetadata().bundle}.map`).sources;

  it("uses the phone's services", () => {
    expect(listModulePaths()).toContain('/platform/createNativeServices.ts');
  });

  it('holds no development or browser module', () => {
    expect(listModulePaths().filter((path) => DEVELOPMENT_MODULE_PATTERN.test(path))).toEqual([]);
  });

  it('includes the base map', () => {
    expect(getMetadata().assets).toContainEqual(expect.objectContaining({ ext: 'pmtiles' }));
  });

  it('is under 6 MB of Hermes bytecode', () => {
    expect(statSync(`dist/${getMetadata().bundle}`).size).toBeLessThan(MAX_BUNDLE_BYTES);
  });
});

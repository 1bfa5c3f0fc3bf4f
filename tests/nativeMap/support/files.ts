import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'rainsweep-native-map-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createTemporaryDirectory() {
  return mkdtempSync(`${rootDirectory}/`);
}

export function writeNestedFile(filePath: string, content: string | Uint8Array) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

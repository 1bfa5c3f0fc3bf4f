import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SOURCE_PATHS = readdirSync('targets', { recursive: true, encoding: 'utf8' }).filter((filePath) =>
  /\.(swift|kts?)$/.test(filePath),
);

function checkSyntax(directory: string) {
  // --liftoff-only skips V8's optimization of the large WebAssembly grammars.
  const nodeArguments = ['--liftoff-only', '--import', 'tsx', 'scripts/check-watch-syntax.ts', directory];
  const { status, stdout } = spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
  return { status, lines: stdout.trim().split('\n').sort() };
}

const brokenDirectory = mkdtempSync(path.join(tmpdir(), 'rainsweep-syntax-'));
afterAll(() => rmSync(brokenDirectory, { recursive: true }));

it('parses every Swift and Kotlin file', () => {
  const expectedLines = SOURCE_PATHS.map((filePath) => `valid ${filePath}`).sort();

  expect(checkSyntax('targets')).toEqual({ status: 0, lines: expectedLines });
});

it('rejects each file once its last closing brace is removed', () => {
  for (const filePath of SOURCE_PATHS) {
    const brokenSource = readFileSync(path.join('targets', filePath), 'utf8').replace(/}(?=[^}]*$)/, '');
    writeFileSync(path.join(brokenDirectory, path.basename(filePath)), brokenSource);
  }
  const expectedLines = SOURCE_PATHS.map((filePath) => `invalid ${path.basename(filePath)}`).sort();

  expect(checkSyntax(brokenDirectory)).toEqual({ status: 1, lines: expectedLines });
});

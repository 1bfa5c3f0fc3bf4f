/** Regenerates the OpenAPI file and the client, and fails if that changed them. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const CLIENT_DIRECTORY = 'core/api/generated';

function readGeneratedText(): string {
  const clientPaths = readdirSync(CLIENT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ts'))
    .map((name) => path.join(CLIENT_DIRECTORY, name));
  return ['server/openapi.json', ...clientPaths.sort()].map((filePath) => readFileSync(filePath, 'utf8')).join('');
}

const previousText = readGeneratedText();
execSync('npm run generate:api');
if (readGeneratedText() !== previousText) {
  console.error(`server/openapi.json or ${CLIENT_DIRECTORY} was out of date. Commit the regenerated files.`);
  process.exitCode = 1;
}

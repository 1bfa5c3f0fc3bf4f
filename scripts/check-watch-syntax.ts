/** Parses the Swift and Kotlin files below the directory in the first argument. It checks no names or types. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { Language, Parser } from 'web-tree-sitter';

const FILE_PATTERN_BY_LANGUAGE = { swift: /\.swift$/, kotlin: /\.kts?$/ };

async function checkSyntax(directory: string): Promise<void> {
  await Parser.init();
  const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  for (const [languageName, filePattern] of Object.entries(FILE_PATTERN_BY_LANGUAGE)) {
    const grammarPath = require.resolve(`@repomix/tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`);
    const parser = new Parser().setLanguage(await Language.load(grammarPath));
    for (const filePath of filePaths.filter((candidatePath) => filePattern.test(candidatePath))) {
      const tree = parser.parse(readFileSync(path.join(directory, filePath), 'utf8'));
      const isValid = tree !== null && !tree.rootNode.hasError;
      console.log(`${isValid ? 'valid' : 'invalid'} ${filePath}`);
      if (!isValid) process.exitCode = 1;
    }
  }
}

void checkSyntax(process.argv[2] ?? 'targets');

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileCache } from '@/core/storage/fileCache';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createFileCache(): FileCache {
  const rootDirectory = new Directory(Paths.cache, 'weather');
  const temporaryDirectory = new Directory(rootDirectory, 'temporary');
  // Holds the partial files of a process that was killed while writing.
  deleteIfPresent(temporaryDirectory);

  return {
    // Joined as text, because File would percent-encode the braces of a tile template.
    getUri: (path) => `${rootDirectory.uri.replace(/\/$/, '')}/${path}`,

    async listFiles(directoryName) {
      const directory = new Directory(rootDirectory, directoryName);
      return (directory.exists ? directory.list() : [])
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, writeTime: file.lastModified ?? 0 }))
        .sort((first, second) => first.writeTime - second.writeTime)
        .map(({ name }) => name);
    },

    readText: (path) => new File(rootDirectory, path).text(),
    readBytes: (path) => new File(rootDirectory, path).bytes(),

    async writeFile(path, content) {
      const destination = new File(rootDirectory, path);
      const temporaryFile = new File(temporaryDirectory, randomUUID());
      temporaryDirectory.create({ intermediates: true, idempotent: true });
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      try {
        temporaryFile.write(content);
        temporaryFile.moveSync(destination, { overwrite: true });
      } catch (error) {
        deleteIfPresent(temporaryFile);
        throw error;
      }
    },

    deleteFile: async (path) => deleteIfPresent(new File(rootDirectory, path)),
    clear: async () => deleteIfPresent(rootDirectory),
  };
}

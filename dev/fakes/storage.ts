import type { CredentialStorage } from '@/core/api/deviceSession';
import type { FileCache } from '@/core/storage/fileCache';
import type { KeyValueStorage } from '@/core/storage/valueStore';

export function createMemoryStorage(entries: Record<string, string> = {}): KeyValueStorage {
  const entryByKey = new Map(Object.entries(entries));
  return {
    getAllKeys: async () => [...entryByKey.keys()],
    getItem: async (key) => entryByKey.get(key) ?? null,
    setItem: async (key, value) => void entryByKey.set(key, value),
    clear: async () => entryByKey.clear(),
  };
}

export function createFakeCredentialStorage(storage: KeyValueStorage = createMemoryStorage()): CredentialStorage {
  const key = 'fakeCredentials';
  return {
    readCredentials: async () => JSON.parse((await storage.getItem(key)) ?? 'null'),
    writeCredentials: (credentials) => storage.setItem(key, JSON.stringify(credentials)),
    deleteCredentials: () => storage.setItem(key, 'null'),
  };
}

export interface MemoryFileCache extends FileCache {
  contentByPath: Map<string, string | Uint8Array>;
}

export function createMemoryFileCache(): MemoryFileCache {
  const contentByPath = new Map<string, string | Uint8Array>();
  return {
    contentByPath,
    getUri: (path) => `file:///cache/${path}`,
    listFiles: async (directory) =>
      [...contentByPath.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),
    async readText(path) {
      const content = contentByPath.get(path);
      if (typeof content !== 'string') throw new Error(`${path} is not a text file`);
      return content;
    },
    async readBytes(path) {
      const content = contentByPath.get(path);
      if (typeof content !== 'object') throw new Error(`${path} is not a binary file`);
      return content;
    },
    async writeFile(path, content) {
      // Deleting first keeps the keys in the order of their last write.
      contentByPath.delete(path);
      contentByPath.set(path, content);
    },
    deleteFile: async (path) => void contentByPath.delete(path),
    clear: async () => contentByPath.clear(),
  };
}

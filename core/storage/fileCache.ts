/** Files that the system may delete when storage is low. A path is `directory/name`. */
export interface FileCache {
  /** A URI that the map can read. `path` may contain placeholders such as {z}. */
  getUri(path: string): string;
  /** File names, least recently written first. */
  listFiles(directory: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Atomic: after a failure, `path` does not hold a partial file. */
  writeFile(path: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  /** Does nothing if the file is missing. */
  deleteFile(path: string): Promise<void>;
  clear(): Promise<void>;
}

export async function pruneDirectory(files: FileCache, directory: string, maxFileCount: number): Promise<void> {
  const names = await files.listFiles(directory);
  await Promise.all(names.slice(0, -maxFileCount).map((name) => files.deleteFile(`${directory}/${name}`)));
}

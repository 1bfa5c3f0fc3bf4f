import { File } from 'expo-file-system';

import { createFileCache } from '@/platform/fileCache';

const files = createFileCache();

beforeEach(() => files.clear());

it('reads what it wrote', async () => {
  await files.writeFile('quakes/all.json', '[]');

  expect(await files.readText('quakes/all.json')).toBe('[]');
});

it('lists the least recently written file first', async () => {
  for (const name of ['a', 'b', 'a']) await files.writeFile(`radar/${name}`, name);

  expect(await files.listFiles('radar')).toEqual(['b', 'a']);
});

it('keeps the previous content and no partial file when the disk fills during a write', async () => {
  await files.writeFile('radar/tile', 'previous');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.write('partial');
    throw new Error('ENOSPC');
  });

  await expect(files.writeFile('radar/tile', 'next')).rejects.toThrow('ENOSPC');

  expect(await files.readText('radar/tile')).toBe('previous');
  expect(await files.listFiles('temporary')).toEqual([]);
});

it('leaves the placeholders of a tile template unencoded', () => {
  expect(files.getUri('radar/{z}_{x}_{y}.png')).toMatch(/^file:\/\/\/.*\/weather\/radar\/\{z\}_\{x\}_\{y\}\.png$/);
});

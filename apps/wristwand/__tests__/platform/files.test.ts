import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFiles } from '@/platform/files/createFiles';

const mockDirectory = mkdtempSync(join(tmpdir(), 'wristwand-files-'));

jest.mock('expo-file-system/legacy', () => {
  const { existsSync, promises } = jest.requireActual('node:fs');
  return {
    get documentDirectory() {
      return `${mockDirectory}/`;
    },
    getInfoAsync: async (uri: string) => ({ exists: existsSync(uri) }),
    readAsStringAsync: (uri: string) => promises.readFile(uri, 'utf8'),
    writeAsStringAsync: promises.writeFile,
    moveAsync: ({ from, to }: Record<string, string>) => promises.rename(from, to),
  };
});

afterAll(() => rmSync(mockDirectory, { recursive: true }));

test('a file is missing until saved, and a second save replaces the first', async () => {
  const files = createFiles();
  expect(await files.read('saved.json')).toBeNull();
  for (const text of ['first', 'second']) {
    await files.write('saved.tmp', text);
    await files.rename('saved.tmp', 'saved.json');
    expect(await files.read('saved.json')).toBe(text);
  }
  expect(readdirSync(mockDirectory)).toEqual(['saved.json']);
});

test('a failure rejects', async () => {
  await expect(createFiles().rename('absent.tmp', 'saved.json')).rejects.toThrow('ENOENT');
});

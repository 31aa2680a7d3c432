import { Directory, File } from 'expo-file-system';

import { createTextFile } from '@tests/support/mockFileSystem';

import { listExternalDirectory } from './externalDirectories';

const CLOUD_URI = 'content://cloud.documents/tree/7';

afterEach(() => jest.restoreAllMocks());

function mockProvider(childUris: string[], displayNames: string[]) {
  jest.spyOn(Directory.prototype, 'list').mockReturnValue(childUris.map((uri) => new File(uri)));
  jest.spyOn(Directory.prototype, 'info').mockReturnValue({ exists: true, files: displayNames });
}

async function listNames(uri: string) {
  return (await listExternalDirectory(uri)).map(({ name }) => name);
}

test('lists the files and directories of a local directory', async () => {
  await createTextFile('file:///photos/Ada%20Cole.jpg', 'Ada');
  await createTextFile('file:///photos/Scans/will.pdf', 'Will');

  expect(await listExternalDirectory('file:///photos')).toMatchObject([
    { name: 'Ada Cole.jpg', isDirectory: false },
    { name: 'Scans', isDirectory: true },
  ]);
});

test("takes a name from the document id of Android's own storage", async () => {
  const uri = 'content://com.android.externalstorage.documents/tree/primary%3APhotos';
  mockProvider([`${uri}/document/primary%3APhotos%2FZo%C3%A9.jpg`], []);

  expect(await listNames(uri)).toEqual(['Zoé.jpg']);
});

test('takes the display names of another provider', async () => {
  mockProvider([`${CLOUD_URI}/document/msf%3A34`], ['ada.jpg']);

  expect(await listNames(CLOUD_URI)).toEqual(['ada.jpg']);
});

test('rejects when the display names cannot be paired with the files', async () => {
  mockProvider([`${CLOUD_URI}/document/34`, `${CLOUD_URI}/document/35`], ['ben.jpg']);

  await expect(listNames(CLOUD_URI)).rejects.toThrow('changed while it was read');
});

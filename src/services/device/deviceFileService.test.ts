import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { clearFileSystem, createTextFile, listFileNames } from '@tests/support/mockFileSystem';

import { FileTooLargeError } from '../FileService';
import { deviceFileService as files } from './deviceFileService';

jest.mock('expo-document-picker');

const TEXT = '0 HEAD';
const BYTES = new TextEncoder().encode(TEXT);
const EXTERNAL_URI = 'file:///shared/My%20tree.ged';

afterEach(() => {
  jest.restoreAllMocks();
  clearFileSystem();
});

describe('pickFile', () => {
  test('returns the chosen document without copying it', async () => {
    const asset = { uri: 'content://documents/7', name: 'tree.ged', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await files.pickFile('gedcomTypes')).toEqual({ uri: asset.uri, fileName: 'tree.ged' });
    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: expect.arrayContaining(['application/x-gedcom', 'application/zip']),
      copyToCacheDirectory: false,
    });
  });

  test('returns null after a cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile('anyType')).toBeNull();
  });
});

describe('readExternalFile', () => {
  async function createAndRead(uri: string, maxByteCount = BYTES.length) {
    await createTextFile(uri, TEXT);
    return files.readExternalFile({ uri, fileName: null }, maxByteCount);
  }

  test('returns the display name and the bytes', async () => {
    const { fileName, bytes } = await createAndRead(EXTERNAL_URI);

    expect(fileName).toBe('My tree.ged');
    expect([...bytes]).toEqual([...BYTES]);
  });

  test("keeps the user's file and leaves no temporary copy", async () => {
    await createAndRead(EXTERNAL_URI);

    expect(new File(EXTERNAL_URI).exists).toBe(true);
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  test('refuses a file above the limit before copying it', async () => {
    const copy = jest.spyOn(File.prototype, 'copy');

    await expect(createAndRead(EXTERNAL_URI, 5)).rejects.toThrow(FileTooLargeError);
    expect(copy).not.toHaveBeenCalled();
  });

  test('refuses a file above the limit whose provider reports the size 0', async () => {
    jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(0);

    await expect(createAndRead(EXTERNAL_URI, 5)).rejects.toThrow(FileTooLargeError);
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  test.each([
    'file:///container/Documents/Inbox/tree.ged',
    'file:///container/tmp/app.goldbough-Inbox/tree.ged',
  ])('deletes the system copy %s on iOS only', async (uri) => {
    await createAndRead(uri);

    expect(new File(uri).exists).toBe(Platform.OS !== 'ios');
  });
});

describe('app storage', () => {
  test('reads back a file written to a new directory', async () => {
    await files.writeFile('imports/a/tree.ged', BYTES);

    expect([...(await files.readFile('imports/a/tree.ged'))]).toEqual([...BYTES]);
  });

  test('keeps the previous content when a write fails', async () => {
    await files.writeFile('imports/a/tree.ged', BYTES);
    jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('No space left'));

    await expect(files.writeFile('imports/a/tree.ged', new Uint8Array(9))).rejects.toThrow(
      'No space',
    );

    expect([...(await files.readFile('imports/a/tree.ged'))]).toEqual([...BYTES]);
  });

  test('deletes one directory and lists the others', async () => {
    await files.writeFile('imports/a/tree.ged', BYTES);
    await files.writeFile('imports/b/tree.ged', BYTES);

    await files.deleteDirectory('imports/a');

    expect(await files.listDirectory('imports')).toEqual(['b']);
    expect(await files.hasFile('imports/a/tree.ged')).toBe(false);
  });

  test('sums the sizes of the files under a directory', async () => {
    await files.writeFile('imports/a/tree.ged', BYTES);
    await files.writeFile('imports/a/images/1.jpg', BYTES);

    expect(await files.getDirectoryByteCount('imports/a')).toBe(2 * BYTES.length);
  });

  test('treats a missing directory as empty', async () => {
    await files.deleteDirectory('imports');

    expect(await files.listDirectory('imports')).toEqual([]);
    expect(await files.getDirectoryByteCount('imports')).toBe(0);
  });
});

test('deleteTemporaryFiles deletes shared, printed and Inbox files, but no imported copy', async () => {
  await createTextFile(`${Paths.cache.uri}temporary/1/export.ged`, TEXT);
  await createTextFile(`${Paths.cache.uri}Print/chart.pdf`, TEXT);
  await createTextFile(`${Paths.document.uri}Inbox/tree.ged`, TEXT);
  await files.writeFile('imports/a/copy.ged', BYTES);

  await files.deleteTemporaryFiles();

  expect([Paths.cache, Paths.document].flatMap(listFileNames)).toEqual(['copy.ged']);
});

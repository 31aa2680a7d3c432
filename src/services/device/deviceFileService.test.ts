import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { clearFileSystem, createTextFile, listFileNames } from '@tests/support/mockFileSystem';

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

test('pickFiles returns every chosen document without copying it', async () => {
  const asset = { uri: 'content://documents/7', name: 'ada.jpg', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await files.pickFiles()).toEqual([
    { uri: asset.uri, name: 'ada.jpg', isDirectory: false },
  ]);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    multiple: true,
    copyToCacheDirectory: false,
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

  test('joins the parts of a file', async () => {
    await files.writeFileInParts('imports/a/images/1.jpg', async (append) => {
      await append(BYTES.subarray(0, 2));
      await append(BYTES.subarray(2));
    });

    expect([...(await files.readFile('imports/a/images/1.jpg'))]).toEqual([...BYTES]);
  });

  test('leaves nothing of a file whose parts fail', async () => {
    const writing = files.writeFileInParts('imports/a/images/1.jpg', async (append) => {
      await append(BYTES);
      throw new Error('Cancelled');
    });

    await expect(writing).rejects.toThrow('Cancelled');
    expect([Paths.cache, Paths.document].flatMap(listFileNames)).toEqual([]);
  });

  test("copies an external file and keeps the user's own", async () => {
    await createTextFile(EXTERNAL_URI, TEXT);

    await files.copyExternalFile(EXTERNAL_URI, 'imports/a/images/1.jpg');
    await files.releaseExternalFile(EXTERNAL_URI);

    expect([...(await files.readFile('imports/a/images/1.jpg'))]).toEqual([...BYTES]);
    expect(new File(EXTERNAL_URI).exists).toBe(true);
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

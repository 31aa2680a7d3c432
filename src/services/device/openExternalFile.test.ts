import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { MAX_FILE_BYTES } from '@/domain/gedcom/limits';
import { clearFileSystem, createTextFile, listFileNames } from '@tests/support/mockFileSystem';

import { FileTooLargeError, NotEnoughSpaceError } from '../FileService';
import { openExternalFile } from './openExternalFile';

const TEXT = '0 HEAD';
const FILE_URI = 'file:///shared/My%20tree.ged';
const CONTENT_URI = 'content://provider/tree.ged';

afterEach(() => {
  jest.restoreAllMocks();
  clearFileSystem();
});

async function createAndOpen(uri: string, fileName: string | null = null, maxByteCount = Infinity) {
  await createTextFile(uri, TEXT);
  return openExternalFile({ uri, fileName }, maxByteCount);
}

async function readLastWord(file: Awaited<ReturnType<typeof createAndOpen>>) {
  return new TextDecoder().decode(await file.readRange({ offset: 2, length: 100 }));
}

describe('a seekable source', () => {
  test('is read by range without a copy', async () => {
    const file = await createAndOpen(CONTENT_URI, 'tree.ged');

    expect(await readLastWord(file)).toBe('HEAD');
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  test('has the name in its file URI', async () => {
    expect(await createAndOpen(FILE_URI)).toMatchObject({ fileName: 'My tree.ged', byteCount: 6 });
  });

  test('has the name of its copy when it is a small content URI', async () => {
    expect((await createAndOpen(CONTENT_URI)).fileName).toBe('tree.ged');
  });

  test('has no name when it is a large content URI', async () => {
    jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(MAX_FILE_BYTES + 1);

    expect((await createAndOpen(CONTENT_URI)).fileName).toBeNull();
  });

  test('is refused above the limit when its provider states the size 0', async () => {
    jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(0);

    await expect(createAndOpen(FILE_URI, null, 5)).rejects.toThrow(FileTooLargeError);
  });

  test('still exists after it is closed', async () => {
    await (await createAndOpen(FILE_URI)).close();

    expect(new File(FILE_URI).exists).toBe(true);
  });
});

describe.each([
  // On Android, the handle of a pipe has no position.
  ['a pipe', () => ({ offset: null, size: 0, close() {} })],
  [
    'a source without a file descriptor',
    () => {
      throw new Error('Could not open file descriptor');
    },
  ],
])('%s', (_description, openHandle) => {
  beforeEach(() => {
    jest.spyOn(File.prototype, 'open').mockImplementationOnce(openHandle);
  });

  test('is read by range from a copy', async () => {
    expect(await readLastWord(await createAndOpen(CONTENT_URI, 'tree.ged'))).toBe('HEAD');
  });

  test('leaves no copy after it is closed', async () => {
    await (await createAndOpen(CONTENT_URI, 'tree.ged')).close();

    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  test('is refused above the limit before it is copied', async () => {
    const copy = jest.spyOn(File.prototype, 'copy');

    await expect(createAndOpen(CONTENT_URI, 'tree.ged', 5)).rejects.toThrow(FileTooLargeError);
    expect(copy).not.toHaveBeenCalled();
  });

  test('leaves no copy when only the copy shows that it is above the limit', async () => {
    jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(0);

    await expect(createAndOpen(CONTENT_URI, 'tree.ged', 5)).rejects.toThrow(FileTooLargeError);
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  test('is refused when its copy would not fit', async () => {
    jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(Paths.availableDiskSpace);

    await expect(createAndOpen(CONTENT_URI, 'tree.ged')).rejects.toThrow(NotEnoughSpaceError);
  });
});

test.each([
  'file:///container/Documents/Inbox/tree.ged',
  'file:///container/tmp/app.goldbough-Inbox/tree.ged',
])('closing deletes the system copy %s on iOS only', async (uri) => {
  await (await createAndOpen(uri)).close();

  expect(new File(uri).exists).toBe(Platform.OS !== 'ios');
});

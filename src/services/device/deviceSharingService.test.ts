import { setStringAsync } from 'expo-clipboard';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createTextFile } from '@tests/support/mockFileSystem';

import { deviceSharingService as sharing } from './deviceSharingService';
import { createTemporaryDirectory } from './temporaryFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const OUTPUT_FILE = {
  fileName: 'Ada.ged',
  mimeType: 'application/x-gedcom',
  bytes: new TextEncoder().encode('0 HEAD'),
};

afterEach(() => jest.restoreAllMocks());

test('shareText opens the share sheet with the text', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: null });

  await sharing.shareText('Ada Cole');

  expect(share).toHaveBeenCalledWith({ message: 'Ada Cole' });
});

describe('openDocument', () => {
  const document = { uri: 'file:///storage/1.pdf', fileName: 'Will.pdf' };

  test('opens the system viewer', async () => {
    jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(true);
    const preview = jest.spyOn(File.prototype, 'preview').mockResolvedValue();

    await sharing.openDocument(document);

    expect(preview).toHaveBeenCalledWith({ title: 'Will.pdf' });
  });

  test('opens the share sheet when the device has no viewer', async () => {
    jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(false);

    await sharing.openDocument(document);

    expect(shareAsync).toHaveBeenLastCalledWith(document.uri, { dialogTitle: 'Will.pdf' });
  });
});

test('copyText sets the clipboard', async () => {
  await sharing.copyText('Ada Cole');

  expect(setStringAsync).toHaveBeenCalledWith('Ada Cole');
});

test('shareFile shares a temporary file under a safe name', async () => {
  await sharing.shareFile({ ...OUTPUT_FILE, fileName: '../../Ada.ged' });

  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(uri).toMatch(/\/cache\/temporary\/[^/]+\/Ada\.ged$/);
  expect(await new File(uri).text()).toBe('0 HEAD');
});

test('shareFile creates a URI that java.net.URI accepts, whatever ASCII the name holds', async () => {
  const javaFileUri = /^file:\/\/\/([\w.!~*'():@&=+$,;/-]|%[0-9A-F]{2})+$/;
  const characters = Array.from({ length: 128 }, (_, code) => String.fromCharCode(code));

  for (const character of characters) {
    await sharing.shareFile({ ...OUTPUT_FILE, fileName: `Mary ${character} Cole.ged` });
  }

  const uris = jest.mocked(shareAsync).mock.calls.map(([uri]) => uri);
  expect(uris.filter((uri) => !javaFileUri.test(uri))).toEqual([]);
});

describe('saveFile', () => {
  const mockDirectoryPicker = () => jest.spyOn(Directory, 'pickDirectoryAsync');

  function chooseEmptyDirectory() {
    const directory = createTemporaryDirectory();
    mockDirectoryPicker().mockResolvedValue(directory);
    return directory;
  }

  test('writes to the chosen directory', async () => {
    const directory = chooseEmptyDirectory();

    expect(await sharing.saveFile(OUTPUT_FILE)).toBe('Ada.ged');
    expect(await new File(directory, 'Ada.ged').text()).toBe('0 HEAD');
  });

  test('never overwrites an existing file', async () => {
    const directory = chooseEmptyDirectory();
    const existingFile = await createTextFile(new File(directory, 'Ada.ged').uri, 'existing');

    expect(await sharing.saveFile(OUTPUT_FILE)).toBe('Ada (2).ged');
    expect(await existingFile.text()).toBe('existing');
  });

  test('finds a collision on Android, where a URI ends in a document id', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const directory = chooseEmptyDirectory();
    await createTextFile(new File(directory, 'Ada.ged').uri, 'existing');
    jest
      .spyOn(directory, 'list')
      .mockReturnValue([new File('content://downloads/document/msf%3A34')]);

    expect(await sharing.saveFile(OUTPUT_FILE)).toBe('Ada (2).ged');
  });

  test('leaves no partial file when the write fails', async () => {
    const directory = chooseEmptyDirectory();
    jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('No space left'));

    await expect(sharing.saveFile(OUTPUT_FILE)).rejects.toThrow('No space left');
    expect(directory.list()).toEqual([]);
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns null after %s',
    async (code) => {
      mockDirectoryPicker().mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

      expect(await sharing.saveFile(OUTPUT_FILE)).toBeNull();
    },
  );

  test('rejects on another failure of the picker', async () => {
    mockDirectoryPicker().mockRejectedValue(new Error('No activity'));

    await expect(sharing.saveFile(OUTPUT_FILE)).rejects.toThrow('No activity');
  });
});

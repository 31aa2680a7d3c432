import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { deviceIncomingFileService as incomingFiles } from './deviceIncomingFileService';

jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

const SHARE_INTENT_URL = 'goldbough://expo-sharing';
const CONTENT_URI = 'content://mail/attachments/7';

function launchWithUrl(url: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  return incomingFiles.getLaunchFile();
}

beforeEach(() => jest.mocked(getSharedPayloads).mockReturnValue([]));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test.each([CONTENT_URI, 'file:///Documents/Inbox/tree.ged'])(
  'a launch with %s gives a file',
  async (uri) => {
    expect(await launchWithUrl(uri)).toEqual({ uri, fileName: null });
  },
);

test.each([null, 'goldbough://', 'https://example.com/tree.ged'])(
  'a launch with %s gives no file',
  async (url) => {
    expect(await launchWithUrl(url)).toBeNull();
  },
);

test('a URL event reaches the listener', () => {
  const listener = jest.fn();
  incomingFiles.subscribe(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: CONTENT_URI });

  expect(listener).toHaveBeenCalledWith({ uri: CONTENT_URI, fileName: null });
});

test('a SEND intent that reached a restored Android activity before JavaScript gives its file', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(getSharedPayloads).mockReturnValue([{ value: CONTENT_URI, shareType: 'file' }]);

  expect(await launchWithUrl(null)).toEqual({ uri: CONTENT_URI, fileName: null });
});

describe('the URL of a SEND intent', () => {
  test('gives the shared file on Android, and clears it', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(getSharedPayloads).mockReturnValue([{ value: CONTENT_URI, shareType: 'file' }]);

    expect(await launchWithUrl(SHARE_INTENT_URL)).toEqual({ uri: CONTENT_URI, fileName: null });
    expect(clearSharedPayloads).toHaveBeenCalled();
  });

  test('gives no file for a shared web address', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .mocked(getSharedPayloads)
      .mockReturnValue([{ value: 'https://example.com', shareType: 'url' }]);

    expect(await launchWithUrl(SHARE_INTENT_URL)).toBeNull();
  });

  test('is ignored on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    expect(await launchWithUrl(SHARE_INTENT_URL)).toBeNull();
    expect(getSharedPayloads).not.toHaveBeenCalled();
  });
});

import { setStringAsync } from 'expo-clipboard';
import { File, type Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createSafeFileName, createUnusedFileName } from '../fileNames';
import type { OutputFile, SharingService, StoredDocument } from '../Services';
import { pickDirectory } from './externalDirectories';
import { createTemporaryDirectory, deleteIfExists } from './temporaryFiles';

export const deviceSharingService: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  openDocument,
  shareFile,
  saveFile,
};

async function openDocument({ uri, fileName }: StoredDocument): Promise<void> {
  const file = new File(uri);
  if (await file.canPreview()) await file.preview({ title: fileName });
  else await shareAsync(uri, { dialogTitle: fileName });
}

async function shareFile({ fileName, mimeType, bytes }: OutputFile): Promise<void> {
  // The file must outlast this call: on Android, the receiving app may read it later.
  const file = new File(createTemporaryDirectory(), createSafeFileName(fileName));
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

async function saveFile({ fileName, mimeType, bytes }: OutputFile): Promise<string | null> {
  const directory = await pickDirectory();
  if (!directory) return null;
  const savedName = createUnusedFileName(createSafeFileName(fileName), listDisplayNames(directory));
  const file = directory.createFile(savedName, mimeType);
  try {
    await file.write(bytes);
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
  return savedName;
}

/**
 * On Android an entry's `name` is the end of its URI, which may be a document id such as "msf:34".
 * `info` has the display names, but it also measures all subdirectories, which iOS can skip.
 */
function listDisplayNames(directory: Directory): readonly string[] {
  if (Platform.OS === 'android') return directory.info().files ?? [];
  return directory.list().map((entry) => entry.name);
}

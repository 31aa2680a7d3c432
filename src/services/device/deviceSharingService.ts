import { setStringAsync } from 'expo-clipboard';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createSafeFileName, createUnusedFileName } from '../fileNames';
import type { OutputFile, SharingService } from '../Services';
import { hasErrorCode } from './hasErrorCode';
import { createTemporaryDirectory, deleteIfExists } from './temporaryFiles';

/** Android's code, then that of iOS. */
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

export const deviceSharingService: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  shareFile,
  saveFile,
};

async function shareFile({ fileName, mimeType, bytes }: OutputFile): Promise<void> {
  // The file must outlast this call: on Android, the receiving app may read it later.
  const file = new File(createTemporaryDirectory(), createSafeFileName(fileName));
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

async function saveFile({ fileName, mimeType, bytes }: OutputFile): Promise<string | null> {
  const directory = await pickDirectory();
  if (!directory) return null;
  const existingNames = directory.list().map((entry) => entry.name);
  const savedName = createUnusedFileName(createSafeFileName(fileName), existingNames);
  const file = directory.createFile(savedName, mimeType);
  try {
    await file.write(bytes);
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
  return savedName;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, PICKER_CANCELLED_CODES)) return null;
    throw error;
  }
}

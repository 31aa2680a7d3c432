import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import sampleAssetId from '../../../assets/sample/ashby-family.ged';
import {
  assertByteCountWithinLimit,
  type ExternalFile,
  type ExternalFileContent,
  type FileService,
  type PickerFilter,
} from '../FileService';
import { deleteIfExists, deleteTemporaryFiles, runInTemporaryDirectory } from './temporaryFiles';

const PICKER_MIME_TYPES: Record<PickerFilter, string[]> = {
  gedcomTypes: [
    'text/vnd.familysearch.gedcom',
    'application/x-gedcom',
    'application/vnd.familysearch.gedcom+zip',
    'application/zip',
    'application/x-zip-compressed',
    // Android reports this type for an extension that it does not know.
    'application/octet-stream',
  ],
  anyType: ['*/*'],
};

/** iOS hands over a copy: in Documents/Inbox from other apps, in tmp/<id>-Inbox from the picker. */
const IOS_INBOX_COPY_URI = /\/(Documents\/|tmp\/[^/]+-)Inbox\/[^/]+$/;

export const deviceFileService: FileService = {
  pickFile,
  readExternalFile,
  readSampleFile,
  readFile: async (path) => new File(Paths.document, path).bytes(),
  writeFile,
  hasFile: async (path) => new File(Paths.document, path).exists,
  computeFileSha256: async (path) => new File(Paths.document, path).digest('SHA-256'),
  getFileUri: async (path) => new File(Paths.document, path).uri,
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async getDirectoryByteCount(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? (directory.size ?? 0) : 0;
  },
  deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),
  deleteTemporaryFiles,
};

async function pickFile(filter: PickerFilter): Promise<ExternalFile | null> {
  // `copyToCacheDirectory` would copy a file of any size before it can be checked.
  const result = await getDocumentAsync({
    type: PICKER_MIME_TYPES[filter],
    copyToCacheDirectory: false,
  });
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri, fileName: asset.name } : null;
}

async function readExternalFile(
  { uri, fileName }: ExternalFile,
  maxByteCount: number,
): Promise<ExternalFileContent> {
  const source = new File(uri);
  try {
    assertByteCountWithinLimit(source.size, maxByteCount);
    return await runInTemporaryDirectory(async (directory) => {
      // The copy has the display name and the real size; a content URI may report neither.
      await source.copy(directory);
      const [copy] = directory.list();
      if (!(copy instanceof File)) throw new Error(`Copying uri ${uri} produced no file`);
      assertByteCountWithinLimit(copy.size, maxByteCount);
      return { fileName: fileName ?? copy.name, bytes: await copy.bytes() };
    });
  } finally {
    if (Platform.OS === 'ios' && IOS_INBOX_COPY_URI.test(uri)) deleteIfExists(source);
  }
}

async function readSampleFile(): Promise<Uint8Array> {
  const { localUri } = await Asset.fromModule(sampleAssetId).downloadAsync();
  if (localUri === null) throw new Error('The sample asset has no localUri');
  return new File(localUri).bytes();
}

function writeFile(path: string, bytes: Uint8Array): Promise<void> {
  return runInTemporaryDirectory(async (directory) => {
    const target = new File(Paths.document, path);
    const temporaryFile = new File(directory, target.name);
    await temporaryFile.write(bytes);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(target, { overwrite: true });
  });
}

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import sampleAssetId from '../../../assets/sample/ashby-family.gdz';
import type {
  AppendBytes,
  ExternalEntry,
  ExternalFile,
  FileService,
  PickerFilter,
} from '../FileService';
import { getUriName, listExternalDirectory, pickDirectory } from './externalDirectories';
import { deleteSystemCopy, openExternalFile } from './openExternalFile';
import { readBundledAsset } from './readBundledAsset';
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

export const deviceFileService: FileService = {
  pickFile,
  pickFiles,
  async pickDirectory() {
    const directory = await pickDirectory();
    return directory && { uri: directory.uri, name: getUriName(directory), isDirectory: true };
  },
  openExternalFile,
  listExternalDirectory,
  async getExternalFileInfo(uri) {
    const { size, lastModified } = new File(uri);
    // A provider reports an unknown time as 0.
    return { byteCount: size, modifiedAtMs: lastModified || null };
  },
  copyExternalFile: (uri, path) => writeAtomically(path, (file) => new File(uri).copy(file)),
  releaseExternalFile: async (uri) => deleteSystemCopy(uri),
  readSampleFile: () => readBundledAsset(sampleAssetId),
  readFile: async (path) => new File(Paths.document, path).bytes(),
  writeFile: (path, bytes) => writeAtomically(path, (file) => file.write(bytes)),
  writeFileInParts,
  hasFile: async (path) => new File(Paths.document, path).exists,
  computeFileSha256: async (path) => new File(Paths.document, path).digest('SHA-256'),
  getFileUri: async (path) => new File(Paths.document, path).uri,
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    // `list` would create a native object for each of thousands of photos.
    return directory.exists ? (directory.info().files ?? []) : [];
  },
  async getDirectoryByteCount(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? (directory.size ?? 0) : 0;
  },
  getFreeByteCount: async () => Paths.availableDiskSpace,
  deleteFile: async (path) => deleteIfExists(new File(Paths.document, path)),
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

async function pickFiles(): Promise<ExternalEntry[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name, isDirectory: false }));
}

/** Moves the file that `writeContent` creates to `path`, so that `path` is never partly written. */
function writeAtomically(path: string, writeContent: (file: File) => Promise<void>): Promise<void> {
  return runInTemporaryDirectory(async (directory) => {
    const target = new File(Paths.document, path);
    const temporaryFile = new File(directory, target.name);
    await writeContent(temporaryFile);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(target, { overwrite: true });
  });
}

function writeFileInParts(
  path: string,
  writeParts: (append: AppendBytes) => Promise<void>,
): Promise<void> {
  return writeAtomically(path, async (file) => {
    file.create();
    await writeParts((bytes) => file.write(bytes, { append: true }));
  });
}

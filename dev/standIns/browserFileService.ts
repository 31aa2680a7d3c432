import { Asset } from 'expo-asset';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

import {
  assertByteCountWithinLimit,
  type ExternalFile,
  type FileService,
  type PickerFilter,
} from '@/services/FileService';

import { computeSha256 } from './computeSha256';
import sampleAssetId from '../../assets/sample/ashby-family.ged';

const ACCEPTED_EXTENSIONS: Record<PickerFilter, string> = {
  gedcomTypes: '.ged,.gedcom,.gdz,.zip',
  anyType: '',
};

const fileStore = createStore('goldbough-files', 'files');

export const browserFileService: FileService = {
  pickFile,
  async readExternalFile({ uri, fileName }, maxByteCount) {
    const blob = await (await fetch(uri)).blob();
    assertByteCountWithinLimit(blob.size, maxByteCount);
    return { fileName: fileName ?? uri, bytes: new Uint8Array(await blob.arrayBuffer()) };
  },
  async readSampleFile() {
    const response = await fetch(Asset.fromModule(sampleAssetId).uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  readFile,
  writeFile: (path, bytes) => set(path, bytes.slice(), fileStore),
  hasFile: async (path) => (await keys(fileStore)).includes(path),
  computeFileSha256: async (path) => computeSha256(await readFile(path)),
  getFileUri: async (path) => URL.createObjectURL(new Blob([await readFile(path)])),
  async listDirectory(path) {
    const entryNames = (await listPathsUnder(path)).map((filePath) =>
      filePath.slice(path.length + 1).replace(/\/.*/, ''),
    );
    return [...new Set(entryNames)];
  },
  async getDirectoryByteCount(path) {
    const contents = await Promise.all((await listPathsUnder(path)).map(readFile));
    return contents.reduce((total, bytes) => total + bytes.length, 0);
  },
  deleteDirectory: async (path) => delMany(await listPathsUnder(path), fileStore),
  // The stand-ins write no temporary files.
  deleteTemporaryFiles: () => Promise.resolve(),
};

export function createExternalFile(file: File): ExternalFile {
  return { uri: URL.createObjectURL(file), fileName: file.name };
}

function pickFile(filter: PickerFilter): Promise<ExternalFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED_EXTENSIONS[filter];
  input.hidden = true;
  document.body.append(input);
  return new Promise((resolve) => {
    function resolveWithSelection(): void {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? createExternalFile(file) : null);
    }
    input.addEventListener('change', resolveWithSelection);
    input.addEventListener('cancel', resolveWithSelection);
    input.click();
  });
}

async function readFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(path, fileStore);
  if (!bytes) throw new Error(`No file exists at path ${path}`);
  return bytes;
}

async function listPathsUnder(directoryPath: string): Promise<string[]> {
  return (await keys<string>(fileStore)).filter((path) => path.startsWith(`${directoryPath}/`));
}

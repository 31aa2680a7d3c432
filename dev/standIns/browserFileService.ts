import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { FileService } from '@/services/FileService';

import { browserExternalFiles, getExternalFile } from './browserExternalFiles';
import { computeSha256 } from './computeSha256';
import { fetchBundledAsset } from './fetchBundledAsset';
import sampleAssetId from '../../assets/sample/ashby-family.gdz';

const fileStore = createStore('goldbough-files', 'files');
/** A file keeps its URI while the page lives, as it does on a device. */
const objectUrlsByPath = new Map<string, string>();

export const browserFileService: FileService = {
  ...browserExternalFiles,
  copyExternalFile: async (uri, path) =>
    writeBlob(path, new Blob([await getExternalFile(uri).arrayBuffer()])),
  readSampleFile: () => fetchBundledAsset(sampleAssetId),
  readFile,
  writeFile: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
  async writeFileInParts(path, writeParts) {
    const parts: Blob[] = [];
    await writeParts(async (bytes) => void parts.push(new Blob([bytes.slice()])));
    await writeBlob(path, new Blob(parts));
  },
  hasFile: async (path) => (await get(path, fileStore)) !== undefined,
  computeFileSha256: async (path) => computeSha256(await readFile(path)),
  async getFileUri(path) {
    const url = objectUrlsByPath.get(path) ?? URL.createObjectURL(await readBlob(path));
    objectUrlsByPath.set(path, url);
    return url;
  },
  async listDirectory(path) {
    const entryNames = (await listPathsUnder(path)).map((filePath) =>
      filePath.slice(path.length + 1).replace(/\/.*/, ''),
    );
    return [...new Set(entryNames)];
  },
  async getDirectoryByteCount(path) {
    const blobs = await Promise.all((await listPathsUnder(path)).map(readBlob));
    return blobs.reduce((total, { size }) => total + size, 0);
  },
  async getFreeByteCount() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  deleteFile: (path) => del(path, fileStore),
  deleteDirectory: async (path) => delMany(await listPathsUnder(path), fileStore),
  // The stand-ins write no temporary files.
  deleteTemporaryFiles: () => Promise.resolve(),
};

function writeBlob(path: string, blob: Blob): Promise<void> {
  objectUrlsByPath.delete(path);
  return set(path, blob, fileStore);
}

async function readBlob(path: string): Promise<Blob> {
  const content = await get<BlobPart>(path, fileStore);
  if (!content) throw new Error(`No file exists at path ${path}`);
  return new Blob([content]);
}

async function readFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await readBlob(path)).arrayBuffer());
}

async function listPathsUnder(directoryPath: string): Promise<string[]> {
  return (await keys<string>(fileStore)).filter((path) => path.startsWith(`${directoryPath}/`));
}

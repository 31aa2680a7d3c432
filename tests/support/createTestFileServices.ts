import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  assertByteCountWithinLimit,
  openBytes,
  type ExternalEntry,
  type ExternalFile,
  type ExternalFileContent,
  type FileService,
  type IncomingFileService,
} from '@/services/FileService';

import { buildGedcomText, type TreeSpec } from '../builders/buildGedcomText';

const SAMPLE_FILE_PATH = path.join(__dirname, '../../assets/sample/ashby-family.gdz');
const DEFAULT_FILE_NAME = 'family.ged';

export type FileContent = string | Uint8Array | TreeSpec;

/** In-memory file services, with controls that act as the user and as other apps. */
export function createTestFileServices() {
  const storedFiles = new Map<string, Uint8Array>();
  const externalFiles = new Map<string, ExternalFileContent>();
  const listeners = new Set<(file: ExternalFile) => void>();
  const pickedFiles: ExternalFile[] = [];
  const launchFiles: ExternalFile[] = [];
  const pickedDirectories: ExternalEntry[] = [];
  const pickedSelections: ExternalEntry[][] = [];
  /** Holds the URIs that are open, or picked and not yet released. */
  const retainedUris = new Set<string>();
  let capacityByteCount = Infinity;

  function createExternalFile(content: FileContent, fileName = DEFAULT_FILE_NAME): ExternalFile {
    const uri = `content://documents/${externalFiles.size}`;
    externalFiles.set(uri, { fileName, bytes: encodeFileContent(content) });
    return { uri, fileName };
  }

  /** Returns the URI of a new directory with `contentsByPath`. */
  function createExternalDirectory(contentsByPath: Record<string, FileContent>) {
    const directoryUri = `content://trees/${externalFiles.size}`;
    for (const [filePath, content] of Object.entries(contentsByPath)) {
      const file = { fileName: path.basename(filePath), bytes: encodeFileContent(content) };
      externalFiles.set(`${directoryUri}/${filePath}`, file);
    }
    return directoryUri;
  }

  function listExternalDirectory(directoryUri: string) {
    return listChildNames([...externalFiles.keys()], directoryUri).map((name) => {
      const uri = `${directoryUri}/${name}`;
      return { uri, name, isDirectory: !externalFiles.has(uri) };
    });
  }

  function getUsedByteCount() {
    return [...storedFiles.values()].reduce((total, { length }) => total + length, 0);
  }

  async function writeFile(filePath: string, bytes: Uint8Array) {
    if (getUsedByteCount() + bytes.length > capacityByteCount) throw new Error('No space left');
    storedFiles.set(filePath, bytes);
  }

  function listPathsUnder(directoryPath: string) {
    return [...storedFiles.keys()].filter((filePath) => filePath.startsWith(`${directoryPath}/`));
  }

  const files: FileService = {
    pickFile: async () => pickedFiles.shift() ?? null,
    async pickFiles() {
      const entries = pickedSelections.shift() ?? [];
      for (const { uri } of entries) retainedUris.add(uri);
      return entries;
    },
    pickDirectory: async () => pickedDirectories.shift() ?? null,
    async openExternalFile({ uri }, maxByteCount) {
      const content = getRequiredValue(externalFiles, uri);
      assertByteCountWithinLimit(content.bytes.length, maxByteCount);
      retainedUris.add(uri);
      return { ...openBytes(content), close: async () => void retainedUris.delete(uri) };
    },
    listExternalDirectory: async (uri) => listExternalDirectory(uri),
    getExternalFileInfo: async (uri) => ({
      byteCount: getRequiredValue(externalFiles, uri).bytes.length,
      modifiedAtMs: 1,
    }),
    copyExternalFile: async (uri, filePath) =>
      writeFile(filePath, getRequiredValue(externalFiles, uri).bytes),
    releaseExternalFile: async (uri) => void retainedUris.delete(uri),
    readSampleFile: async () => new Uint8Array(readFileSync(SAMPLE_FILE_PATH)),
    readFile: async (filePath) => getRequiredValue(storedFiles, filePath),
    writeFile,
    async writeFileInParts(filePath, writeParts) {
      const parts: Uint8Array[] = [];
      await writeParts(async (bytes) => void parts.push(bytes));
      await writeFile(filePath, new Uint8Array(Buffer.concat(parts)));
    },
    hasFile: async (filePath) => storedFiles.has(filePath),
    computeFileSha256: async (filePath) => computeSha256(getRequiredValue(storedFiles, filePath)),
    getFileUri: async (filePath) => `file:///storage/${filePath}`,
    listDirectory: async (directoryPath) => listChildNames([...storedFiles.keys()], directoryPath),
    getDirectoryByteCount: async (directoryPath) =>
      listPathsUnder(directoryPath).reduce(
        (total, filePath) => total + getRequiredValue(storedFiles, filePath).length,
        0,
      ),
    getFreeByteCount: async () => capacityByteCount - getUsedByteCount(),
    deleteFile: async (filePath) => void storedFiles.delete(filePath),
    async deleteDirectory(directoryPath) {
      for (const filePath of listPathsUnder(directoryPath)) storedFiles.delete(filePath);
    },
    deleteTemporaryFiles: jest.fn(async () => {}),
  };

  const incomingFiles: IncomingFileService = {
    getLaunchFile: async () => launchFiles.shift() ?? null,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    files,
    incomingFiles,
    storedFiles,
    retainedUris,
    createExternalFile,
    /** Sets the result of the next `pickDirectory` call. The paths are relative to the directory. */
    setPickedDirectory(contentsByPath: Record<string, FileContent>, name = 'Picked') {
      pickedDirectories.push({
        uri: createExternalDirectory(contentsByPath),
        name,
        isDirectory: true,
      });
    },
    setPickedFiles(contentsByName: Record<string, FileContent>) {
      pickedSelections.push(listExternalDirectory(createExternalDirectory(contentsByName)));
    },
    /** Later writes use up this space, and fail beyond it. */
    setFreeByteCount(byteCount: number) {
      capacityByteCount = getUsedByteCount() + byteCount;
    },
    /** Sets the result of the next `pickFile` call. Without one, the picker is cancelled. */
    setPickedFile(content: FileContent, fileName?: string) {
      pickedFiles.push(createExternalFile(content, fileName));
    },
    setLaunchFile(content: FileContent, fileName?: string) {
      launchFiles.push(createExternalFile(content, fileName));
    },
    sendIncomingFile(content: FileContent, fileName?: string) {
      const file = createExternalFile(content, fileName);
      for (const listener of listeners) listener(file);
    },
  };
}

export function computeSha256(content: string | Uint8Array) {
  return createHash('sha256').update(content).digest('hex');
}

function encodeFileContent(content: FileContent): Uint8Array {
  if (ArrayBuffer.isView(content)) return content;
  return new TextEncoder().encode(typeof content === 'string' ? content : buildGedcomText(content));
}

function listChildNames(filePaths: string[], directoryPath: string) {
  const names = filePaths
    .filter((filePath) => filePath.startsWith(`${directoryPath}/`))
    .map((filePath) => filePath.slice(directoryPath.length + 1).replace(/\/.*/, ''));
  return [...new Set(names)];
}

function getRequiredValue<Value>(values: Map<string, Value>, key: string) {
  const value = values.get(key);
  if (value === undefined) throw new Error(`No file exists at ${key}`);
  return value;
}

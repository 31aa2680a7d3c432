import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  assertByteCountWithinLimit,
  type ExternalFile,
  type ExternalFileContent,
  type FileService,
  type IncomingFileService,
} from '@/services/FileService';

import { buildGedcomText, type TreeSpec } from '../builders/buildGedcomText';

const SAMPLE_FILE_PATH = path.join(__dirname, '../../assets/sample/ashby-family.ged');
const DEFAULT_FILE_NAME = 'family.ged';

export type FileContent = string | Uint8Array | TreeSpec;

/** In-memory file services, with controls that act as the user and as other apps. */
export function createTestFileServices() {
  const storedFiles = new Map<string, Uint8Array>();
  const externalFiles = new Map<string, ExternalFileContent>();
  const listeners = new Set<(file: ExternalFile) => void>();
  const pickedFiles: ExternalFile[] = [];
  const launchFiles: ExternalFile[] = [];

  function createExternalFile(content: FileContent, fileName = DEFAULT_FILE_NAME): ExternalFile {
    const uri = `content://documents/${externalFiles.size}`;
    externalFiles.set(uri, { fileName, bytes: encodeFileContent(content) });
    return { uri, fileName };
  }

  function listPathsUnder(directoryPath: string) {
    return [...storedFiles.keys()].filter((filePath) => filePath.startsWith(`${directoryPath}/`));
  }

  const files: FileService = {
    pickFile: async () => pickedFiles.shift() ?? null,
    async readExternalFile({ uri }, maxByteCount) {
      const content = getRequiredValue(externalFiles, uri);
      assertByteCountWithinLimit(content.bytes.length, maxByteCount);
      return content;
    },
    readSampleFile: async () => new Uint8Array(readFileSync(SAMPLE_FILE_PATH)),
    readFile: async (filePath) => getRequiredValue(storedFiles, filePath),
    writeFile: async (filePath, bytes) => void storedFiles.set(filePath, bytes),
    hasFile: async (filePath) => storedFiles.has(filePath),
    computeFileSha256: async (filePath) => computeSha256(getRequiredValue(storedFiles, filePath)),
    getFileUri: async (filePath) => `file:///storage/${filePath}`,
    async listDirectory(directoryPath) {
      const entryNames = listPathsUnder(directoryPath).map((filePath) =>
        filePath.slice(directoryPath.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(entryNames)];
    },
    getDirectoryByteCount: async (directoryPath) =>
      listPathsUnder(directoryPath).reduce(
        (total, filePath) => total + getRequiredValue(storedFiles, filePath).length,
        0,
      ),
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
    createExternalFile,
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

function getRequiredValue<Value>(values: Map<string, Value>, key: string) {
  const value = values.get(key);
  if (value === undefined) throw new Error(`No file exists at ${key}`);
  return value;
}

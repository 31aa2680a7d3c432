import { sliceRange, type ByteRange } from '@/domain/gedcom/archive/ReadingTask';

/** A file outside the app's storage. Access to it is temporary. */
export interface ExternalFile {
  readonly uri: string;
  /** Null when only reading the file reveals its name, as for an Android content URI. */
  readonly fileName: string | null;
}

export interface ExternalFileContent {
  readonly fileName: string;
  readonly bytes: Uint8Array;
}

/** An external file that is read by byte range, one read at a time. */
export interface OpenedFile {
  /** Null when the system reveals the name only through a copy, and the file is too large for one. */
  readonly fileName: string | null;
  readonly byteCount: number;
  /** Returns fewer bytes than `length` only at the end of the file. */
  readonly readRange: (range: ByteRange) => Promise<Uint8Array>;
  /** Also deletes any copy that the app or the system has made. Never rejects. */
  readonly close: () => Promise<void>;
}

/** A picked file or directory, or a child of a picked directory. */
export interface ExternalEntry {
  readonly uri: string;
  readonly name: string;
  readonly isDirectory: boolean;
}

interface ExternalFileInfo {
  /** 0 when the provider does not state it. */
  readonly byteCount: number;
  readonly modifiedAtMs: number | null;
}

export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

export type PickerFilter = 'gedcomTypes' | 'anyType';

export class FileTooLargeError extends Error {
  constructor(byteCount: number, maxByteCount: number) {
    super(`The file has ${byteCount} bytes, which exceeds maxByteCount ${maxByteCount}`);
    this.name = 'FileTooLargeError';
  }
}

export class NotEnoughSpaceError extends Error {
  /** How much more space is needed. */
  readonly requiredByteCount: number;

  constructor(requiredByteCount: number) {
    super(`The storage lacks ${requiredByteCount} bytes`);
    this.name = 'NotEnoughSpaceError';
    this.requiredByteCount = requiredByteCount;
  }
}

/** Stays free, so that notes can still be saved after an import. */
export const RESERVED_BYTE_COUNT = 20 * 1024 * 1024;

export function assertSpaceAvailable(byteCount: number, freeByteCount: number): void {
  const requiredByteCount = byteCount + RESERVED_BYTE_COUNT - freeByteCount;
  if (requiredByteCount > 0) throw new NotEnoughSpaceError(requiredByteCount);
}

export function openBytes({ fileName, bytes }: ExternalFileContent): OpenedFile {
  return {
    fileName,
    byteCount: bytes.length,
    readRange: async (range) => sliceRange(bytes, range),
    close: () => Promise.resolve(),
  };
}

export function assertByteCountWithinLimit(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) throw new FileTooLargeError(byteCount, maxByteCount);
}

/** Every `path` is relative to the app's storage, whose absolute location changes on iOS updates. */
export interface FileService {
  /** Opens the system document picker. Returns null when the user cancels. */
  pickFile(filter: PickerFilter): Promise<ExternalFile | null>;
  /** Returns no file when the user cancels. Each file must be passed to `releaseExternalFile`. */
  pickFiles(): Promise<readonly ExternalEntry[]>;
  /** Returns null when the user cancels. */
  pickDirectory(): Promise<ExternalEntry | null>;
  /**
   * Rejects with `FileTooLargeError` above `maxByteCount`, and with `NotEnoughSpaceError` when the
   * source cannot seek and its temporary copy would not fit.
   */
  openExternalFile(file: ExternalFile, maxByteCount: number): Promise<OpenedFile>;
  listExternalDirectory(uri: string): Promise<readonly ExternalEntry[]>;
  getExternalFileInfo(uri: string): Promise<ExternalFileInfo>;
  /** Copies off the JavaScript thread, with the guarantees of `writeFile`. */
  copyExternalFile(uri: string, path: string): Promise<void>;
  /** Deletes the copy that the system made for the picker, and never the user's own file. */
  releaseExternalFile(uri: string): Promise<void>;
  readSampleFile(): Promise<Uint8Array>;

  readFile(path: string): Promise<Uint8Array>;
  /**
   * Creates missing directories. A failure or a crash never leaves a partial file at `path`, but it
   * may leave none: an existing file is deleted just before the new one takes its name.
   */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Like `writeFile`, with the bytes that `writeParts` appends. Writes nothing if that rejects. */
  writeFileInParts(path: string, writeParts: (append: AppendBytes) => Promise<void>): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Streams the file off the JavaScript thread. Returns the digest in lower-case hexadecimal. */
  computeFileSha256(path: string): Promise<string>;
  /** Returns a URI from which an image component can load the file. */
  getFileUri(path: string): Promise<string>;
  /** Returns the names of the directory's entries, or none when it does not exist. */
  listDirectory(path: string): Promise<readonly string[]>;
  /** Returns the size of all files under the directory, or 0 when it does not exist. */
  getDirectoryByteCount(path: string): Promise<number>;
  getFreeByteCount(): Promise<number>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes the directory with its contents. Does nothing when it does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Deletes the files that importing, sharing and printing have left behind. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface IncomingFileService {
  /** Returns the file with which another app launched this one, if any. */
  getLaunchFile(): Promise<ExternalFile | null>;
  /** Calls `listener` for each file that arrives while the app runs. Returns the unsubscriber. */
  subscribe(listener: (file: ExternalFile) => void): () => void;
}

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

export type PickerFilter = 'gedcomTypes' | 'anyType';

export class FileTooLargeError extends Error {
  constructor(byteCount: number, maxByteCount: number) {
    super(`The file has ${byteCount} bytes, which exceeds maxByteCount ${maxByteCount}`);
    this.name = 'FileTooLargeError';
  }
}

export function assertByteCountWithinLimit(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) throw new FileTooLargeError(byteCount, maxByteCount);
}

/** Every `path` is relative to the app's storage, whose absolute location changes on iOS updates. */
export interface FileService {
  /** Opens the system document picker. Returns null when the user cancels. */
  pickFile(filter: PickerFilter): Promise<ExternalFile | null>;
  /** Rejects with `FileTooLargeError` before loading more than `maxByteCount` into memory. */
  readExternalFile(file: ExternalFile, maxByteCount: number): Promise<ExternalFileContent>;
  readSampleFile(): Promise<Uint8Array>;

  readFile(path: string): Promise<Uint8Array>;
  /** Creates missing directories. A failure never leaves a partial file at `path`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Streams the file off the JavaScript thread. Returns the digest in lower-case hexadecimal. */
  computeFileSha256(path: string): Promise<string>;
  /** Returns a URI from which an image component can load the file. */
  getFileUri(path: string): Promise<string>;
  /** Returns the names of the directory's entries, or none when it does not exist. */
  listDirectory(path: string): Promise<readonly string[]>;
  /** Returns the size of all files under the directory, or 0 when it does not exist. */
  getDirectoryByteCount(path: string): Promise<number>;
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

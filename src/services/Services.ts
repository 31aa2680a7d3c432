import type { Photo } from '@/domain/analysis/photos/readPortraits';
import type { Size } from '@/domain/model/geometry';

import type { FileService, IncomingFileService } from './FileService';

/** The calls take batches, because iOS rewrites one file of all short values on every write. */
export interface KeyValueStorage {
  /** Returns one `[key, value]` entry for each of `keys`, in their order. */
  getItems(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  /** `entries` must not be empty. */
  setItems(entries: readonly (readonly [string, string])[]): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

export interface HashingService {
  /** Returns the digest in lower-case hexadecimal. Rejects when the device's storage is full. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}

/** A file that leaves the app. */
export interface OutputFile {
  readonly fileName: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
}

export interface StoredDocument {
  /** From the media catalog. */
  readonly uri: string;
  /** The name that the viewer shows. It may hold any text. */
  readonly fileName: string;
}

export interface SharingService {
  /** Opens the system viewer, or the share sheet when the device has no viewer for the type. */
  openDocument(document: StoredDocument): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  shareFile(file: OutputFile): Promise<void>;
  /**
   * Asks for a directory and writes `file` there without overwriting an existing file.
   * Returns the name under which it was saved, or null when the user cancels.
   */
  saveFile(file: OutputFile): Promise<string | null>;
}

/** An HTML document whose pages all have one size, in whole points. */
export interface PrintJob {
  readonly html: string;
  readonly pageSize: Size;
}

/** The web view that renders a job cannot read the app's files, so its HTML holds fonts and images. */
export interface PrintingService {
  /** Returns the Base64 of a bundled font file. */
  readFont(assetId: number): Promise<string>;
  /** Returns the data URI of a square image that holds only what a portrait shows of `photo`. */
  renderPortrait(photo: Pick<Photo, 'uri' | 'crop'>, sidePixels: number): Promise<string>;
  /** Opens the system print dialog. Resolves also when the user cancels. */
  printPdf(job: PrintJob): Promise<void>;
  /** Renders `job` to a PDF named `fileName` and opens the share sheet. */
  sharePdf(job: PrintJob, fileName: string): Promise<void>;
}

export type AssetName = 'baseMap' | 'gazetteer';

export interface AssetService {
  /** Reads a data file that is bundled with the app. */
  readAsset(name: AssetName): Promise<Uint8Array>;
}

export interface HapticsService {
  playLightImpact(): void;
}

export interface AppearanceService {
  /** Sets the theme of what the system draws for the app, such as the keyboard and text menus. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}

export interface LocaleService {
  /** Returns ISO 639 codes, the most preferred first. The system's per-app language leads. */
  getLanguageCodes(): readonly string[];
  /** Returns an ISO 3166 code, such as `US`. */
  getRegionCode(): string | null;
  /** Calls `listener` when either may have changed. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export interface Clock {
  getCurrentDate(): Date;
}

/** Everything that the app needs from the device. An entry point provides it. */
export interface Services {
  readonly files: FileService;
  readonly incomingFiles: IncomingFileService;
  readonly keyValueStorage: KeyValueStorage;
  readonly hashing: HashingService;
  readonly sharing: SharingService;
  readonly printing: PrintingService;
  readonly assets: AssetService;
  readonly haptics: HapticsService;
  readonly appearance: AppearanceService;
  readonly locale: LocaleService;
  readonly clock: Clock;
}

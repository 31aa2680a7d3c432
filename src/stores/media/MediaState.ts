import type { MediaCatalog } from '@/domain/analysis/photos/mediaCatalog';

/** Counts distinct FILE values. */
export interface MediaSummary {
  /** The values that are not web addresses. */
  readonly localCount: number;
  readonly matchedCount: number;
  /** The local values without a stored file, in file order. */
  readonly missingPaths: readonly string[];
  readonly remoteCount: number;
  /** How many of `missingPaths` an interrupted import had found. `finishImport` stores them. */
  readonly unfinishedCount: number;
}

export interface MediaProgress {
  readonly storedCount: number;
  /** 0 while the source is listed and matched. */
  readonly totalCount: number;
}

/** `archiveCorrupt` includes an entry that expands beyond its stated size. */
export type SkipReason = 'archiveCorrupt' | 'archiveUnsupported' | 'copyFailed';

export type MediaFailure =
  /** `requiredByteCount` is how much more space the user must free. */
  | { readonly reason: 'notEnoughSpace'; readonly requiredByteCount: number }
  /** The other files are stored. */
  | { readonly reason: 'filesSkipped'; readonly skippedCounts: ReadonlyMap<SkipReason, number> }
  /** `unreadable`: the picker or the source failed. `notSaved`: a write failed. */
  | { readonly reason: 'unreadable' | 'notSaved' };

/** Another listed tree, whose stored media match the most of this tree's missing ones. */
export interface EarlierExport {
  readonly fileHash: string;
  readonly fileName: string;
  readonly matchedCount: number;
}

export interface MediaData {
  /** Grows during an import. */
  readonly catalog: MediaCatalog;
  /** Null without an open tree, and until its references are listed. */
  readonly summary: MediaSummary | null;
  readonly activeImport: MediaProgress | null;
  readonly failure: MediaFailure | null;
  readonly earlierExport: EarlierExport | null;
}

/**
 * The media of the open tree. The actions never reject: they report through `failure`. Those that
 * open a picker resolve to false when the user cancels it, and otherwise when the import has ended.
 */
export interface MediaState extends MediaData {
  addDirectory(): Promise<boolean>;
  addFiles(): Promise<boolean>;
  /**
   * Asks for the source of the interrupted import again, and skips the files that are stored.
   * An archive opens like any picked file.
   */
  finishImport(): Promise<boolean>;
  /** Shares the files of `earlierExport` without copying them. */
  keepEarlierMedia(): Promise<void>;
  /** Keeps what is stored so far. The rest counts as unfinished. */
  cancelImport(): void;
  dismissFailure(): void;
}

import type { MediaCandidate } from '@/domain/analysis/photos/matchMediaPaths';

export const MEDIA_SOURCE_KINDS = ['archive', 'directory', 'files'] as const;
export type MediaSourceKind = (typeof MEDIA_SOURCE_KINDS)[number];

export interface SourceFileIdentity {
  readonly byteCount: number;
  /** Letters, digits and hyphens. With the name and the size, it identifies the content. */
  readonly version: string;
}

export interface SourceFile extends MediaCandidate {
  /** The first of `paths`. */
  readonly path: string;
  getIdentity(): Promise<SourceFileIdentity>;
  /** Writes the file to `path` in the app's storage, whole or not at all. */
  copyTo(path: string, signal: AbortSignal): Promise<void>;
}

export interface SourceListing {
  readonly files: readonly SourceFile[];
  /** The directory among the files' paths from which relative references start. */
  readonly baseDirectory: string;
}

/** An archive, a picked directory or picked files. */
export interface MediaSource {
  readonly kind: MediaSourceKind;
  listFiles(signal: AbortSignal): Promise<SourceListing>;
  /** Never rejects. */
  close(): Promise<void>;
}

import type { StoreApi } from 'zustand/vanilla';

import type { TextEncoding } from '@/domain/model/TextEncoding';
import type { ExternalFile, ExternalFileContent } from '@/services/FileService';
import type { Services } from '@/services/Services';
import type { RecentFile } from '@/storage/schemas';

import type { FilePreferencesState } from '../createFilePreferencesStore';
import type { KnownFilesState } from '../createKnownFilesStore';
import type { RecentsState } from '../createRecentsStore';
import type { SettingsState } from '../createSettingsStore';
import type { MediaController } from '../media/createMediaStore';
import type { OpenFile } from '../OpenFile';
import type { ImportFailureReason } from './ImportError';

export interface ImportRequest {
  /**
   * `foreground` shows the progress screen and ends on the Tree tab, `encodingChange` shows it
   * and stays on the current screen, and `background` blocks nothing.
   */
  readonly mode: 'foreground' | 'encodingChange' | 'background';
  /** Null for an incoming file, whose name is known only after it is read. */
  readonly fileName: string | null;
  /** Null unless the file is a recent one. */
  readonly fileHash: string | null;
}

export interface ActiveImport extends ImportRequest {
  /** Between 0 and 1. */
  readonly progress: number;
}

export interface ImportFailure {
  readonly fileName: string | null;
  readonly reason: ImportFailureReason;
}

/** An action that opens a file replaces the active import and reports through `importFailure`. */
export interface OpenFileState {
  readonly openFile: OpenFile | null;
  readonly activeImport: ActiveImport | null;
  readonly importFailure: ImportFailure | null;
  /** A backup that arrived in place of a tree, until the user decides whether to restore it. */
  readonly incomingBackup: ExternalFileContent | null;
  /**
   * Opens the file that launched the app, or else the last one. Later calls do nothing. A copy that
   * has lost its row and its name is listed as `fallbackFileName`.
   */
  handleLaunch(fallbackFileName: string): Promise<void>;
  /** Resolves when the media of an archive, which follow the tree, are imported too. */
  importFile(file: ExternalFile): Promise<void>;
  importSample(fileName: string): Promise<void>;
  reopenFile(file: RecentFile): Promise<void>;
  /** Parses the open file again and stores `encoding`; null selects the declared one. */
  reopenWithEncoding(encoding: TextEncoding | null): Promise<void>;
  cancelImport(): void;
  dismissImportFailure(): void;
  dismissIncomingBackup(): void;
  closeFile(): void;
  /** Removes the row now and its copy after the Undo period. Returns the Undo action. */
  removeRecentFile(file: RecentFile, options: { onDeleteFailure: () => void }): () => void;
  /** Closes the open file and deletes all copies and temporary files. Rejects on a failure. */
  deleteAllFiles(): Promise<void>;
}

export interface OpenFileDependencies {
  readonly services: Services;
  readonly media: MediaController;
  readonly recents: StoreApi<RecentsState>;
  readonly knownFiles: StoreApi<KnownFilesState>;
  readonly settings: StoreApi<SettingsState>;
  readonly filePreferences: StoreApi<FilePreferencesState>;
}

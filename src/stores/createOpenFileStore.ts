import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TextEncoding } from '@/domain/model/TextEncoding';
import { openBytes, type ExternalFile, type OpenedFile } from '@/services/FileService';
import type { RecentFile } from '@/storage/schemas';

import { selectSettings } from './createSettingsStore';
import { createImportRunner } from './fileImport/createImportRunner';
import { createRecentFileManager } from './fileImport/createRecentFileManager';
import { deleteAllCopies } from './fileImport/importedCopies';
import { rethrowWithReason } from './fileImport/ImportError';
import { importFile } from './fileImport/importFile';
import { loadRecentFile } from './fileImport/loadRecentFile';
import type {
  ImportRequest,
  OpenFileDependencies,
  OpenFileState,
} from './fileImport/OpenFileState';
import { openTreeFile } from './fileImport/readTreeFile';
import { relistCopies } from './fileImport/relistCopies';

export type { OpenFileState };

export function createOpenFileStore(dependencies: OpenFileDependencies): StoreApi<OpenFileState> {
  const { services, media, recents, settings, filePreferences } = dependencies;
  const { files, incomingFiles } = services;

  return createStore<OpenFileState>()((set, get, store) => {
    const recentFiles = createRecentFileManager(dependencies, isImportingNewFile);
    const runner = createImportRunner(dependencies, recentFiles, store);
    const relistController = new AbortController();
    /** Settles when every import, also an aborted one, has stopped writing files. */
    let fileWrites: Promise<unknown> = Promise.resolve();
    let isLaunchHandled = false;
    /** The file that was open before this launch. It reopens when another import opens nothing. */
    let lastRunFileId: string | null = null;

    function isImportingNewFile(): boolean {
      return get().activeImport?.fileHash === null;
    }

    async function importContent(
      fileName: string | null,
      openSource: () => Promise<OpenedFile>,
    ): Promise<void> {
      await runner.runImport({ mode: 'foreground', fileName, fileHash: null }, async (context) => {
        const source = await openSource().catch(rethrowWithReason('unreadable'));
        const importing = importFile(source, context, (incomingBackup) => {
          runner.cancelImport();
          set({ incomingBackup });
        });
        fileWrites = Promise.allSettled([fileWrites, importing]).then(() => undefined);
        return importing;
      });
      await media.waitUntilIdle();
      await Promise.allSettled([recentFiles.deleteUnusedCopies(), reopenLastRunFile()]);
    }

    function importExternalFile(file: ExternalFile): Promise<void> {
      return importContent(file.fileName, () => openTreeFile(files, file));
    }

    async function reopenInMode(file: RecentFile, mode: ImportRequest['mode']): Promise<void> {
      const request = { mode, fileName: file.fileName, fileHash: file.contentHash };
      await runner.runImport(request, (context) => loadRecentFile(request, context));
    }

    async function reopenInBackgroundIfIdle(file: RecentFile): Promise<void> {
      if (!get().openFile && !get().activeImport) await reopenInMode(file, 'background');
    }

    async function reopenLastRunFile(): Promise<void> {
      const file = recents.getState().records.get(lastRunFileId ?? '');
      if (file && !file.isRemoved) await reopenInBackgroundIfIdle(file);
    }

    async function reopenWithEncoding(encoding: TextEncoding | null): Promise<void> {
      const { openFile } = get();
      if (!openFile) return;
      const { fileHash, fileName } = openFile;
      const isOpened = await runner.runImport(
        { mode: 'encodingChange', fileName, fileHash },
        (context) =>
          loadRecentFile({ fileHash, fileName }, { ...context, getChosenEncoding: () => encoding }),
      );
      if (!isOpened) return;
      await filePreferences.getState().updatePreferences(fileHash, { chosenEncoding: encoding });
    }

    async function handleLaunch(fallbackFileName: string): Promise<void> {
      if (isLaunchHandled) return;
      isLaunchHandled = true;
      lastRunFileId = selectSettings(settings.getState()).lastFileId;
      const launchFile = await incomingFiles.getLaunchFile().catch(() => {
        set({ importFailure: { fileName: null, reason: 'unreadable' } });
        return null;
      });
      if (launchFile) await importExternalFile(launchFile);
      // A failed clean-up needs no message, because the next launch repeats it.
      await Promise.allSettled([
        !isImportingNewFile() &&
          !media.store.getState().activeImport &&
          files.deleteTemporaryFiles(),
        recentFiles.deleteUnusedCopies(),
        recentFiles.refreshAvailability(),
        reopenLastRunFile(),
      ]);
      await relistCopies(dependencies, fallbackFileName, relistController.signal).then(
        reopenLastRunFile,
        () => undefined,
      );
    }

    function closeFile(): void {
      lastRunFileId = null;
      runner.closeFile();
    }

    return {
      openFile: null,
      activeImport: null,
      importFailure: null,
      incomingBackup: null,
      handleLaunch,
      importFile: importExternalFile,
      importSample: (fileName) =>
        importContent(fileName, async () =>
          openBytes({ fileName, bytes: await files.readSampleFile() }),
        ),
      async reopenFile(file) {
        await reopenInMode(file, 'foreground');
        if (file.id !== lastRunFileId) await reopenLastRunFile();
      },
      reopenWithEncoding,
      cancelImport: runner.cancelImport,
      dismissImportFailure: () => set({ importFailure: null }),
      dismissIncomingBackup: () => set({ incomingBackup: null }),
      closeFile,
      removeRecentFile(file, { onDeleteFailure }) {
        const wasOpen = (get().openFile ?? get().activeImport)?.fileHash === file.contentHash;
        if (wasOpen) closeFile();
        const restoreRow = recentFiles.removeFile(file, onDeleteFailure);
        return function undoRemoval() {
          restoreRow();
          if (wasOpen) void reopenInBackgroundIfIdle(file);
        };
      },
      async deleteAllFiles() {
        closeFile();
        relistController.abort();
        await Promise.all([fileWrites, media.waitUntilIdle()]);
        await Promise.all([deleteAllCopies(files), files.deleteTemporaryFiles()]);
      },
    };
  });
}

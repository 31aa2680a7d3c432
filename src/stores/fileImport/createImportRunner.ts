import type { StoreApi } from 'zustand/vanilla';

import { searchIndex } from '@/domain/analysis/search/searchIndex';
import type { TextEncoding } from '@/domain/model/TextEncoding';
import { runChunkedTask } from '@/domain/task/runChunkedTask';
import { throttleProgress } from '@/domain/task/throttleProgress';

import type { RecentFileManager } from './createRecentFileManager';
import { getFailureReason } from './ImportError';
import type { LoadContext, LoadedFile } from './LoadContext';
import type { ImportRequest, OpenFileDependencies, OpenFileState } from './OpenFileState';
import { selectChosenEncoding } from '../createFilePreferencesStore';

type FileLoader = (context: LoadContext) => Promise<LoadedFile>;

/** Runs one import at a time, and publishes its progress and outcome in the store. */
interface ImportRunner {
  /** Aborts the active import. Resolves to whether the file opened, and never rejects. */
  runImport(request: ImportRequest, loadFile: FileLoader): Promise<boolean>;
  cancelImport(): void;
  closeFile(): void;
}

export function createImportRunner(
  { services, media, settings, filePreferences }: OpenFileDependencies,
  recentFiles: RecentFileManager,
  { getState, setState }: StoreApi<OpenFileState>,
): ImportRunner {
  let importController = new AbortController();
  let indexController = new AbortController();
  let openCount = 0;

  async function runImport(request: ImportRequest, loadFile: FileLoader): Promise<boolean> {
    importController.abort();
    importController = new AbortController();
    const { signal } = importController;
    setState({ activeImport: { ...request, progress: 0 } });
    if (request.mode !== 'background') setState({ importFailure: null });

    const onProgress = throttleProgress((progress) => {
      if (!signal.aborted) setState({ activeImport: { ...request, progress } });
    });

    // This write also lets the progress screen render before the first blocking native call.
    const isCrashGuardSaved = await saveLastFileId();
    if (!signal.aborted && !isCrashGuardSaved && request.mode === 'background') cancelImport();
    if (signal.aborted) return false;

    try {
      const file = await loadFile({ services, signal, onProgress, getChosenEncoding });
      if (signal.aborted) {
        await file.mediaSource?.close();
        return false;
      }
      await handleSuccess(file);
      return true;
    } catch (error) {
      if (!signal.aborted) await handleFailure(request, error);
      return false;
    }
  }

  function getChosenEncoding(fileHash: string): TextEncoding | null {
    return selectChosenEncoding(filePreferences.getState(), fileHash);
  }

  async function handleSuccess({ mediaSource, ...file }: LoadedFile): Promise<void> {
    openCount += 1;
    const recording = recentFiles.recordOpenedFile(file);
    media.openTree(file, mediaSource);
    setState({ openFile: { ...file, openId: openCount }, activeImport: null });
    startSearchIndex(file);
    await Promise.all([recording, saveLastFileId()]);
  }

  async function handleFailure(
    { mode, fileName, fileHash }: ImportRequest,
    error: unknown,
  ): Promise<void> {
    const reason = getFailureReason(error);
    // The row on Home already reports an unavailable copy.
    const isSilent = mode === 'background' && reason === 'copyUnavailable';
    const importFailure = isSilent ? getState().importFailure : { fileName, reason };
    setState({ activeImport: null, importFailure });
    if (fileHash !== null && reason === 'copyUnavailable') {
      await recentFiles.setAvailability(fileHash, false);
    }
    await saveLastFileId();
  }

  function startSearchIndex({ tree }: LoadedFile): void {
    indexController.abort();
    indexController = new AbortController();
    // The first search resumes an unfinished build, and reports its failure.
    const options = { signal: indexController.signal, isBackground: () => true };
    runChunkedTask(searchIndex.load(tree), options).catch(() => undefined);
  }

  /** Saves null during an import, so that a crash cannot make the next launch repeat it. */
  function saveLastFileId(): Promise<boolean> {
    const { activeImport, openFile } = getState();
    const lastFileId = openFile && !activeImport ? openFile.fileHash : null;
    return settings.getState().updateSettings({ lastFileId });
  }

  function cancelImport(): void {
    importController.abort();
    setState({ activeImport: null });
    void saveLastFileId();
  }

  function closeFile(): void {
    indexController.abort();
    media.closeTree();
    setState({ openFile: null });
    cancelImport();
  }

  return { runImport, cancelImport, closeFile };
}

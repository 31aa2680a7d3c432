import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExternalFile, FileService } from '@/services/FileService';

import { createImportListener } from './createImportListener';
import { describeFailure } from './describeFailure';
import { findEarlierMedia } from './findEarlierMedia';
import { importMedia } from './importMedia';
import { loadCatalog, summarizeMedia } from './loadMedia';
import type { MediaContext } from './MediaContext';
import {
  readManifest,
  readUnfinishedImport,
  writeManifest,
  type ManifestItem,
} from './mediaManifest';
import type { MediaSource } from './MediaSource';
import type { MediaData, MediaFailure, MediaState } from './MediaState';
import { pickDirectory, pickFiles } from './pickMediaSource';
import { selectRecentFiles, type RecentsState } from '../createRecentsStore';
import type { OpenFile } from '../OpenFile';

const NO_MEDIA: MediaData = {
  catalog: new Map(),
  summary: null,
  activeImport: null,
  failure: null,
  earlierExport: null,
};

/** The side of the media store that the import flow drives. */
export interface MediaController {
  readonly store: StoreApi<MediaState>;
  /** Loads the tree's media, then imports and closes `source`. Cancels another tree's import. */
  openTree(file: Pick<OpenFile, 'fileHash' | 'tree'>, source?: MediaSource): void;
  closeTree(): void;
  /** Runs `job` between imports. An import counts on the stored files that it found at its start. */
  enqueue(job: () => Promise<void>): Promise<void>;
  /** Resolves when the work queued so far, also cancelled work, has stopped writing files. */
  waitUntilIdle(): Promise<void>;
}

/** `importArchive` opens the tree of an archive, which then hands its media to `openTree`. */
export function createMediaStore(
  files: FileService,
  recents: StoreApi<RecentsState>,
  importArchive: (file: ExternalFile) => Promise<void>,
): MediaController {
  let openContext: MediaContext | null = null;
  let treeController = new AbortController();
  let importController = new AbortController();
  let earlierItems: readonly ManifestItem[] = [];
  let isPickerOpen = false;
  /** One job runs at a time, since each rewrites the manifest. */
  let queue = Promise.resolve();

  const store = createStore<MediaState>()((set) => ({
    ...NO_MEDIA,
    addDirectory: () => pickAndImport(pickDirectory),
    addFiles: () => pickAndImport(pickFiles),
    finishImport,
    keepEarlierMedia,
    cancelImport: () => importController.abort(),
    dismissFailure: () => set({ failure: null }),
  }));

  function enqueue(job: () => Promise<void>): Promise<void> {
    const result = queue.then(job);
    queue = result.catch(() => undefined);
    return result;
  }

  function publish({ signal }: MediaContext, changes: Partial<MediaData>): void {
    if (!signal.aborted) store.setState(changes);
  }

  async function reloadMedia(context: MediaContext): Promise<void> {
    try {
      const manifest = await readManifest(files, context.fileHash);
      const catalog = await loadCatalog(context, manifest);
      if (catalog.size + store.getState().catalog.size > 0) publish(context, { catalog });
      const summary = await summarizeMedia(context, manifest, catalog);
      const recentFiles = selectRecentFiles(recents.getState());
      const earlierMedia = await findEarlierMedia(context, summary.missingPaths, recentFiles).catch(
        () => null,
      );
      earlierItems = earlierMedia?.items ?? [];
      publish(context, { summary, earlierExport: earlierMedia?.earlierExport ?? null });
    } catch {
      // After a read error the state stays as it is, so that nothing is reported as missing.
    }
  }

  function runImport(context: MediaContext, source: MediaSource): Promise<void> {
    importController.abort();
    const controller = new AbortController();
    const { signal } = controller;
    importController = controller;
    publish(context, { activeImport: { storedCount: 0, totalCount: 0 }, failure: null });

    return enqueue(async () => {
      const listener = createImportListener(store, signal);
      const failure = await importMedia({ ...context, signal }, source, listener).then(
        (skippedCounts): MediaFailure | null =>
          skippedCounts.size > 0 ? { reason: 'filesSkipped', skippedCounts } : null,
        (error: unknown) => (signal.aborted ? null : describeFailure(error)),
      );
      await source.close();
      await reloadMedia(context);
      if (importController === controller) publish(context, { activeImport: null, failure });
    });
  }

  /** Resolves to null while a picker is open, since the native picker rejects a second call. */
  async function openPicker<Result>(pick: () => Promise<Result | null>): Promise<Result | null> {
    if (isPickerOpen) return null;
    isPickerOpen = true;
    try {
      return await pick();
    } finally {
      isPickerOpen = false;
    }
  }

  async function pickAndImport(pickSource: typeof pickFiles): Promise<boolean> {
    const context = openContext;
    if (!context) return false;
    try {
      const source = await openPicker(() => pickSource(files));
      if (!source) return false;
      // Another tree can open while the picker is shown.
      await (context.signal.aborted ? source.close() : runImport(context, source));
    } catch (error) {
      publish(context, { failure: describeFailure(error, 'unreadable') });
    }
    return true;
  }

  async function finishImport(): Promise<boolean> {
    const context = openContext;
    if (!context) return false;
    try {
      const sourceKind = await readUnfinishedImport(files, context.fileHash);
      if (sourceKind === 'directory') return await pickAndImport(pickDirectory);
      if (sourceKind === 'files') return await pickAndImport(pickFiles);
      const archive = await openPicker(() => files.pickFile('gedcomTypes'));
      if (!archive) return false;
      // The user may pick the archive of another tree, whose photos must not go to this one.
      await importArchive(archive);
    } catch (error) {
      publish(context, { failure: describeFailure(error, 'unreadable') });
    }
    return true;
  }

  async function keepEarlierMedia(): Promise<void> {
    const context = openContext;
    if (!context || !store.getState().earlierExport) return;
    // The reload can offer another export, which a second call must not accept.
    publish(context, { earlierExport: null });
    await enqueue(async () => {
      if (context.signal.aborted) return;
      const { fileHash } = context;
      const failure = await readManifest(files, fileHash)
        .then((manifest) => writeManifest(files, fileHash, [...manifest, ...earlierItems]))
        .then(() => null, describeFailure);
      await reloadMedia(context);
      publish(context, { failure });
    });
  }

  function closeTree(): void {
    treeController.abort();
    importController.abort();
    treeController = new AbortController();
    openContext = null;
    store.setState(NO_MEDIA);
  }

  return {
    store,
    openTree({ fileHash, tree }, source) {
      if (fileHash !== openContext?.fileHash) closeTree();
      const context = { files, fileHash, tree, signal: treeController.signal };
      openContext = context;
      void enqueue(() => reloadMedia(context));
      if (source) void runImport(context, source);
    },
    closeTree,
    enqueue,
    waitUntilIdle: () => queue,
  };
}

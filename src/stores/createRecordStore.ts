import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DataProblem, Repository, StoredRecord, WriteRefusal } from '@/storage/Repository';

export type ReadProblem = DataProblem | 'readError';
type SaveProblem = WriteRefusal | 'writeError';

/**
 * The records of one type. An edit appears in `records` at once and stays there when its write
 * fails. No action rejects: those that write resolve to whether everything is saved.
 */
export interface RecordState<Item> {
  readonly records: ReadonlyMap<string, Item>;
  readonly readProblem: ReadProblem | null;
  /** The cause of the last write's failure, or null when it succeeded. */
  readonly saveProblem: SaveProblem | null;
  /** The number of consecutive failed writes. */
  readonly saveFailureCount: number;
  /** Reads the storage, unless a read has already succeeded. Resolves to false on a read error. */
  loadRecords(): Promise<boolean>;
  /** Edits `records` in memory only, until the next `saveChanges`. */
  stageChanges(records: readonly Item[], removedIds?: readonly string[]): void;
  saveChanges(): Promise<boolean>;
  putRecords(records: readonly Item[]): Promise<boolean>;
  removeRecords(ids: readonly string[]): Promise<boolean>;
  /**
   * Waits for running writes, and holds back all later storage access. The returned function drops
   * the records and the unsaved edits from memory, and ends the suspension.
   */
  suspendStorageAccess(): Promise<() => void>;
}

export type RecordStore<Item> = Pick<StoreApi<RecordState<Item>>, 'getState' | 'subscribe'>;

interface RecordStoreOptions<Item extends StoredRecord, Actions> {
  readonly repository: Repository<Item>;
  readonly createActions: (getState: () => RecordState<Item>) => Actions;
  /** Called after the records are read. It may stage changes, which the next write saves. */
  readonly onLoad?: (state: RecordState<Item>) => void;
}

export function createRecordStore<Item extends StoredRecord, Actions extends object>({
  repository,
  createActions,
  onLoad,
}: RecordStoreOptions<Item, Actions>): StoreApi<RecordState<Item> & Actions> {
  return createStore<RecordState<Item> & Actions>()((set, get) => {
    const unsavedIds = new Set<string>();
    let isLoaded = false;
    let lastOperation: Promise<unknown> = Promise.resolve();

    function updateState(update: Partial<RecordState<Item>>): void {
      set((state) => ({ ...state, ...update }));
    }

    /** Serialises storage access, so that an older write never overtakes a newer one. */
    function enqueueOperation<Result>(operation: () => Promise<Result> | Result): Promise<Result> {
      const result = lastOperation.then(operation);
      lastOperation = result;
      return result;
    }

    async function loadOnce(): Promise<boolean> {
      if (isLoaded) return true;
      const result = await repository.load().catch(() => null);
      if (!result) {
        updateState({ readProblem: 'readError' });
        return false;
      }
      const records = new Map(result.records.map((record) => [record.id, record]));
      // These records were created while the storage was unreadable.
      for (const [id, unsaved] of get().records)
        records.set(id, { ...records.get(id), ...unsaved });
      isLoaded = true;
      updateState({ records, readProblem: result.problem });
      onLoad?.(get());
      return true;
    }

    async function writeUnsavedRecords(): Promise<SaveProblem | null> {
      const changedIds = [...unsavedIds];
      unsavedIds.clear();
      const problem = await repository
        .save(get().records, changedIds)
        .catch((): SaveProblem => 'writeError');
      if (problem) for (const id of changedIds) unsavedIds.add(id);
      return problem;
    }

    async function saveUnsavedRecords(): Promise<boolean> {
      if (unsavedIds.size === 0) return true;
      const saveProblem = (await loadOnce()) ? await writeUnsavedRecords() : 'writeError';
      updateState({ saveProblem, saveFailureCount: saveProblem ? get().saveFailureCount + 1 : 0 });
      return saveProblem === null;
    }

    function stageChanges(
      changedRecords: readonly Item[],
      removedIds: readonly string[] = [],
    ): void {
      const records = new Map(get().records);
      for (const record of changedRecords) {
        records.set(record.id, record);
        unsavedIds.add(record.id);
      }
      for (const id of removedIds) {
        if (records.delete(id)) unsavedIds.add(id);
      }
      updateState({ records });
    }

    function resetState(): void {
      isLoaded = false;
      unsavedIds.clear();
      updateState({
        records: new Map(),
        readProblem: null,
        saveProblem: null,
        saveFailureCount: 0,
      });
    }

    function suspendStorageAccess(): Promise<() => void> {
      const runningOperations = lastOperation;
      return new Promise((resolveSuspension) => {
        lastOperation = new Promise<void>((resume) => {
          void runningOperations.then(() =>
            resolveSuspension(function resetStore() {
              resetState();
              resume();
            }),
          );
        });
      });
    }

    return {
      ...createActions(get),
      records: new Map(),
      readProblem: null,
      saveProblem: null,
      saveFailureCount: 0,
      loadRecords: () => enqueueOperation(loadOnce),
      suspendStorageAccess,
      saveChanges: () => enqueueOperation(saveUnsavedRecords),
      stageChanges,
      putRecords(records) {
        stageChanges(records);
        return enqueueOperation(saveUnsavedRecords);
      },
      removeRecords(ids) {
        stageChanges([], ids);
        return enqueueOperation(saveUnsavedRecords);
      },
    };
  });
}

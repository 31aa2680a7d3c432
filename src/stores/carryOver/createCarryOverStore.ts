import { createStore, type StoreApi } from 'zustand/vanilla';

import { createFingerprint } from '@/domain/analysis/matching/createFingerprint';
import type { Person } from '@/domain/model/records';
import { runChunkedTask, type RunOptions } from '@/domain/task/runChunkedTask';
import { getFileKey } from '@/storage/recordIds';

import { createLinks, findOutdatedLinks } from './createLinks';
import { findOffer, type Offer } from './findOffer';
import { matchUnlinkedPeople, type Matches } from './matchUnlinkedPeople';
import { selectItems, type CarryOverItem } from './planCarryOver';
import type { AnnotationsState } from '../annotations/createAnnotationsStore';
import { addMatchedLinks, refreshFingerprints, setManualLink } from '../annotations/editLinks';
import { removeLink } from '../annotations/removeLinks';
import type { FilePreferencesState } from '../createFilePreferencesStore';
import type { OpenFileState } from '../createOpenFileStore';
import type { OpenFile } from '../OpenFile';

/** The actions that change links resolve to whether the change is saved. */
export interface CarryOverState {
  /** The open file's unanswered offer. */
  readonly offer: Offer | null;
  /** Refreshes the open file's fingerprints and searches for its offer. Every open calls it. */
  checkOpenFile(): Promise<void>;
  closeOffer(file: OpenFile): Promise<boolean>;
  /** Repeats the offer of every file, since restored or corrected fingerprints may match there. */
  reopenOffers(): Promise<boolean>;
  matchPeople(file: OpenFile, options: RunOptions): Promise<Matches>;
  /** Links the `matched` people of `items`, and then closes the offer. */
  acceptMatches(file: OpenFile, items: readonly CarryOverItem[]): Promise<boolean>;
  /** A null `target` skips the person in `file`, or removes their link. */
  setLink(file: OpenFile, personId: string, target: Person | null): Promise<boolean>;
}

interface CarryOverDependencies {
  readonly openFile: StoreApi<OpenFileState>;
  readonly annotations: StoreApi<AnnotationsState>;
  readonly filePreferences: StoreApi<FilePreferencesState>;
}

export function createCarryOverStore({
  openFile,
  annotations,
  filePreferences,
}: CarryOverDependencies): StoreApi<CarryOverState> {
  return createStore<CarryOverState>()((set) => {
    let checkController = new AbortController();

    openFile.subscribe(({ openFile: file }, { openFile: previousFile }) => {
      if (file === previousFile) return;
      const isSameFile = file && file.fileHash === previousFile?.fileHash;
      if (isSameFile && file.tree.encoding !== previousFile.tree.encoding) void reopenOffers();
      void checkOpenFile();
    });

    function saveOfferAsClosed({ fileHash }: OpenFile): Promise<boolean> {
      const { updatePreferences } = filePreferences.getState();
      return updatePreferences(fileHash, { isCarryOverOfferClosed: true });
    }

    function reopenOffers(): Promise<boolean> {
      const { records, putRecords } = filePreferences.getState();
      const closedOffers = [...records.values()].filter((file) => file.isCarryOverOfferClosed);
      return putRecords(closedOffers.map((file) => ({ ...file, isCarryOverOfferClosed: false })));
    }

    function matchPeople(file: OpenFile, options: RunOptions): Promise<Matches> {
      const { assignedXrefs } = filePreferences.getState().records.get(file.fileHash) ?? {};
      const matching = matchUnlinkedPeople(annotations.getState().records, file, assignedXrefs);
      return runChunkedTask(matching, options);
    }

    async function refreshAndSearch(file: OpenFile, signal: AbortSignal): Promise<void> {
      const { records, applyEdit } = annotations.getState();
      const options = { signal, isBackground: () => true };
      const links = await runChunkedTask(findOutdatedLinks(records, file), options);
      if (signal.aborted) return;
      if (links.length > 0)
        await applyEdit((draft) => refreshFingerprints(draft, getFileKey(file.fileHash), links));

      if (filePreferences.getState().records.get(file.fileHash)?.isCarryOverOfferClosed) return;
      const matches = await matchPeople(file, options);
      const search = findOffer(annotations.getState().records, file, matches);
      const offer = await runChunkedTask(search, options);
      if (!signal.aborted) set({ offer });
    }

    async function checkOpenFile(): Promise<void> {
      checkController.abort();
      checkController = new AbortController();
      set({ offer: null });
      const file = openFile.getState().openFile;
      // The user has not asked for this search, so its failure is not reported.
      if (file) await refreshAndSearch(file, checkController.signal).catch(() => undefined);
    }

    return {
      offer: null,
      checkOpenFile,
      reopenOffers,
      matchPeople,
      closeOffer(file) {
        set({ offer: null });
        return saveOfferAsClosed(file);
      },
      async acceptMatches(file, items) {
        set({ offer: null });
        const targets = selectItems(items, 'matched').flatMap(({ person, target }) =>
          target ? [[person.id, target] as const] : [],
        );
        const links = await runChunkedTask(createLinks(file, new Map(targets)));
        const { applyEdit } = annotations.getState();
        const isSaved = await applyEdit((draft) => addMatchedLinks(draft, file.fileHash, links));
        // "Delete all app data" closes the file, and its preferences must not outlast that.
        if (isSaved && openFile.getState().openFile) await saveOfferAsClosed(file);
        return isSaved;
      },
      setLink: ({ fileHash, tree }, personId, target) =>
        annotations.getState().applyEdit((draft) => {
          if (!target) return removeLink(draft, getFileKey(fileHash), personId);
          const fingerprint = createFingerprint(tree, target);
          setManualLink(draft, fileHash, { personId, xref: target.xref, fingerprint });
        }),
    };
  });
}

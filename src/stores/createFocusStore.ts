import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Person } from '@/domain/model/records';
import { getPartners } from '@/domain/model/relatives';

import type { AnnotationsState } from './annotations/createAnnotationsStore';
import { getFileAnnotations } from './annotations/fileAnnotations';
import type { FilePreferencesState } from './createFilePreferencesStore';
import type { OpenFileState } from './createOpenFileStore';
import type { OpenFile } from './OpenFile';

export interface FocusState {
  /** A person of the open file; null exactly when no file is open. */
  readonly focusPerson: Person | null;
  /** The earlier focus people since the file was opened, oldest first. */
  readonly history: readonly Person[];
  /** The number of requests to bring the focus person into view at a readable scale. */
  readonly centerRequestCount: number;
  /** The index into `getParentSets(person)` that the user chose since the file was opened. */
  readonly parentSetIndexes: ReadonlyMap<Person, number>;
  selectParentSet(person: Person, index: number): void;
  /** Also requests that the chart is centred, even if `person` already is the focus. */
  setFocusPerson(person: Person): void;
  /** Moves the focus to a person who is visible in the chart, which keeps its scale. */
  moveFocusWithinChart(person: Person): void;
  returnToPreviousFocus(): void;
}

interface FocusDependencies {
  readonly openFile: StoreApi<OpenFileState>;
  readonly filePreferences: StoreApi<FilePreferencesState>;
  readonly annotations: StoreApi<AnnotationsState>;
}

export function createFocusStore({
  openFile,
  filePreferences,
  annotations,
}: FocusDependencies): StoreApi<FocusState> {
  function findInitialFocus({ fileHash, tree }: OpenFile): Person | null {
    const lastFocusXref = filePreferences.getState().records.get(fileHash)?.lastFocusXref;
    const { homeXref } = getFileAnnotations(annotations.getState().records, fileHash);
    return (
      tree.peopleByXref.get(lastFocusXref ?? '') ??
      tree.peopleByXref.get(homeXref ?? '') ??
      tree.people.find(hasFamilyLink) ??
      tree.people[0] ??
      null
    );
  }

  return createStore<FocusState>()((set, get) => {
    openFile.subscribe(({ openFile: file }, previousState) => {
      if (file?.tree === previousState.openFile?.tree) return;
      set({
        focusPerson: file && findInitialFocus(file),
        history: [],
        parentSetIndexes: new Map(),
      });
    });

    function moveFocus(person: Person, history: readonly Person[]): void {
      const file = openFile.getState().openFile;
      // A gesture or animation can finish after another file has replaced the person's file.
      if (file?.tree.people[person.index] !== person) return;
      set({ focusPerson: person, history });
      void filePreferences
        .getState()
        .updatePreferences(file.fileHash, { lastFocusXref: person.xref });
    }

    function pushFocus(person: Person): void {
      const { focusPerson, history } = get();
      if (focusPerson && focusPerson !== person) moveFocus(person, [...history, focusPerson]);
    }

    function requestCentering(): void {
      set({ centerRequestCount: get().centerRequestCount + 1 });
    }

    return {
      focusPerson: null,
      history: [],
      centerRequestCount: 0,
      parentSetIndexes: new Map(),
      selectParentSet(person, index) {
        set({ parentSetIndexes: new Map(get().parentSetIndexes).set(person, index) });
      },
      setFocusPerson(person) {
        pushFocus(person);
        requestCentering();
      },
      moveFocusWithinChart(person) {
        if (person === get().focusPerson) requestCentering();
        else pushFocus(person);
      },
      returnToPreviousFocus() {
        const { history } = get();
        const previousPerson = history.at(-1);
        if (previousPerson) moveFocus(previousPerson, history.slice(0, -1));
      },
    };
  });
}

/** A family whose only member is `person` links them to nobody. */
function hasFamilyLink(person: Person): boolean {
  const families = [...person.familyAsSpouse, ...person.familyAsChild.map((link) => link.family)];
  return families.some((family) => getPartners(family).length + family.childLinks.length > 1);
}

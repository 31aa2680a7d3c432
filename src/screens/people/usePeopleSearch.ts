import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import {
  filterPeople,
  type FilteredPeople,
  type PeopleFilter,
} from '@/domain/analysis/search/filterPeople';
import { buildSurnameList, type SurnameList } from '@/domain/analysis/surnames/buildSurnameList';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import type { TaskState } from '@/hooks/useAsyncTask';
import { useSearchTask } from '@/hooks/useSearchTask';
import { selectFileRecords } from '@/stores/annotations/selectFileRecords';
import type { OpenFile } from '@/stores/OpenFile';
import { useBookmarksStore } from '@/stores/StoresContext';

export interface SearchOptions {
  readonly query: string;
  readonly view: 'all' | 'surnames';
  readonly isBroad: boolean;
  readonly isBookmarkedOnly: boolean;
}

export interface SearchResult extends FilteredPeople {
  /** The surnames of `people`; null unless the view is `surnames`. */
  readonly surnameList: SurnameList | null;
}

export function usePeopleSearch(
  { tree, fileHash }: OpenFile,
  options: SearchOptions,
  isDebouncing: boolean,
): TaskState<SearchResult> {
  const { query, view, isBroad, isBookmarkedOnly } = options;
  // Null while the filter is off, so that a bookmark change re-renders only its own star.
  const xrefs = useBookmarksStore(
    useShallow((state) =>
      isBookmarkedOnly ? selectFileRecords(state, fileHash).map(({ xref }) => xref) : null,
    ),
  );
  const createTask = useCallback(
    () => buildSearchResult(tree, { query, isBroad, xrefs }, view),
    [tree, query, isBroad, xrefs, view],
  );
  return useSearchTask(createTask, isDebouncing);
}

function* buildSearchResult(
  tree: FamilyTree,
  filter: PeopleFilter,
  view: SearchOptions['view'],
): ChunkedTask<SearchResult> {
  const result = yield* scaleProgress(filterPeople(tree, filter), 0, 0.9);
  if (view === 'all') return { ...result, surnameList: null };
  const surnameList = yield* scaleProgress(buildSurnameList(tree, result.people), 0.9, 1);
  return { ...result, surnameList };
}

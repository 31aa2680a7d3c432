import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { selectMembers, type ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
import {
  filterPeople,
  type FilteredPeople,
  type PeopleFilter,
} from '@/domain/analysis/search/filterPeople';
import { buildSurnameList, type SurnameList } from '@/domain/analysis/surnames/buildSurnameList';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import type { TreeIndex } from '@/domain/task/TreeIndex';
import type { TaskState } from '@/hooks/useAsyncTask';
import { useScopedTask } from '@/hooks/usePersonScope';
import type { OpenFile } from '@/stores/OpenFile';
import { useFileAnnotations } from '@/stores/StoresContext';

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
  { tree }: OpenFile,
  options: SearchOptions,
  membersIndex: TreeIndex<ScopeMembers>,
  isDebouncing: boolean,
): TaskState<SearchResult> {
  const { query, view, isBroad, isBookmarkedOnly } = options;
  // Null while the filter is off, so that a bookmark change re-renders only its own star.
  const xrefs = useFileAnnotations(
    useShallow(({ bookmarkedXrefs }) => (isBookmarkedOnly ? [...bookmarkedXrefs] : null)),
  );
  const createTask = useCallback(
    (members: ScopeMembers) => buildSearchResult(tree, { query, isBroad, xrefs }, view, members),
    [tree, query, isBroad, xrefs, view],
  );
  return useScopedTask(tree, membersIndex, createTask, isDebouncing);
}

function* buildSearchResult(
  tree: FamilyTree,
  filter: PeopleFilter,
  view: SearchOptions['view'],
  members: ScopeMembers,
): ChunkedTask<SearchResult> {
  const matches = yield* scaleProgress(filterPeople(tree, filter), 0, 0.8);
  const people = yield* scaleProgress(selectMembers(matches.people, members), 0.8, 0.9);
  const result = { ...matches, people };
  if (view === 'all') return { ...result, surnameList: null };
  const surnameList = yield* scaleProgress(buildSurnameList(tree, result.people), 0.9, 1);
  return { ...result, surnameList };
}

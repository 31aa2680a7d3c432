import { useCallback, useState } from 'react';

import type { ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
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
import { usePeopleFilter, type PeopleSearch } from '@/hooks/usePeopleFilter';
import { useScopedTask } from '@/hooks/usePersonScope';

export interface SearchOptions extends PeopleSearch {
  readonly view: 'all' | 'surnames';
}

export interface SearchResult extends FilteredPeople {
  /** The surnames of `people`; null unless the view is `surnames`. */
  readonly surnameList: SurnameList | null;
}

interface PeopleSearchState {
  readonly task: TaskState<SearchResult>;
  /** While `task` holds only the first matches, the progress of the rest; otherwise null. */
  readonly remainingProgress: number | null;
}

interface PartialResult {
  readonly filter: PeopleFilter;
  readonly membersIndex: TreeIndex<ScopeMembers>;
  readonly result: SearchResult;
}

export function usePeopleSearch(
  tree: FamilyTree,
  options: SearchOptions,
  membersIndex: TreeIndex<ScopeMembers>,
  isDebouncing: boolean,
): PeopleSearchState {
  const { view } = options;
  const filter = usePeopleFilter(options);
  const [partial, setPartial] = useState<PartialResult | null>(null);
  const createTask = useCallback(
    (members: ScopeMembers) => {
      if (view === 'surnames') return findSurnames(tree, { ...filter, members, order: 'name' });
      return findPeople(tree, { ...filter, members }, (result) => {
        if (result.people.length > 0) setPartial({ filter, membersIndex, result });
      });
    },
    [tree, filter, view, membersIndex],
  );
  const task = useScopedTask(tree, membersIndex, createTask, isDebouncing);

  const isCurrent =
    view === 'all' && partial?.filter === filter && partial.membersIndex === membersIndex;
  if (task.status !== 'running' || !isCurrent) return { task, remainingProgress: null };
  return {
    task: { status: 'done', result: partial.result, retry: task.retry },
    remainingProgress: task.progress,
  };
}

function* findPeople(
  tree: FamilyTree,
  filter: PeopleFilter,
  onPartialResult: (result: SearchResult) => void,
): ChunkedTask<SearchResult> {
  const result = yield* filterPeople(tree, filter, (partialResult) =>
    onPartialResult({ ...partialResult, surnameList: null }),
  );
  return { ...result, surnameList: null };
}

function* findSurnames(tree: FamilyTree, filter: PeopleFilter): ChunkedTask<SearchResult> {
  const result = yield* scaleProgress(filterPeople(tree, filter), 0, 0.9);
  const surnameList = yield* scaleProgress(buildSurnameList(tree, result.people), 0.9, 1);
  return { ...result, groups: null, surnameList };
}

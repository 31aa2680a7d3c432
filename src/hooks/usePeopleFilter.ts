import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { PeopleOrder } from '@/domain/analysis/scope/sortPeople';
import type { PeopleFilter } from '@/domain/analysis/search/filterPeople';
import { useFileAnnotations } from '@/stores/StoresContext';

/** The choices on the People tab besides the scope. A route can carry them. */
export interface PeopleSearch {
  readonly query: string;
  readonly isBroad: boolean;
  readonly isBookmarkedOnly: boolean;
  readonly order: PeopleOrder;
}

export const EMPTY_SEARCH: PeopleSearch = {
  query: '',
  isBroad: false,
  isBookmarkedOnly: false,
  order: 'name',
};

/** Returns the memoised filter for `search`, with the bookmarks and notes of the open file. */
export function usePeopleFilter(search: PeopleSearch): PeopleFilter {
  const { query, isBroad, isBookmarkedOnly, order } = search;
  // Null while the filter is off, so that a bookmark change re-renders only its own star.
  const xrefs = useFileAnnotations(
    useShallow(({ bookmarkedXrefs }) => (isBookmarkedOnly ? [...bookmarkedXrefs] : null)),
  );
  const userNotes = useFileAnnotations(
    useShallow(({ noteTextsByXref }) => (isBroad ? noteTextsByXref : undefined)),
  );
  return useMemo(
    () => ({ query, isBroad, xrefs, order, userNotes }),
    [query, isBroad, xrefs, order, userNotes],
  );
}

import { useCallback, useEffect, useRef, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 150;

interface DebouncedQuery {
  readonly query: string;
  /** Follows `query` once that has not changed for `SEARCH_DEBOUNCE_MS`. */
  readonly debouncedQuery: string;
  readonly setQuery: (query: string) => void;
}

/** Holds the text of a search field. The interval starts at the keystroke, not after its render. */
export function useDebouncedQuery(initialQuery = ''): DebouncedQuery {
  const [query, setImmediateQuery] = useState(initialQuery);
  const [debouncedQuery, setDebouncedQuery] = useState(initialQuery);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const setQuery = useCallback((newQuery: string) => {
    setImmediateQuery(newQuery);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setDebouncedQuery(newQuery), SEARCH_DEBOUNCE_MS);
  }, []);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  return { query, debouncedQuery, setQuery };
}

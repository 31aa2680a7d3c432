import { memo, type ReactNode } from 'react';

import { PeopleList } from '@/components/people/PeopleList';
import { useOpenPerson } from '@/hooks/useAppNavigation';

import { formatMatchReasons } from './formatMatchReasons';
import { SurnameIndexList } from './SurnameIndexList';
import type { SearchResult } from './usePeopleSearch';

interface PeopleResultsProps {
  readonly result: SearchResult;
}

/** Memoised, so that a keystroke renders no rows before its search has finished. */
export const PeopleResults = memo(function PeopleResults({
  result: { filter, words, people, explainMatch, surnameList },
}: PeopleResultsProps): ReactNode {
  const openPerson = useOpenPerson();
  if (surnameList) return <SurnameIndexList list={surnameList} words={words} />;
  return (
    <PeopleList
      people={people}
      words={words}
      formatReason={(person) => formatMatchReasons(explainMatch(person))}
      onSelect={openPerson}
      // Removing a star from the filtered list keeps the scroll position.
      resetKey={[filter.query, filter.isBroad, filter.xrefs === null].join()}
    />
  );
});

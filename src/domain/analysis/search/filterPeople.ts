import { findMatchReasons, type MatchReason } from './findMatchReasons';
import { searchBroadly } from './searchBroadly';
import { searchPeople } from './searchPeople';
import { termIndex } from './termIndex';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { splitFoldedWords } from '../../text/foldText';

export interface PeopleFilter {
  readonly query: string;
  /** Selects the broader search in place of the name search. */
  readonly isBroad: boolean;
  /** Limits the result to these people, unless null. */
  readonly xrefs: readonly string[] | null;
}

interface Matches {
  readonly people: readonly Person[];
  /** Returns no reasons for the name search. */
  readonly explainMatch: (person: Person) => MatchReason[];
}

export interface FilteredPeople extends Matches {
  readonly filter: PeopleFilter;
  /** The folded words of the query. */
  readonly words: readonly string[];
}

export function* filterPeople(tree: FamilyTree, filter: PeopleFilter): ChunkedTask<FilteredPeople> {
  const words = splitFoldedWords(filter.query);
  const findMatches = filter.isBroad ? findBroadMatches : findNameMatches;
  const matches = yield* scaleProgress(findMatches(tree, words), 0, 0.95);
  if (filter.xrefs === null) return { ...matches, filter, words };

  const xrefs = new Set(filter.xrefs);
  const selectPeople = filterInBatches(matches.people, (person) => xrefs.has(person.xref));
  return { ...matches, filter, words, people: yield* scaleProgress(selectPeople, 0.95, 1) };
}

function* findNameMatches(tree: FamilyTree, words: readonly string[]): ChunkedTask<Matches> {
  return { people: yield* searchPeople(tree, words), explainMatch: () => [] };
}

function* findBroadMatches(tree: FamilyTree, words: readonly string[]): ChunkedTask<Matches> {
  const index = yield* scaleProgress(termIndex.load(tree), 0, 0.95);
  return {
    people: yield* scaleProgress(searchBroadly(index, words), 0.95, 1),
    explainMatch: (person) => findMatchReasons(index, person, words),
  };
}

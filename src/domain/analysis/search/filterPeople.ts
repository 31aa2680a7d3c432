import { findMatchReasons, type MatchReason } from './findMatchReasons';
import { findPlaceMatches, type PlaceMatch } from './findPlaceMatches';
import { searchBroadly, type UserNotes } from './searchBroadly';
import { searchPeople } from './searchPeople';
import { partialTermIndex, termIndex, type TermIndex } from './termIndex';
import { splitWordsAndRanges } from './yearRanges';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { splitFoldedWords } from '../../text/foldText';
import { createEveryoneMembers, selectMembers, type ScopeMembers } from '../scope/ScopeMembers';
import { sortPeople, type PeopleOrder } from '../scope/sortPeople';

const NO_USER_NOTES: UserNotes = new Map();

/** The interval between two partial results doubles, so that they cost little in total. */
const FIRST_PARTIAL_RESULT_INTERVAL = 0.05;

export interface PeopleFilter {
  readonly query: string;
  /** Selects the broader search in place of the name search. */
  readonly isBroad: boolean;
  /** Limits the result to these people, unless null. */
  readonly xrefs: readonly string[] | null;
  /** Defaults to everyone. */
  readonly members?: ScopeMembers;
  /** Defaults to `name`, in which the broader search lists the best matches first. */
  readonly order?: PeopleOrder;
  /** For the broader search. */
  readonly userNotes?: UserNotes;
}

export interface MatchGroups {
  readonly names: readonly Person[];
  /** The people who match some word only in a fact or a note. */
  readonly facts: readonly Person[];
  /** Empty in a partial result, and under `xrefs`. */
  readonly places: readonly PlaceMatch[];
  readonly explainMatch: (person: Person) => MatchReason[];
}

export interface FilteredPeople {
  readonly filter: PeopleFilter;
  /** The folded words of the query. */
  readonly words: readonly string[];
  readonly people: readonly Person[];
  /** Null for the name search, and for an empty query. */
  readonly groups: MatchGroups | null;
}

interface GroupedPeople extends FilteredPeople {
  readonly groups: MatchGroups;
}

/** `onPartialResult` receives the matches so far, while the broader search builds its index. */
export function* filterPeople(
  tree: FamilyTree,
  filter: PeopleFilter,
  onPartialResult?: (result: FilteredPeople) => void,
): ChunkedTask<FilteredPeople> {
  const words = (filter.isBroad ? splitWordsAndRanges : splitFoldedWords)(filter.query);
  if (!filter.isBroad || words.length === 0) {
    const matches = yield* scaleProgress(searchPeople(tree, words), 0, 0.8);
    const people = yield* scaleProgress(selectAndSort(tree, matches, filter), 0.8, 1);
    return { filter, words, people, groups: null };
  }

  const index = yield* scaleProgress(partialTermIndex.load(tree), 0, 0.1);
  let nextResultProgress = 0;
  for (const indexProgress of termIndex.load(tree)) {
    const progress = 0.1 + 0.7 * indexProgress;
    yield progress;
    if (!onPartialResult || indexProgress < nextResultProgress) continue;
    nextResultProgress = 2 * indexProgress + FIRST_PARTIAL_RESULT_INTERVAL;
    const partialSearch = findGroupedPeople(tree, index, filter, words);
    onPartialResult(yield* scaleProgress(partialSearch, progress, progress));
  }

  const result = yield* scaleProgress(findGroupedPeople(tree, index, filter, words), 0.8, 0.85);
  if (filter.xrefs !== null) return result;
  const members = filter.members ?? createEveryoneMembers(tree);
  const places = yield* scaleProgress(findPlaceMatches(tree, words, members), 0.85, 1);
  return { ...result, groups: { ...result.groups, places } };
}

function* findGroupedPeople(
  tree: FamilyTree,
  index: TermIndex,
  filter: PeopleFilter,
  words: readonly string[],
): ChunkedTask<GroupedPeople> {
  const { userNotes = NO_USER_NOTES } = filter;
  const matches = yield* scaleProgress(searchBroadly(tree, index, userNotes, words), 0, 0.6);
  const names = yield* scaleProgress(selectAndSort(tree, matches.names, filter), 0.6, 0.8);
  const facts = yield* scaleProgress(selectAndSort(tree, matches.facts, filter), 0.8, 1);

  function explainMatch(person: Person): MatchReason[] {
    const otherNames = index.otherNamesByPerson.get(person) ?? [];
    const userNote = userNotes.get(person.xref);
    return findMatchReasons({ tree, person, otherNames, userNote }, words);
  }

  const groups = { names, facts, places: [], explainMatch };
  return { filter, words, people: names.concat(facts), groups };
}

/** Applies all of the filter but its query to `matches`. */
export function* selectAndSort(
  tree: FamilyTree,
  matches: readonly Person[],
  { xrefs, members = createEveryoneMembers(tree), order = 'name' }: PeopleFilter,
): ChunkedTask<readonly Person[]> {
  let people = yield* scaleProgress(selectMembers(matches, members), 0, 0.2);
  if (xrefs !== null) {
    const xrefSet = new Set(xrefs);
    const selectPeople = filterInBatches(people, (person) => xrefSet.has(person.xref));
    people = yield* scaleProgress(selectPeople, 0.2, 0.4);
  }
  return yield* scaleProgress(sortPeople(people, order, members), 0.4, 1);
}

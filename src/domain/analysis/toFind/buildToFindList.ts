import type { Gap, GapContext } from './Gap';
import { getPlacePrecision } from './getPlacePrecision';
import { listGaps, listParentGaps } from './listGaps';
import { memoize } from '../../memoize';
import { hasEvidenceOfDeath } from '../../model/death';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sourceIndex } from '../evidence/sourceIndex';
import { placeIndex } from '../places/placeIndex';
import { getHiddenPeopleIndex } from '../privacy/hiddenPeopleIndex';
import type { ScopeMembers } from '../scope/ScopeMembers';
import { sortByCloseness } from '../scope/sortPeople';

const PERSON_BATCH_SIZE = 25;

export interface ToFindRequest {
  readonly tree: FamilyTree;
  /** Those outside `members`, such as the root of a line of ancestors, only lack parents. */
  readonly people: readonly Person[];
  readonly members: ScopeMembers;
  /** The user's own notes. */
  readonly noteTextsByXref: ReadonlyMap<string, string>;
  /** From `createLocalDateKey`. */
  readonly todayKey: number;
}

export interface ToFindEntry {
  readonly person: Person;
  readonly gaps: readonly Gap[];
  readonly note: string | null;
}

export interface ToFindList {
  /** The people who have a gap or a note, the closest first. */
  readonly entries: readonly ToFindEntry[];
  /** The number of gaps and notes. */
  readonly itemCount: number;
}

/** The gaps of a marriage are listed once, under the partner who comes first. */
export function* buildToFindList(request: ToFindRequest): ChunkedTask<ToFindList> {
  const { tree, members, noteTextsByXref, todayKey } = request;
  const context = yield* scaleProgress(loadGapContext(tree, todayKey), 0, 0.6);
  const people = yield* scaleProgress(sortByCloseness(request.people, members), 0.6, 0.7);
  const isFamilyListed = new Uint8Array(tree.families.length);
  const entries: ToFindEntry[] = [];
  let itemCount = 0;

  function listNewGaps(person: Person): Gap[] {
    const gaps = listGaps(person, context, (family) => isFamilyListed[family.index] === 1);
    for (const family of person.familyAsSpouse) isFamilyListed[family.index] = 1;
    return gaps;
  }

  function addEntry(person: Person): void {
    const isMember = members.has(person);
    const gaps = isMember ? listNewGaps(person) : listParentGaps(person);
    const note = (isMember && noteTextsByXref.get(person.xref)?.trim()) || null;
    if (gaps.length === 0 && note === null) return;
    entries.push({ person, gaps, note });
    itemCount += gaps.length + (note === null ? 0 : 1);
  }

  yield* scaleProgress(forEachInBatches(people, addEntry, PERSON_BATCH_SIZE), 0.7, 1);
  return { entries, itemCount };
}

function* loadGapContext(tree: FamilyTree, todayKey: number): ChunkedTask<GapContext> {
  const hiddenPeople = yield* scaleProgress(getHiddenPeopleIndex(todayKey).load(tree), 0, 0.3);
  const places = yield* scaleProgress(placeIndex.load(tree), 0.3, 0.5);
  const { citedEvents } = yield* scaleProgress(sourceIndex.load(tree), 0.5, 1);
  return {
    // A restricted person is hidden whether or not they have died.
    mayBeLiving: (person) => hiddenPeople.has(person) && !hasEvidenceOfDeath(person, todayKey),
    getPlacePrecision: memoize((text: string) => getPlacePrecision(places, text)),
    citedEvents,
  };
}

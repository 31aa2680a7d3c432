import { collectOtherNames } from './collectOtherNames';
import { forEachSearchTerm, type SearchTerm, type SearchTermKind } from './searchTerms';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';
import { foldText } from '../text/foldText';

const PERSON_BATCH_SIZE = 100;

/** One distinct term and the people who have it. */
export interface TermEntry {
  readonly kind: SearchTermKind;
  /** The folded text of the term. */
  readonly key: string;
  readonly personIndices: number[];
}

export interface TermIndex {
  readonly entries: readonly TermEntry[];
  readonly otherNamesByPerson: ReadonlyMap<Person, readonly string[]>;
}

/** The inverted index of the broader search. */
export const termIndex = defineTreeIndex(buildTermIndex);

function* buildTermIndex(tree: FamilyTree): ChunkedTask<TermIndex> {
  const otherNamesByPerson = yield* scaleProgress(collectOtherNames(tree), 0, 0.3);
  const entries: TermEntry[] = [];
  const entriesByKind: Record<SearchTermKind, Map<string, TermEntry>> = {
    name: new Map(),
    otherName: new Map(),
    spouseSurname: new Map(),
    year: new Map(),
    possibleYear: new Map(),
    place: new Map(),
  };

  function addEntry({ kind, text }: SearchTerm): TermEntry {
    const entry = { kind, key: foldText(text), personIndices: [] };
    entriesByKind[kind].set(text, entry);
    entries.push(entry);
    return entry;
  }

  function addPerson(person: Person): void {
    forEachSearchTerm(person, otherNamesByPerson.get(person) ?? [], (term) => {
      const entry = entriesByKind[term.kind].get(term.text) ?? addEntry(term);
      entry.personIndices.push(person.index);
    });
  }

  yield* scaleProgress(forEachInBatches(tree.people, addPerson, PERSON_BATCH_SIZE), 0.3, 1);
  return { entries, otherNamesByPerson };
}

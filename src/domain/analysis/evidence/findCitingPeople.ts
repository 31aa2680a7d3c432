import type { SourceUse } from './forEachSourceUse';
import { sourceIndex } from './sourceIndex';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { getRecordPeople } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import { nameOrderIndex } from '../surnames/surnameIndex';

const BATCH_SIZE = 200;

export interface CitingPerson {
  readonly person: Person;
  readonly uses: SourceUse[];
}

/** Returns who cites the source, in name order. A family's citation counts for both partners. */
export function* findCitingPeople(
  tree: FamilyTree,
  sourceXref: string,
): ChunkedTask<CitingPerson[]> {
  const { entriesByXref } = yield* scaleProgress(sourceIndex.load(tree), 0, 0.7);
  const { sortedIndices } = yield* scaleProgress(nameOrderIndex.load(tree), 0.7, 0.9);
  const citingPeople: CitingPerson[] = [];
  const usesByPerson = new Map<Person, SourceUse[]>();

  function addUse(use: SourceUse): void {
    for (const person of getRecordPeople(use.record)) {
      const uses = usesByPerson.get(person) ?? [];
      if (uses.length === 0) {
        usesByPerson.set(person, uses);
        citingPeople.push({ person, uses });
      }
      uses.push(use);
    }
  }

  const sourceUses = entriesByXref.get(sourceXref)?.uses ?? [];
  yield* scaleProgress(forEachInBatches(sourceUses, addUse, BATCH_SIZE), 0.9, 0.95);
  const getSortedIndex = ({ person }: CitingPerson): number => sortedIndices[person.index] ?? 0;
  const sortTask = sortInChunks(
    citingPeople,
    (first, second) => getSortedIndex(first) - getSortedIndex(second),
  );
  return yield* scaleProgress(sortTask, 0.95, 1);
}

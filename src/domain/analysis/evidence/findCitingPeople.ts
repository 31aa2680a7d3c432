import type { SourceUse } from './forEachSourceUse';
import { sourceIndex } from './sourceIndex';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { getRecordPeople } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import { compareKeys } from '../../text/compareKeys';
import { foldText } from '../../text/foldText';

const BATCH_SIZE = 200;

export interface CitingPerson {
  readonly person: Person;
  readonly key: string;
  readonly uses: SourceUse[];
}

/** Returns who cites the source, by surname. A family's citation counts for both partners. */
export function* findCitingPeople(
  tree: FamilyTree,
  sourceXref: string,
): ChunkedTask<CitingPerson[]> {
  const { entriesByXref } = yield* scaleProgress(sourceIndex.load(tree), 0, 0.9);
  const citingPeople: CitingPerson[] = [];
  const usesByPerson = new Map<Person, SourceUse[]>();

  function addUse(use: SourceUse): void {
    for (const person of getRecordPeople(use.record)) {
      const uses = usesByPerson.get(person) ?? [];
      if (uses.length === 0) {
        usesByPerson.set(person, uses);
        citingPeople.push({
          person,
          uses,
          key: foldText(`${person.surname}\n${person.givenName}`),
        });
      }
      uses.push(use);
    }
  }

  const sourceUses = entriesByXref.get(sourceXref)?.uses ?? [];
  yield* scaleProgress(forEachInBatches(sourceUses, addUse, BATCH_SIZE), 0.9, 0.95);
  return yield* scaleProgress(sortInChunks(citingPeople, compareKeys), 0.95, 1);
}

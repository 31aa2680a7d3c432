import type { SearchIndex } from './searchIndex';
import { memoize } from '../../memoize';
import type { Person } from '../../model/records';
import { foldText } from '../../text/foldText';

/** Returns the other people whose folded full name equals that of `person`. */
export function findNamesakes(index: SearchIndex, person: Person): Person[] {
  const foldName = memoize(foldText);
  const foldedName = foldName(person.fullName);
  return findCandidates(index, foldedName).filter(
    (other) => other !== person && foldName(other.fullName) === foldedName,
  );
}

/** Returns the people every word of whose name occurs in `foldedName`. */
function findCandidates(
  { people, entries, wordCounts }: SearchIndex,
  foldedName: string,
): Person[] {
  const candidates: Person[] = [];
  const matchCounts = new Int32Array(people.length);
  for (const { key, sortedIndices } of entries) {
    if (!foldedName.includes(key)) continue;
    for (const sortedIndex of sortedIndices) {
      matchCounts[sortedIndex] = (matchCounts[sortedIndex] ?? 0) + 1;
      const person = people[sortedIndex];
      if (person && matchCounts[sortedIndex] === wordCounts[sortedIndex]) candidates.push(person);
    }
  }
  return candidates;
}

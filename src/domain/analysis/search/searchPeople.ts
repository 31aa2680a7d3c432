import { searchIndex } from './searchIndex';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterByWords } from '../text/filterByWords';

/** Returns the people whose name contains all of `foldedWords`, by surname and given name. */
export function* searchPeople(
  tree: FamilyTree,
  foldedWords: readonly string[],
): ChunkedTask<readonly Person[]> {
  const { people, keys } = yield* scaleProgress(searchIndex.load(tree), 0, 0.95);
  return yield* scaleProgress(filterByWords(people, keys, foldedWords), 0.95, 1);
}

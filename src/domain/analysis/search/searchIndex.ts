import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';
import { nameOrderIndex } from '../surnames/surnameIndex';
import { foldText } from '../text/foldText';

const NAME_BATCH_SIZE = 1000;

/** A line terminator of GEDCOM, which no parsed value contains. */
const NAME_SEPARATOR = '\r';

interface SearchIndex {
  /** Ordered by surname, then by given name. */
  readonly people: readonly Person[];
  /** The folded full name of each of `people`. */
  readonly keys: readonly string[];
}

export const searchIndex = defineTreeIndex(buildSearchIndex);

function* buildSearchIndex(tree: FamilyTree): ChunkedTask<SearchIndex> {
  const { people } = yield* scaleProgress(nameOrderIndex.load(tree), 0, 0.6);
  return { people, keys: yield* scaleProgress(foldNames(people), 0.6, 1) };
}

/** Folds each batch of names as one text, which takes half the time of one call per name. */
function* foldNames(people: readonly Person[]): ChunkedTask<string[]> {
  const keys = new Array<string>(people.length);
  let keyCount = 0;
  while (keyCount < people.length) {
    const batch = people.slice(keyCount, keyCount + NAME_BATCH_SIZE);
    const text = batch.map((person) => person.fullName).join(NAME_SEPARATOR);
    for (const key of foldText(text).split(NAME_SEPARATOR)) keys[keyCount++] = key;
    yield keyCount / people.length;
  }
  return keys;
}

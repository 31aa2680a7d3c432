import { forEachInBatches, scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import { foldText } from '@/domain/text/foldText';
import type { AnnotatedPerson } from '@/storage/schemas';
import { getNoteText } from '@/stores/annotations/annotatedPerson';
import type { PersonRecords } from '@/stores/annotations/annotationIndex';
import { groupByTree, type AnnotatedTree } from '@/stores/annotations/groupByTree';

/** Small, because the first search folds up to 5,000 characters for each person. */
const BATCH_SIZE = 10;

const treesByRecords = new WeakMap<PersonRecords, AnnotatedTree[]>();
const searchKeys = new WeakMap<AnnotatedPerson, string>();

/** Returns the trees with only the people whose name or note contains all of the folded `words`. */
export function* searchTrees(
  records: PersonRecords,
  words: readonly string[],
): ChunkedTask<AnnotatedTree[]> {
  const trees = treesByRecords.get(records) ?? (yield* scaleProgress(groupByTree(records), 0, 0));
  treesByRecords.set(records, trees);
  const matchingTrees: AnnotatedTree[] = [];
  for (const [index, tree] of trees.entries()) {
    const people: AnnotatedPerson[] = [];
    const filtering = forEachInBatches(
      tree.people,
      (person) => {
        if (words.every((word) => getSearchKey(person).includes(word))) people.push(person);
      },
      BATCH_SIZE,
    );
    yield* scaleProgress(filtering, index / trees.length, (index + 1) / trees.length);
    if (people.length > 0) matchingTrees.push({ ...tree, people });
  }
  return matchingTrees;
}

function getSearchKey(person: AnnotatedPerson): string {
  const key =
    searchKeys.get(person) ?? foldText(`${person.fingerprint.fullName} ${getNoteText(person)}`);
  searchKeys.set(person, key);
  return key;
}

import { computeNameKey } from './nameKeys';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import { compareKeys } from '../text/compareKeys';

/** The people whose names differ at most in case, accents and leading punctuation. */
export interface NameGroup {
  /** The most frequent spelling; empty for the people without this name part. */
  readonly name: string;
  /** See `computeNameKey`. */
  readonly key: string;
  readonly people: readonly Person[];
}

export interface NameOrder {
  /** In alphabetical order. */
  readonly groups: readonly NameGroup[];
  /** The people of all `groups`, in order. */
  readonly people: readonly Person[];
}

interface Bucket {
  readonly key: string;
  name: string;
  nameFrequency: number;
  personCount: number;
  /** The index in the sorted array for the next person of this bucket. */
  nextIndex: number;
}

interface Spelling {
  readonly bucket: Bucket;
  frequency: number;
}

type NamePart = 'givenName' | 'surname';

/**
 * A stable counting sort by `namePart`, which compares only distinct names.
 * `orderedPeople` is everyone in `tree`, in the order that each group keeps.
 */
export function* groupByName(
  tree: FamilyTree,
  orderedPeople: readonly Person[],
  namePart: NamePart,
): ChunkedTask<NameOrder> {
  const { buckets, bucketsByPersonIndex } = yield* scaleProgress(
    countNames(tree, namePart),
    0,
    0.5,
  );
  const sortedBuckets = yield* scaleProgress(sortInChunks(buckets, compareKeys), 0.5, 0.75);

  let reservedCount = 0;
  const reserveRanges = forEachInBatches(sortedBuckets, (bucket) => {
    bucket.nextIndex = reservedCount;
    reservedCount += bucket.personCount;
  });
  yield* scaleProgress(reserveRanges, 0.75, 0.75);

  const people = new Array<Person>(orderedPeople.length);
  const fillRanges = forEachInBatches(orderedPeople, (person) => {
    const bucket = bucketsByPersonIndex[person.index];
    if (bucket) people[bucket.nextIndex++] = person;
  });
  yield* scaleProgress(fillRanges, 0.75, 0.95);

  const groups: NameGroup[] = [];
  const sliceRanges = forEachInBatches(sortedBuckets, ({ name, key, personCount, nextIndex }) => {
    groups.push({ name, key, people: people.slice(nextIndex - personCount, nextIndex) });
  });
  yield* scaleProgress(sliceRanges, 0.95, 1);
  return { groups, people };
}

function* countNames(
  tree: FamilyTree,
  namePart: NamePart,
): ChunkedTask<{ buckets: Bucket[]; bucketsByPersonIndex: Bucket[] }> {
  const buckets: Bucket[] = [];
  const bucketsByPersonIndex = new Array<Bucket>(tree.people.length);
  const bucketsByKey = new Map<string, Bucket>();
  const spellingsByName = new Map<string, Spelling>();

  function addSpelling(name: string): Spelling {
    const key = computeNameKey(name);
    let bucket = bucketsByKey.get(key);
    if (!bucket) {
      bucket = { key, name, nameFrequency: 0, personCount: 0, nextIndex: 0 };
      bucketsByKey.set(key, bucket);
      buckets.push(bucket);
    }
    const spelling = { bucket, frequency: 0 };
    spellingsByName.set(name, spelling);
    return spelling;
  }

  yield* forEachInBatches(tree.people, (person) => {
    const name = namePart === 'surname' ? person.surname : person.givenName;
    const spelling = spellingsByName.get(name) ?? addSpelling(name);
    const { bucket } = spelling;
    bucketsByPersonIndex[person.index] = bucket;
    bucket.personCount += 1;
    spelling.frequency += 1;
    if (spelling.frequency > bucket.nameFrequency) {
      bucket.name = name;
      bucket.nameFrequency = spelling.frequency;
    }
  });
  return { buckets, bucketsByPersonIndex };
}

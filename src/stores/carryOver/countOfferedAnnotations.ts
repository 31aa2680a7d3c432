import { getPairKey } from '@/storage/recordIds';
import type { AnnotatedPerson } from '@/storage/schemas';

import { selectItems, type CarryOverItem } from './planCarryOver';
import { getNoteText, isFlagSet } from '../annotations/annotatedPerson';
import { getAnnotationIndex, type PersonRecords } from '../annotations/annotationIndex';
import type { AnnotationCounts } from '../annotations/countAnnotations';

/**
 * Counts what linking the people of `offeredItems`, a part of `items`, would add to the open file.
 * Exact copies, which format 1 stored for each export, count once.
 */
export function countOfferedAnnotations(
  records: PersonRecords,
  items: readonly CarryOverItem[],
  offeredItems: readonly CarryOverItem[],
): AnnotationCounts {
  const linkedItems = selectItems(items, 'linked');
  const before = countDistinctAnnotations(records, linkedItems);
  const after = countDistinctAnnotations(records, [...linkedItems, ...offeredItems]);
  return {
    noteCount: after.noteCount - before.noteCount,
    bookmarkCount: after.bookmarkCount - before.bookmarkCount,
    pairCount: after.pairCount - before.pairCount,
    homeCount: after.homeCount - before.homeCount,
  };
}

function countDistinctAnnotations(
  records: PersonRecords,
  items: readonly CarryOverItem[],
): AnnotationCounts {
  const targetKeys = new Map(
    items.map(({ person, target }) => [person.id, target?.xref ?? person.id]),
  );
  const getTargetKey = ({ id }: AnnotatedPerson): string => targetKeys.get(id) ?? id;
  const people = items.map(({ person }) => person);
  const noteKeys = people
    .filter((person) => getNoteText(person) !== '')
    .map((person) => `${getTargetKey(person)} ${getNoteText(person)}`);
  const pairKeys = getAnnotationIndex(records)
    .dismissedPairs.filter(
      ({ owner, other }) => targetKeys.has(owner.id) && targetKeys.has(other.id),
    )
    .map(({ owner, other }) => getPairKey(getTargetKey(owner), getTargetKey(other)));
  return {
    noteCount: new Set(noteKeys).size,
    bookmarkCount: new Set(people.filter(({ bookmark }) => isFlagSet(bookmark)).map(getTargetKey))
      .size,
    pairCount: new Set(pairKeys).size,
    homeCount: new Set(people.filter(({ home }) => isFlagSet(home)).map(getTargetKey)).size,
  };
}

import { countOfferedAnnotations } from './countOfferedAnnotations';
import type { Matches } from './matchUnlinkedPeople';
import { planCarryOver, selectItems, type CarryOverItem } from './planCarryOver';
import { listLinkedFileKeys } from '../annotations/annotatedPerson';
import type { PersonRecords } from '../annotations/annotationIndex';
import { hasAnyAnnotation, type AnnotationCounts } from '../annotations/countAnnotations';
import type { OpenFile } from '../OpenFile';

export interface Offer {
  readonly items: readonly CarryOverItem[];
  /** Of the matched and the unmatched people. */
  readonly counts: AnnotationCounts;
  /** The file of each offered person's latest link. */
  readonly sourceFileKeys: readonly string[];
}

/** Returns null when no related file has an annotation that the open file lacks. */
export function findOffer(
  records: PersonRecords,
  file: Pick<OpenFile, 'fileHash' | 'tree'>,
  matches: Matches,
): Offer | null {
  const items = planCarryOver(records, file, matches);
  const offeredItems = selectItems(items, 'matched', 'unmatched');
  if (offeredItems.length === 0) return null;
  const counts = countOfferedAnnotations(records, items, offeredItems);
  const sourceFileKeys = offeredItems.flatMap(({ person }) => listLinkedFileKeys(person).slice(-1));
  return hasAnyAnnotation(counts)
    ? { items, counts, sourceFileKeys: [...new Set(sourceFileKeys)] }
    : null;
}

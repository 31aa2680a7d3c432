import { forEachInBatches, scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';

import { countOfferedAnnotations } from './countOfferedAnnotations';
import type { Matches } from './matchUnlinkedPeople';
import { listCarryOverItems, selectItems, type CarryOverItem } from './planCarryOver';
import { listLinkedFileKeys } from '../annotations/annotatedPerson';
import type { PersonRecords } from '../annotations/annotationIndex';
import { hasAnyAnnotation, type AnnotationCounts } from '../annotations/countAnnotations';
import type { OpenFile } from '../OpenFile';

const BATCH_SIZE = 100;

export interface Offer {
  readonly items: readonly CarryOverItem[];
  /** Of the matched and the unmatched people. */
  readonly counts: AnnotationCounts;
  /** The file of each offered person's latest link. */
  readonly sourceFileKeys: readonly string[];
}

/** Returns null when no related file has an annotation that the open file lacks. */
export function* findOffer(
  records: PersonRecords,
  file: Pick<OpenFile, 'fileHash' | 'tree'>,
  matches: Matches,
): ChunkedTask<Offer | null> {
  const items = yield* scaleProgress(listCarryOverItems(records, file, matches), 0, 0.5);
  const offeredItems = selectItems(items, 'matched', 'unmatched');
  if (offeredItems.length === 0) return null;
  const counts = countOfferedAnnotations(records, items, offeredItems);
  if (!hasAnyAnnotation(counts)) return null;

  const sourceFileKeys = new Set<string>();
  function addSourceFile({ person }: CarryOverItem): void {
    const fileKey = listLinkedFileKeys(person).pop();
    if (fileKey) sourceFileKeys.add(fileKey);
  }
  yield* scaleProgress(forEachInBatches(offeredItems, addSourceFile, BATCH_SIZE), 0.5, 1);
  return { items, counts, sourceFileKeys: [...sourceFileKeys] };
}

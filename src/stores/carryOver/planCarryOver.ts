import type { PersonFingerprint } from '@/domain/analysis/matching/PersonFingerprint';
import type { Person } from '@/domain/model/records';
import {
  forEachInBatches,
  runTaskToCompletion,
  scaleProgress,
  type ChunkedTask,
} from '@/domain/task/ChunkedTask';
import { getFileKey } from '@/storage/recordIds';
import type { AnnotatedPerson } from '@/storage/schemas';

import type { Matches } from './matchUnlinkedPeople';
import { getLinkedXref, listLinkedFileKeys } from '../annotations/annotatedPerson';
import { getAnnotationIndex, type PersonRecords } from '../annotations/annotationIndex';
import type { OpenFile } from '../OpenFile';

const BATCH_SIZE = 100;

/**
 * `matched` awaits the user's consent, and `unmatched` their choice. `unrelated` is a person none
 * of whose files has a certain match or a link in the open file.
 */
export type LinkStatus = 'unmatched' | 'matched' | 'linked' | 'skipped' | 'unrelated';

export interface CarryOverItem {
  readonly person: AnnotatedPerson;
  /** Who the person was before their link to the open file. */
  readonly fingerprint: PersonFingerprint;
  readonly status: LinkStatus;
  /** The person of the open file; null unless `status` is `matched` or `linked`. */
  readonly target: Person | null;
}

/** Runs `listCarryOverItems` without yielding, for a screen that shows each edit at once. */
export function planCarryOver(
  ...parameters: Parameters<typeof listCarryOverItems>
): CarryOverItem[] {
  return runTaskToCompletion(listCarryOverItems(...parameters));
}

/** Returns the status of every annotated person in the open file. */
export function* listCarryOverItems(
  records: PersonRecords,
  { fileHash, tree }: Pick<OpenFile, 'fileHash' | 'tree'>,
  matches: Matches,
): ChunkedTask<CarryOverItem[]> {
  const fileKey = getFileKey(fileHash);
  const { people, annotatedPeople } = getAnnotationIndex(records);
  const relatedFileKeys = new Set<string>();
  function addRelatedFiles(person: AnnotatedPerson): void {
    if (matches.has(person.id) || getLinkedXref(person, fileKey) !== null)
      listLinkedFileKeys(person).forEach((key) => relatedFileKeys.add(key));
  }
  yield* scaleProgress(forEachInBatches(people, addRelatedFiles, BATCH_SIZE), 0, 0.5);

  function findStatus(person: AnnotatedPerson): Pick<CarryOverItem, 'status' | 'target'> {
    const xref = person.links[fileKey];
    if (xref === null) return { status: 'skipped', target: null };
    if (xref !== undefined)
      return { status: 'linked', target: tree.peopleByXref.get(xref) ?? null };
    const target = matches.get(person.id);
    if (target) return { status: 'matched', target };
    const isRelated = listLinkedFileKeys(person).some((key) => relatedFileKeys.has(key));
    return { status: isRelated ? 'unmatched' : 'unrelated', target: null };
  }

  const items: CarryOverItem[] = [];
  function addItem(person: AnnotatedPerson): void {
    const { fingerprint } = person.beforeLink?.fileKey === fileKey ? person.beforeLink : person;
    items.push({ person, fingerprint, ...findStatus(person) });
  }
  yield* scaleProgress(forEachInBatches(annotatedPeople, addItem, BATCH_SIZE), 0.5, 1);
  return items;
}

export function selectItems(
  items: readonly CarryOverItem[],
  ...statuses: readonly LinkStatus[]
): CarryOverItem[] {
  return items.filter(({ status }) => statuses.includes(status));
}

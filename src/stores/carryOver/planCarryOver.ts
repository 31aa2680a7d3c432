import type { PersonFingerprint } from '@/domain/analysis/matching/PersonFingerprint';
import type { Person } from '@/domain/model/records';
import { getFileKey } from '@/storage/recordIds';
import type { AnnotatedPerson } from '@/storage/schemas';

import type { Matches } from './matchUnlinkedPeople';
import { getLinkedXref, listLinkedFileKeys } from '../annotations/annotatedPerson';
import { getAnnotationIndex, type PersonRecords } from '../annotations/annotationIndex';
import type { OpenFile } from '../OpenFile';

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

/** Returns the status of every annotated person in the open file. */
export function planCarryOver(
  records: PersonRecords,
  { fileHash, tree }: Pick<OpenFile, 'fileHash' | 'tree'>,
  matches: Matches,
): CarryOverItem[] {
  const fileKey = getFileKey(fileHash);
  const { people, annotatedPeople } = getAnnotationIndex(records);
  const relatedFileKeys = new Set<string>();
  for (const person of people) {
    if (matches.has(person.id) || getLinkedXref(person, fileKey) !== null)
      listLinkedFileKeys(person).forEach((key) => relatedFileKeys.add(key));
  }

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

  return annotatedPeople.map((person) => {
    const { fingerprint } = person.beforeLink?.fileKey === fileKey ? person.beforeLink : person;
    return { person, fingerprint, ...findStatus(person) };
  });
}

export function selectItems(
  items: readonly CarryOverItem[],
  ...statuses: readonly LinkStatus[]
): CarryOverItem[] {
  return items.filter(({ status }) => statuses.includes(status));
}

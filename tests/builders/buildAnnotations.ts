import type { PersonFingerprint } from '@/domain/analysis/matching/PersonFingerprint';
import { getPersonRecordId } from '@/storage/recordIds';
import type { Annotations, Bookmark, UserNote } from '@/storage/schemas';

const TIMESTAMP = '2026-01-02T03:04:05.000Z';

const FINGERPRINT: PersonFingerprint = {
  uids: [],
  fullName: 'Ada Cole',
  givenName: 'Ada',
  surname: 'Cole',
  sex: 'F',
  birthDate: '2 MAY 1880',
  deathDate: null,
  baptismDate: null,
  burialDate: null,
  parentNames: [],
  spouseNames: [],
  namesakeOverlap: 'none',
};

function buildPersonAnnotation(xref: string, fileHash: string) {
  const id = getPersonRecordId(fileHash, xref);
  return { id, fileHash, fileName: 'Cole.ged', xref, fingerprint: FINGERPRINT };
}

export function buildNote(xref: string, text: string, fileHash = 'hash'): UserNote {
  return { ...buildPersonAnnotation(xref, fileHash), text, updatedAt: TIMESTAMP };
}

export function buildBookmark(xref: string, fileHash = 'hash'): Bookmark {
  return { ...buildPersonAnnotation(xref, fileHash), createdAt: TIMESTAMP };
}

export function buildAnnotations(annotations: Partial<Annotations>): Annotations {
  return { notes: [], bookmarks: [], dismissedDuplicates: [], homePeople: [], ...annotations };
}

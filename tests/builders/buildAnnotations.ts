import type { PersonFingerprint } from '@/domain/analysis/matching/PersonFingerprint';
import type { AnnotatedPerson } from '@/storage/schemas';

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

export function buildNote(xref: string, text: string): AnnotatedPerson {
  const note = { text, updatedAt: TIMESTAMP };
  return { id: `hash:${xref}`, fingerprint: FINGERPRINT, links: { hash: xref }, note };
}

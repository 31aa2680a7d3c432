import type { Identity, Profile } from './Identity';
import { createBound, createLifeBounds } from './LifeBounds';
import type { PersonFingerprint, RelativeFingerprint } from './PersonFingerprint';
import { parseDate } from '../../gedcom/date/parseDate';
import { memoize } from '../../memoize';
import type { LifeSpanBound } from '../../model/lifeSpan';
import { isPlaceholderName } from '../../text/isPlaceholderName';

const MAX_CACHED_DATE_COUNT = 2000;

/** A fingerprint is restored repeatedly, and those of relatives share most of their dates. */
const getDate = memoize(parseDate, MAX_CACHED_DATE_COUNT);

export function restoreProfile(fingerprint: PersonFingerprint): Profile {
  const relatives = fingerprint.relatives ?? listFormat1Relatives(fingerprint);
  const restoreRole = (role: RelativeFingerprint['role']): Identity[] =>
    relatives.filter((relative) => relative.role === role).map(restoreRelative);
  let indirectRelatives: Identity[] | undefined;
  return {
    identity: {
      name: fingerprint,
      isPlaceholder: isPlaceholderName(fingerprint),
      sex: fingerprint.sex,
      bounds: createLifeBounds(
        parseBound('BIRT', fingerprint.birthDate) ?? parseBound('CHR', fingerprint.baptismDate),
        parseBound('DEAT', fingerprint.deathDate) ?? parseBound('BURI', fingerprint.burialDate),
      ),
      counterpart: null,
    },
    parents: restoreRole('parent'),
    spouses: restoreRole('spouse'),
    children: restoreRole('child'),
    getIndirectRelatives: () => (indirectRelatives ??= restoreRole('indirect')),
  };
}

function listFormat1Relatives(fingerprint: PersonFingerprint): RelativeFingerprint[] {
  return [
    ...fingerprint.parentNames.map((fullName) => ({ role: 'parent' as const, fullName })),
    ...fingerprint.spouseNames.map((fullName) => ({ role: 'spouse' as const, fullName })),
  ];
}

function restoreRelative({ fullName, birthDate, deathDate }: RelativeFingerprint): Identity {
  return {
    name: { fullName, givenName: fullName, surname: '' },
    isPlaceholder: false,
    sex: 'U',
    bounds: createLifeBounds(parseBound('BIRT', birthDate), parseBound('DEAT', deathDate)),
    counterpart: null,
  };
}

function parseBound(
  type: LifeSpanBound['type'],
  dateText: string | null | undefined,
): LifeSpanBound | null {
  return dateText ? createBound(type, getDate(dateText)) : null;
}

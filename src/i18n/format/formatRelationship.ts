import { getKinshipChain, type Kinship } from '@/domain/analysis/relationship/kinship';
import type { Relationship } from '@/domain/analysis/relationship/Relationship';
import type { Person } from '@/domain/model/records';

import { i18n } from '../i18n';
import { formatPersonName } from './formatText';

/** Above this count a label reads "3rd great-grandfather". A sentence repeats every "great". */
const MAX_REPEATED_GREAT_COUNT = 2;

/** Returns the lower-case name, such as "first cousin" or "wife of first cousin". */
export function formatRelationshipName(relationship: Relationship): string {
  return getKinshipChain(relationship)
    .map((kinship) => formatKinship(kinship))
    .reduce((owner, relative) => i18n.t('relationship:chainLabel', { owner, relative }));
}

/** Returns the name as a label, such as "First cousin". */
export function formatRelationshipLabel(relationship: Relationship): string {
  const name = formatRelationshipName(relationship);
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Returns the form that follows a possessive such as "your": "first cousin’s wife". */
export function formatPossessedRelationship(
  relationship: Relationship,
  maxRepeatedGreatCount: number = MAX_REPEATED_GREAT_COUNT,
): string {
  return getKinshipChain(relationship)
    .map((kinship) => formatKinship(kinship, maxRepeatedGreatCount))
    .reduce((owner, relative) => i18n.t('relationship:chainPossessive', { owner, relative }));
}

/** Returns, for example, "George is Eleanor’s first cousin, on her father’s side." */
export function formatRelationshipSentence(relationship: Relationship): string {
  const { first, second } = relationship;
  const values = {
    first: formatDistinctName(first.person, second.person),
    second: formatDistinctName(second.person, first.person),
    relationship: formatPossessedRelationship(relationship, Infinity),
  };
  const parent = first.line[1]?.person;
  if (!parent || parent.sex === 'U' || first.spouse || second.spouse) {
    return i18n.t('relationship:sentence', values);
  }
  return i18n.t('relationship:sentenceWithSide', {
    ...values,
    pronoun: i18n.t(`relationship:pronouns.${first.person.sex}`),
    parent: i18n.t(`relationship:terms.parent.${parent.sex}`),
  });
}

/** Returns the given name up to a particle such as "von", or else the full name. */
export function formatShortName(person: Person): string {
  return person.givenName.split(/ \p{Ll}/u, 1)[0] || formatPersonName(person);
}

function formatDistinctName(person: Person, other: Person): string {
  const shortName = formatShortName(person);
  return shortName === formatShortName(other) ? formatPersonName(person) : shortName;
}

export function formatKinship(
  kinship: Kinship,
  maxRepeatedGreatCount: number = MAX_REPEATED_GREAT_COUNT,
): string {
  const term =
    kinship.term === 'cousin'
      ? formatCousin(kinship)
      : i18n.t(`relationship:terms.${kinship.term}.${kinship.sex}`, {
          prefix: formatPrefix(kinship, maxRepeatedGreatCount),
        });
  return i18n.t(`relationship:pedigrees.${kinship.pedigree}`, { term });
}

function formatPrefix({ isHalf, greatCount }: Kinship, maxRepeatedGreatCount: number): string {
  const greatPrefix =
    greatCount > maxRepeatedGreatCount
      ? i18n.t('relationship:countedGreatPrefix', { count: greatCount, ordinal: true })
      : i18n.t('relationship:greatPrefix').repeat(greatCount);
  return isHalf ? i18n.t('relationship:halfPrefix') + greatPrefix : greatPrefix;
}

function formatCousin({ isHalf, cousinDegree, cousinRemoval }: Kinship): string {
  const degree = i18n.t('relationship:cousinDegrees', { returnObjects: true })[cousinDegree - 1];
  const cousin = i18n.t(isHalf ? 'relationship:halfCousin' : 'relationship:cousin', { degree });
  if (cousinRemoval === 0) return cousin;
  const removal =
    i18n.t('relationship:cousinRemovals', { returnObjects: true })[cousinRemoval - 1] ??
    i18n.t('relationship:countedCousinRemoval', { count: cousinRemoval });
  return i18n.t('relationship:removedCousin', { cousin, removal });
}

import { getKinshipChain } from '@/domain/analysis/relationship/getKinshipChain';
import type { Kinship } from '@/domain/analysis/relationship/kinship';
import type { Relationship } from '@/domain/analysis/relationship/Relationship';
import { getCardName } from '@/domain/model/names';
import type { Person } from '@/domain/model/records';

import { i18n } from '../i18n';
import { capitalizeText, formatPersonName } from './formatText';

/** Above this count, a compact label reads "3rd great-grandfather". */
const MAX_COMPACT_GREAT_COUNT = 2;

/** Returns the lower-case name, such as "first cousin" or "wife of first cousin". */
export function formatRelationshipName(relationship: Relationship): string {
  return formatChain(getKinshipChain(relationship), 'chainLabel', Infinity);
}

/** Returns the name as a label, such as "Great-great-great-grandfather". */
export function formatRelationshipLabel(relationship: Relationship): string {
  return capitalizeText(formatRelationshipName(relationship));
}

/** Returns the label for a narrow card, such as "3rd great-grandfather". */
export function formatCompactRelationshipLabel(relationship: Relationship): string {
  return capitalizeText(
    formatChain(getKinshipChain(relationship), 'chainLabel', MAX_COMPACT_GREAT_COUNT),
  );
}

/** Returns the compact form that follows a possessive such as "your": "first cousin’s wife". */
export function formatPossessedRelationship(relationship: Relationship): string {
  return formatPossessedChain(getKinshipChain(relationship));
}

export function formatPossessedChain(chain: readonly Kinship[]): string {
  return formatChain(chain, 'chainPossessive', MAX_COMPACT_GREAT_COUNT);
}

/** Returns, for example, "George is Eleanor’s first cousin, on her father’s side." */
export function formatRelationshipSentence(relationship: Relationship): string {
  const { first, second } = relationship;
  const values = {
    first: formatDistinctName(first.person, second.person),
    second: formatDistinctName(second.person, first.person),
    relationship: formatChain(getKinshipChain(relationship), 'chainPossessive', Infinity),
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

/** Returns the card name up to a particle such as "von", or else the full name. */
export function formatShortName(person: Person): string {
  return getCardName(person).split(/ \p{Ll}/u, 1)[0] || formatPersonName(person);
}

function formatDistinctName(person: Person, other: Person): string {
  const shortName = formatShortName(person);
  return shortName === formatShortName(other) ? formatPersonName(person) : shortName;
}

function formatChain(
  chain: readonly Kinship[],
  joinKey: 'chainLabel' | 'chainPossessive',
  maxRepeatedGreatCount: number,
): string {
  return chain
    .map((kinship) => formatKinship(kinship, maxRepeatedGreatCount))
    .reduce((owner, relative) => i18n.t(`relationship:${joinKey}`, { owner, relative }));
}

/** Returns one term as a label, such as "Half-sister". */
export function formatKinshipLabel(kinship: Kinship): string {
  return capitalizeText(formatKinship(kinship));
}

export function formatKinship(
  kinship: Kinship,
  maxRepeatedGreatCount: number = MAX_COMPACT_GREAT_COUNT,
): string {
  const term =
    kinship.term === 'cousin'
      ? formatCousin(kinship)
      : i18n.t(`relationship:terms.${kinship.term}.${kinship.sex}`, {
          prefix: formatPrefix(kinship, maxRepeatedGreatCount),
        });
  const isDescendant = kinship.term === 'child' || kinship.term === 'grandchild';
  const context = isDescendant ? 'descendant' : undefined;
  return i18n.t(`relationship:pedigrees.${kinship.pedigree}`, { term, context });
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

import { getKinshipChain } from '@/domain/analysis/relationship/getKinshipChain';
import type { Kinship } from '@/domain/analysis/relationship/kinship';
import type { Relationship } from '@/domain/analysis/relationship/Relationship';
import { getCardName } from '@/domain/model/names';
import type { Person } from '@/domain/model/records';

import { i18n } from '../i18n';
import { formatLifeSpan } from './formatLifeSpan';
import { capitalizeText, formatPersonName } from './formatText';

/** Above this count, a compact label reads "3rd great-grandfather". */
const MAX_COMPACT_GREAT_COUNT = 2;
/** Above this count, the repeated prefixes are hard to count. */
const MAX_READABLE_GREAT_COUNT = 3;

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

/** Returns the compact label where the full one is hard to read, and null otherwise. */
export function formatShortFormLabel(relationship: Relationship): string | null {
  const chain = getKinshipChain(relationship);
  const isLong = chain.some(({ greatCount }) => greatCount > MAX_READABLE_GREAT_COUNT);
  return isLong ? formatCompactRelationshipLabel(relationship) : null;
}

/** Returns the compact form that follows a possessive such as "your": "first cousin’s wife". */
export function formatPossessedRelationship(relationship: Relationship): string {
  return formatChain(getKinshipChain(relationship), 'chainPossessive', MAX_COMPACT_GREAT_COUNT);
}

/** Returns, for example, "George is Eleanor’s first cousin, on her father’s side." */
export function formatRelationshipSentence(relationship: Relationship): string {
  const { first, second } = relationship;
  const values = {
    ...formatDistinctNames(first.person, second.person, formatShortName),
    relationship: formatChain(getKinshipChain(relationship), 'chainPossessive', Infinity),
  };
  const parent = first.line[1]?.person;
  if (!parent || parent.sex === 'U' || first.spouse || second.spouse) {
    return capitalizeText(i18n.t('relationship:sentence', values));
  }
  return capitalizeText(
    i18n.t('relationship:sentenceWithSide', {
      ...values,
      pronoun: i18n.t(`relationship:pronouns.${first.person.sex}`),
      parent: i18n.t(`relationship:terms.parent.${parent.sex}`),
    }),
  );
}

/** Returns the card name up to a particle such as "von", or else the full name. */
export function formatShortName(person: Person): string {
  return getCardName(person).split(/ \p{Ll}/u, 1)[0] || formatPersonName(person);
}

/** Tells two people apart by `formatName`, else by full name, life span or position. */
export function formatDistinctNames(
  first: Person,
  second: Person,
  formatName: (person: Person) => string = formatPersonName,
): { first: string; second: string } {
  const formatDistinct = [formatName, formatPersonName, formatNameWithLifeSpan].find(
    (format) => format(first) !== format(second),
  );
  if (formatDistinct) return { first: formatDistinct(first), second: formatDistinct(second) };
  const name = formatPersonName(first);
  return {
    first: i18n.t('relationship:namesakes.first', { name }),
    second: i18n.t('relationship:namesakes.second', { name }),
  };
}

function formatNameWithLifeSpan(person: Person): string {
  const name = formatPersonName(person);
  const lifeSpan = formatLifeSpan(person);
  return lifeSpan ? i18n.t('relationship:namesakes.withLifeSpan', { name, lifeSpan }) : name;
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

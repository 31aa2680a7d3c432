import { getKinshipChain } from '@/domain/analysis/relationship/getKinshipChain';
import type { Kinship } from '@/domain/analysis/relationship/kinship';
import type { Relationship } from '@/domain/analysis/relationship/Relationship';

import { getSexContext } from '../getSexContext';
import { getActiveLocale, i18n } from '../i18n';
import { formatDistinctNames, formatShortName } from './formatNames';
import { capitalizeText } from './formatText';

/** Returns the name for the middle of a sentence, such as "wife of first cousin". */
export function formatRelationshipName(relationship: Relationship): string {
  return getActiveLocale().kinship.formatName(getKinshipChain(relationship), 'full');
}

/** Returns the name as a label, such as "Great-great-great-grandfather". */
export function formatRelationshipLabel(relationship: Relationship): string {
  return capitalizeText(formatRelationshipName(relationship));
}

/** Returns the label for a narrow card, such as "3rd great-grandfather". */
export function formatCompactRelationshipLabel(relationship: Relationship): string {
  return capitalizeText(
    getActiveLocale().kinship.formatName(getKinshipChain(relationship), 'compact'),
  );
}

/** Returns the compact label where the full one is hard to read, and null otherwise. */
export function formatShortFormLabel(relationship: Relationship): string | null {
  const formatter = getActiveLocale().kinship;
  const isLong = getKinshipChain(relationship).some((kinship) => formatter.needsShortForm(kinship));
  return isLong ? formatCompactRelationshipLabel(relationship) : null;
}

/** Returns, for example, "George is Eleanor’s first cousin, on her father’s side." */
export function formatRelationshipSentence(relationship: Relationship): string {
  const { first, second } = relationship;
  const values = {
    ...formatDistinctNames(first.person, second.person, formatShortName),
    relationship: getActiveLocale().kinship.formatPredicate(getKinshipChain(relationship), 'full'),
  };
  const parent = first.line[1]?.person;
  if (!parent || parent.sex === 'U' || first.spouse || second.spouse) {
    return capitalizeText(i18n.t('relationship:sentence', values));
  }
  const side = parent.sex === 'M' ? 'paternal' : 'maternal';
  const context = getSexContext(first.person.sex);
  return capitalizeText(i18n.t(`relationship:sentenceWithSide.${side}`, { ...values, context }));
}

/** Returns the sentence with the compact name and without the side, for the given `names`. */
export function formatCompactRelationshipSentence(
  relationship: Relationship,
  names: { readonly first: string; readonly second: string },
): string {
  const chain = getKinshipChain(relationship);
  return i18n.t('relationship:sentence', {
    ...names,
    relationship: getActiveLocale().kinship.formatPredicate(chain, 'compact'),
  });
}

/** Returns one term as a label, such as "Half-sister". */
export function formatKinshipLabel(kinship: Kinship): string {
  return capitalizeText(formatKinship(kinship));
}

export function formatKinship(kinship: Kinship): string {
  return getActiveLocale().kinship.formatName([kinship], 'compact');
}

/** Returns the label for `count` descendants of `generation`, such as "grandchildren" for 2. */
export function formatGenerationName(generation: number, count: number): string {
  return getActiveLocale().kinship.formatGenerationName(generation, count);
}

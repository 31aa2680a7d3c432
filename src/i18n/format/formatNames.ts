import { getCardName } from '@/domain/model/names';
import type { Person } from '@/domain/model/records';

import { i18n } from '../i18n';
import { formatLifeSpan } from './formatLifeSpan';
import { formatPersonName } from './formatText';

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

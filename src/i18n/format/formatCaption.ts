import type { Caption } from '@/domain/layout/fitCaption';
import { getCardName, replaceUnderscores } from '@/domain/model/names';
import type { Person } from '@/domain/model/records';

import { formatLifeSpan } from './formatLifeSpan';
import { formatPersonName } from './formatText';

/** Matches ", Earl of Kent" but not ", Jr.". */
const TRAILING_TITLE = /, \S+ .*$/;

/** Returns the texts that a chart shows for `person`. */
export function formatCaption(person: Person): Caption {
  const { fullName } = person;
  const givenName = replaceUnderscores(person.givenName);
  const lifeSpan = formatLifeSpan(person);
  if (givenName === '') {
    return { givenName: formatPersonName(person), surname: '', isSurnameFirst: false, lifeSpan };
  }
  const cardName = getCardName(person);
  const surname = replaceUnderscores(person.surname);
  const textAfterGivenName = fullName.slice(fullName.indexOf(givenName) + givenName.length);
  const surnameOffset = textAfterGivenName.indexOf(surname);
  if (surnameOffset < 0) return { givenName: cardName, surname, isSurnameFirst: true, lifeSpan };
  const surnameWithSuffix = textAfterGivenName
    .slice(surnameOffset)
    .replace(TRAILING_TITLE, '')
    .trim();
  return { givenName: cardName, surname: surnameWithSuffix, isSurnameFirst: false, lifeSpan };
}

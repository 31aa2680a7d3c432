import type { Caption } from '@/domain/layout/fitCaption';
import { getCardName, replaceUnderscores } from '@/domain/model/names';
import type { Person } from '@/domain/model/records';

import { formatLifeSpan } from './formatLifeSpan';
import { formatPersonName } from './formatText';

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
  const surnameOffset = fullName.lastIndexOf(surname);
  const givenNameEnd = fullName.indexOf(givenName) + givenName.length;
  if (surname !== '' && surnameOffset < givenNameEnd) {
    return { givenName: cardName, surname, isSurnameFirst: true, lifeSpan };
  }
  const surnameWithSuffix = fullName.slice(surname === '' ? givenNameEnd : surnameOffset).trim();
  return { givenName: cardName, surname: surnameWithSuffix, isSurnameFirst: false, lifeSpan };
}

import type { Caption } from '@/domain/layout/fitCaption';
import type { Person } from '@/domain/model/records';

import { formatLifeSpan } from './formatLifeSpan';
import { formatPersonName } from './formatText';

/** Returns the texts that a chart shows for `person`. */
export function formatCaption(person: Person): Caption {
  const { givenName, surname, fullName } = person;
  const lifeSpan = formatLifeSpan(person);
  if (givenName === '') {
    return { givenName: formatPersonName(person), surname: '', isSurnameFirst: false, lifeSpan };
  }
  if (fullName.startsWith(givenName)) {
    const surnameWithSuffix = fullName.slice(givenName.length).trim();
    return { givenName, surname: surnameWithSuffix, isSurnameFirst: false, lifeSpan };
  }
  return { givenName, surname, isSurnameFirst: fullName.startsWith(surname), lifeSpan };
}

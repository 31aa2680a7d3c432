import { findIdentifyingKin } from '@/domain/analysis/person/findIdentifyingKin';
import type { Person } from '@/domain/model/records';

import { i18n } from '../i18n';
import { formatLifeSpan } from './formatLifeSpan';
import { formatKinship } from './formatRelationship';
import { capitalizeText, formatPersonName } from './formatText';

/**
 * Returns the life span or, without dates, a text such as "Son of Thomas Ashby". It can name a
 * living relative, so it is for the screen and not for a page that leaves the device.
 */
export function formatLifeSpanOrKin(person: Person): string {
  const lifeSpan = formatLifeSpan(person);
  const kin = lifeSpan === '' ? findIdentifyingKin(person) : null;
  if (kin === null) return lifeSpan;
  const values = { kinship: formatKinship(kin.kinship), name: formatPersonName(kin.relative) };
  return capitalizeText(i18n.t('people:kinOf', values));
}

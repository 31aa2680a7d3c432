import type { Person } from '@/domain/model/records';
import { getParents, getSpouses } from '@/domain/model/relatives';
import { formatFingerprintRelatives } from '@/i18n/format/formatAnnotations';
import { formatPersonCaption } from '@/i18n/format/formatPersonCaption';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';

/** Names the relatives too, because they tell undated namesakes apart. */
export function formatTargetDetails(person: Person): string {
  return joinDetails([formatPersonCaption(person), formatTargetRelatives(person)]);
}

export function formatTargetRelatives(person: Person): string {
  return formatFingerprintRelatives({
    sex: person.sex,
    parentNames: getParents(person).map(formatPersonName),
    spouseNames: getSpouses(person).map(formatPersonName),
  });
}

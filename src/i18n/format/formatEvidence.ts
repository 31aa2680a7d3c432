import type { SourceUse } from '@/domain/analysis/evidence/forEachSourceUse';
import type { Role } from '@/domain/analysis/evidence/readAssociations';
import type { Citation } from '@/domain/analysis/evidence/readCitation';
import type { PersonName } from '@/domain/analysis/evidence/readNames';
import type { SourceLabel } from '@/domain/analysis/evidence/readSource';
import { findRoleKind } from '@/domain/gedcom/details/associationTags';
import type { Family, Person, Sex } from '@/domain/model/records';
import { getPartners, getSpouseInFamily } from '@/domain/model/relatives';
import { convertCodeToWords } from '@/domain/text/convertCodeToWords';

import { getSexContext } from '../getSexContext';
import { i18n } from '../i18n';
import { formatEventType } from './formatEvent';
import { capitalizeText, formatPersonName, joinWithCommas } from './formatText';

const WEB_ADDRESS = /^https?:/;
/** The values of PEDI, STAT, RESN and MEDI, which files write in either case. */
const ENUMERATION_VALUES = [
  ...(['adopted', 'birth', 'foster', 'sealing', 'step', 'natural', 'unknown', 'other'] as const),
  ...(['challenged', 'disproven', 'proven', 'confidential', 'locked', 'privacy'] as const),
  ...(['audio', 'book', 'card', 'electronic', 'fiche', 'film', 'magazine'] as const),
  ...(['manuscript', 'map', 'newspaper', 'photo', 'tombstone', 'video'] as const),
  ...(['canceled', 'completed', 'excluded', 'submitted', 'uncleared'] as const),
];

export function formatSourceTitle({ title }: SourceLabel): string {
  return title ?? i18n.t('sources:untitledSource');
}

export function formatCitationTitle({ source }: Citation): string {
  return source ? formatSourceTitle(source) : i18n.t('sources:unlistedSource');
}

export function formatNameKind({ kind, typeDescription }: PersonName): string {
  if (typeDescription === null) return i18n.t(`sources:nameKinds.${kind}`);
  return formatCode(typeDescription);
}

/** Returns "Godparent" for GODP, and the file's own words where it has any. */
export function formatRole({ kind, text }: Role, sex: Sex = 'U'): string {
  if (text !== null) return formatCode(text);
  return i18n.t(`sources:roles.${kind}`, { context: getSexContext(sex) });
}

/** Formats a ROLE or RELA value outside an association. */
export function formatRoleValue(value: string): string {
  const kind = findRoleKind(value);
  return kind ? formatRole({ kind, text: null }) : formatCode(value);
}

/** Returns "Best man" for "best_man" and "Challenged" for "CHALLENGED". Prose keeps its form. */
export function formatCode(value: string): string {
  const words = convertCodeToWords(value);
  const enumerationValue = ENUMERATION_VALUES.find((known) => known === words.toLowerCase());
  if (enumerationValue) return i18n.t(`sources:enumerations.${enumerationValue}`);
  if (words === value) return WEB_ADDRESS.test(value) ? value : capitalizeText(value);
  return i18n.t(`sources:codes.${words.toLowerCase()}`, { defaultValue: words });
}

/** Returns "Family with Ann Cole" for a family in the details of `person`. */
export function formatFamilyHeading(person: Person, family: Family): string {
  const options = { context: getSexContext(person.sex) };
  if (person.disprovenFamilyAsChild.some((link) => link.family === family)) {
    return i18n.t('sources:evidence.disprovenFamilyHeading');
  }
  if (getPartners(family).length === 0)
    return i18n.t('sources:evidence.parentsFamilyHeading', options);
  const spouse = getSpouseInFamily(person, family);
  if (!spouse) return i18n.t('sources:evidence.familyHeading', options);
  return i18n.t('sources:evidence.familyHeadingWithSpouse', { name: formatPersonName(spouse) });
}

/** Returns "Name, Birth, Census". A citation of a whole record names no subject. */
export function formatCitedSubjects(uses: readonly SourceUse[]): string {
  const labels = uses.flatMap(({ subject }) => {
    if (subject === 'record') return [];
    return subject === 'name' ? i18n.t('sources:source.nameSubject') : formatEventType(subject);
  });
  return joinWithCommas([...new Set(labels)]);
}

import type { RelativeEvent } from '@/domain/analysis/person/listRelativeEvents';
import type {
  AcceptedRelative,
  FamilyGroup,
  Relative,
  RelativeGroup,
} from '@/domain/analysis/person/listRelativeGroups';
import {
  getLinealKinship,
  getSiblingKinship,
  getSpouseKinship,
  type Kinship,
} from '@/domain/analysis/relationship/kinship';
import { getEventDate } from '@/domain/model/events';
import { getCardName } from '@/domain/model/names';
import type { GedEvent, Person } from '@/domain/model/records';
import { getSpouseInFamily } from '@/domain/model/relatives';
import { getCoupleStatus } from '@/domain/model/unions';
import { isPlaceholderName } from '@/domain/text/isPlaceholderName';
import { shortenPlaceName } from '@/domain/text/shortenPlaceName';
import { formatDate } from '@/i18n/format/formatDate';
import { formatEventType } from '@/i18n/format/formatEvent';
import { formatKinshipLabel } from '@/i18n/format/formatRelationship';
import { capitalizeText, joinDetails } from '@/i18n/format/formatText';
import { getSexContext } from '@/i18n/getSexContext';
import { getActiveLocale, i18n } from '@/i18n/i18n';

/** Returns, for example, "Parents" or "Partner and children". */
export function formatGroupTitle(subject: Person, group: RelativeGroup): string {
  return group.kind === 'family'
    ? formatFamilyTitle(subject, group)
    : i18n.t(`person:sections.${group.kind}`);
}

/** Returns "2 of 3" for one of several families. */
export function formatGroupDetail(group: RelativeGroup): string | undefined {
  if (group.kind !== 'family' || group.familyCount === 1) return undefined;
  return i18n.t('person:familyPosition', {
    position: group.familyNumber,
    total: group.familyCount,
  });
}

/** Returns what `relative` is to `subject`, such as "Half-sister" or "Former husband". */
export function formatRelativeRole(subject: Person, relative: Relative): string {
  return relative.role === 'disprovenParent' || relative.role === 'disprovenChild'
    ? i18n.t(`person:roles.${relative.role}.${relative.person.sex}`)
    : formatKinshipLabel(getRelativeKinship(subject, relative));
}

/** Returns, for example, "Marriage · 1880 · Leeds". */
export function formatUnionEvent(event: GedEvent): string {
  const date = formatDate(getEventDate(event));
  return joinDetails([formatEventType(event), date, shortenPlaceName(event.place)]);
}

/** Returns "Son Arthur was born". A partner keeps the full name, as given names can repeat. */
export function formatRelativeEvent(subject: Person, { relative, type }: RelativeEvent): string {
  const { person, role } = relative;
  const name = (role !== 'spouse' && getCardName(person)) || person.fullName;
  const group = isPlaceholderName(person) ? 'unnamedRelativeEvents' : 'relativeEvents';
  const kinship = getRelativeKinship(subject, relative);
  const relation = getActiveLocale().kinship.formatEventRelative(kinship);
  return capitalizeText(i18n.t(`person:${group}.${type}`, { relation, name }));
}

function getRelativeKinship(subject: Person, relative: AcceptedRelative): Kinship {
  switch (relative.role) {
    case 'parent':
    case 'child':
      return getLinealKinship(relative.person, relative.role, relative.pedigree);
    case 'sibling':
      return getSiblingKinship(subject, relative.person);
    case 'spouse':
      return getSpouseKinship(subject, relative.person);
  }
}

function formatFamilyTitle(subject: Person, { family }: FamilyGroup): string {
  const spouse = getSpouseInFamily(subject, family);
  if (!spouse) return i18n.t('person:sections.children');
  const noun = getCoupleStatus(subject, spouse).isMarriage ? 'spouse' : 'partner';
  const key = family.childLinks.length > 0 ? (`${noun}AndChildren` as const) : noun;
  return i18n.t(`person:sections.${key}`, { context: getSexContext(spouse.sex) });
}

import type { Association } from '@/domain/analysis/evidence/readAssociations';
import { getEventDate } from '@/domain/model/events';
import { getCardName } from '@/domain/model/names';
import type { GedEvent, Person } from '@/domain/model/records';
import { getRecordSubjects } from '@/domain/model/relatives';

import { i18n } from '../i18n';
import { formatDateYear } from './formatDate';
import { formatEventType, formatRecordPeople } from './formatEvent';
import { formatRole } from './formatEvidence';
import { formatLifeSpan } from './formatLifeSpan';
import { formatPersonName, joinDetails } from './formatText';

export interface AssociationTexts {
  /** The person whom the row opens. */
  readonly person: Person | null;
  readonly title: string;
  readonly subtitle: string;
}

/** Describes the associate, as in "Tam Rusk", "Witness · 1820–1890" or "Witness · Marriage · 1851". */
export function formatAssociate(
  { associate, role }: Association,
  namedEvent: GedEvent | null,
): AssociationTexts {
  const person = typeof associate === 'string' ? null : associate;
  const context = namedEvent
    ? [formatEventType(namedEvent), formatDateYear(getEventDate(namedEvent))]
    : [person && formatLifeSpan(person)];
  return {
    person,
    title: typeof associate === 'string' ? associate : formatPersonName(associate),
    subtitle: joinDetails([formatRole(role, person?.sex), ...context]),
  };
}

/** Describes the subject to `associate`, as in "Orla Venn", "Tam’s role: Godfather". */
export function formatRoleForOther(
  { subject, role }: Association,
  associate: Person,
): AssociationTexts {
  const name = getCardName(associate) || formatPersonName(associate);
  return {
    person: getRecordSubjects(subject)[0] ?? null,
    title: formatRecordPeople(subject),
    subtitle: i18n.t('sources:person.roleOfPerson', {
      name,
      role: formatRole(role, associate.sex),
    }),
  };
}

/** Describes a person whose own event it is. */
export function formatPrincipal(person: Person): AssociationTexts {
  const subtitle = joinDetails([i18n.t('sources:evidence.principal'), formatLifeSpan(person)]);
  return { person, title: formatPersonName(person), subtitle };
}

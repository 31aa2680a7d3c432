import type { Association } from '@/domain/analysis/evidence/readAssociations';
import { getCardName } from '@/domain/model/names';
import type { GedEvent, Person } from '@/domain/model/records';
import { getRecordSubjects } from '@/domain/model/relatives';

import { i18n } from '../i18n';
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

/** Describes the associate, as in "Tam Rusk", "Witness · Marriage · 1820–1890". */
export function formatAssociate(
  { associate, role }: Association,
  namedEvent: GedEvent | null,
): AssociationTexts {
  const caption = joinDetails([formatRole(role), namedEvent && formatEventType(namedEvent)]);
  if (typeof associate === 'string') return { person: null, title: associate, subtitle: caption };
  return {
    person: associate,
    title: formatPersonName(associate),
    subtitle: joinDetails([caption, formatLifeSpan(associate)]),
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
    subtitle: i18n.t('sources:person.roleOfPerson', { name, role: formatRole(role) }),
  };
}

/** Describes a person whose own event it is. */
export function formatPrincipal(person: Person): AssociationTexts {
  const subtitle = joinDetails([i18n.t('sources:evidence.principal'), formatLifeSpan(person)]);
  return { person, title: formatPersonName(person), subtitle };
}

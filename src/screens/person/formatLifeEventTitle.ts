import type { GedEvent, Person } from '@/domain/model/records';
import { getSpouseInFamily } from '@/domain/model/relatives';
import { formatEventLabel } from '@/i18n/format/formatEvent';
import { formatPersonName } from '@/i18n/format/formatText';
import { getSexContext } from '@/i18n/getSexContext';
import { i18n } from '@/i18n/i18n';

/** Names an event in the life of `person`: "Birth", "Married James Okafor". */
export function formatLifeEventTitle(
  person: Person,
  event: GedEvent,
  label = formatEventLabel(event),
): string {
  const spouse = event.owner.kind === 'family' ? getSpouseInFamily(person, event.owner) : null;
  if (!spouse) return label;
  const name = formatPersonName(spouse);
  return label === i18n.t('events:types.MARR')
    ? i18n.t('person:marriageTo', { name, context: getSexContext(person.sex) })
    : i18n.t('person:familyEvent', { label, name });
}

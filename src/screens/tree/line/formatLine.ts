import type { AncestralLine, LineStep } from '@/domain/analysis/lineage/traceLine';
import { getLinealKinship } from '@/domain/analysis/relationship/kinship';
import { getEventDate, getPreferredEvent } from '@/domain/model/events';
import { getLifeEnd, getLifeStart } from '@/domain/model/lifeSpan';
import { getParentSets } from '@/domain/model/parents';
import type { Person } from '@/domain/model/records';
import { shortenPlaceName } from '@/domain/text/shortenPlaceName';
import { formatDate } from '@/i18n/format/formatDate';
import { formatEventType } from '@/i18n/format/formatEvent';
import { formatKinshipLabel } from '@/i18n/format/formatRelationship';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

/** Returns, for example, "From father to father: 5 generations, back to John Ashby." */
export function formatLineSummary({ role, steps, earliestPerson }: AncestralLine): string {
  const name = formatPersonName(earliestPerson);
  return i18n.t(`lineage:line.summary.${role}`, { count: steps.length - 1, name });
}

/** Returns what the step's person is to the start person, such as "Adoptive grandfather". */
export function formatStepRole({ person, pathPedigree, generation }: LineStep): string {
  return formatKinshipLabel(getLinealKinship(person, 'parent', pathPedigree, generation));
}

/** Returns a line for the birth or baptism and one for the death or burial, where known. */
export function formatLifeEvents(person: Person): string[] {
  return [getLifeStart(person)?.type ?? 'BIRT', getLifeEnd(person)?.type ?? 'DEAT'].flatMap(
    (type) => {
      const event = getPreferredEvent(person, type);
      const value =
        event && joinDetails([formatDate(getEventDate(event)), shortenPlaceName(event.place)]);
      return value ? i18n.t('labeledValue', { label: formatEventType(event), value }) : [];
    },
  );
}

/** Returns why the line stops. */
export function formatLineEnd({ role, earliestPerson, cycleParent }: AncestralLine): {
  title: string;
  message: string;
} {
  const name = formatPersonName(earliestPerson);
  const endKind = getParentSets(earliestPerson).length > 1 ? 'endOfChosenParents' : 'end';
  return {
    title: i18n.t(`lineage:missingParent.${cycleParent ? 'cycle' : 'unknown'}.${role}`),
    message: cycleParent
      ? i18n.t(`lineage:line.cycle.${role}`, { name, parentName: formatPersonName(cycleParent) })
      : i18n.t(`lineage:line.${endKind}.${role}`, { name }),
  };
}

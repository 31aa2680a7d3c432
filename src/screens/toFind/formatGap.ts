import type { FactGap, Gap } from '@/domain/analysis/toFind/Gap';
import { getEventDate } from '@/domain/model/events';
import type { Person } from '@/domain/model/records';
import { getSpouseInFamily } from '@/domain/model/relatives';
import { formatDateYear } from '@/i18n/format/formatDate';
import { formatPersonName, formatShortPlace } from '@/i18n/format/formatText';
import { getSexContext } from '@/i18n/getSexContext';
import { i18n } from '@/i18n/i18n';

/** Returns "Her mother", or "A source for his marriage, 1873". */
export function formatGap(gap: Gap, person: Person): string {
  const context = getSexContext(person.sex);
  if (gap.kind === 'name') return i18n.t('toFind:gaps.name', { context });
  if (gap.kind === 'parent') {
    const group = gap.hasNonBirthParent ? 'birthParent' : 'parent';
    return i18n.t(`toFind:gaps.${group}.${gap.role}`, { context });
  }
  const text = formatFactGap(gap, person);
  const hint = formatHint(gap);
  return hint ? i18n.t('toFind:withHint', { gap: text, hint }) : text;
}

/** The spouse is named if `person` has several families. */
function formatFactGap({ kind, fact, owner }: FactGap, person: Person): string {
  const context = getSexContext(person.sex);
  if (fact === 'burial') return i18n.t('toFind:gaps.burial.date', { context });
  const isAmbiguous = owner.kind === 'family' && person.familyAsSpouse.length > 1;
  const spouse = isAmbiguous ? getSpouseInFamily(person, owner) : null;
  return spouse
    ? i18n.t(`toFind:gaps.marriageTo.${kind}`, { context, name: formatPersonName(spouse) })
    : i18n.t(`toFind:gaps.${fact}.${kind}`, { context });
}

/** Returns what the file does say, as a start for the search. */
function formatHint({ kind, fact, event }: FactGap): string | null {
  if (event === null || kind === 'dateAndPlace') return null;
  if (kind === 'date' || kind === 'exactPlace') return formatShortPlace(event.place);
  // The person's row already has the years of birth and death.
  if (kind === 'exactDate' && fact !== 'marriage') return null;
  return formatDateYear(getEventDate(event));
}

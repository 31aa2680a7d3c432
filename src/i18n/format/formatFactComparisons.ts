import type { PersonDescription, PersonSummary } from '@/domain/analysis/comparison/describePerson';

import { i18n } from '../i18n';
import { formatDate } from './formatDate';
import { formatPersonName, formatShortPlace } from './formatText';

/** One fact of both people. A missing value is empty, and a list has one line per item. */
export interface FactComparison {
  readonly label: string;
  readonly firstValue: string;
  readonly secondValue: string;
}

/** Returns the facts that at least one of the two people has. */
export function formatFactComparisons(
  first: PersonDescription,
  second: PersonDescription,
  maxNameCount: number,
): FactComparison[] {
  function compareFact(
    label: string,
    formatValue: (person: PersonDescription) => string | null,
  ): FactComparison {
    return { label, firstValue: formatValue(first) ?? '', secondValue: formatValue(second) ?? '' };
  }

  function formatNames(names: readonly string[]): string {
    const lines = names.slice(0, maxNameCount);
    const count = names.length - lines.length;
    return lines.concat(count > 0 ? i18n.t('changes:facts.moreNames', { count }) : []).join('\n');
  }

  return [
    compareFact(i18n.t('changes:facts.born'), ({ birthDate }) => formatDate(birthDate)),
    compareFact(i18n.t('changes:facts.place'), ({ birth }) =>
      formatShortPlace(birth?.place ?? null),
    ),
    compareFact(i18n.t('changes:facts.died'), ({ deathDate }) => formatDate(deathDate)),
    compareFact(i18n.t('changes:facts.place'), ({ death }) =>
      formatShortPlace(death?.place ?? null),
    ),
    compareFact(i18n.t('changes:facts.parents'), ({ parents }) =>
      formatNames(parents.map(formatPersonName)),
    ),
    compareFact(i18n.t('changes:facts.spouse'), ({ spouses }) => formatNames(sortNames(spouses))),
    compareFact(i18n.t('changes:facts.children'), ({ children }) =>
      formatNames(sortNames(children)),
    ),
  ].filter(({ firstValue, secondValue }) => firstValue !== '' || secondValue !== '');
}

/** The order in a file is no difference. */
function sortNames(people: readonly PersonSummary[]): string[] {
  return people.map(formatPersonName).sort();
}

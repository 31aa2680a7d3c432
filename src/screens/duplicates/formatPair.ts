import type { DuplicatePair } from '@/domain/analysis/duplicates/DuplicatePair';
import {
  getPreferredEvent,
  getBirthDate,
  getBirthPlace,
  getDeathDate,
} from '@/domain/model/events';
import type { Person } from '@/domain/model/records';
import { getChildren, getParents, getSpouses } from '@/domain/model/relatives';
import { formatDate } from '@/i18n/format/formatDate';
import { formatPersonName, formatShortPlace } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

const MAX_LISTED_NAME_COUNT = 2;

export type PersonPair = Pick<DuplicatePair, 'first' | 'second'>;

/** One fact of both people. A missing value is empty, and a list has one line per item. */
export interface FactComparison {
  readonly label: string;
  readonly firstValue: string;
  readonly secondValue: string;
}

export function formatPairNames({ first, second }: PersonPair): string {
  return i18n.t('duplicates:pair', {
    first: formatPersonName(first),
    second: formatPersonName(second),
  });
}

/** Returns the reason for the pair's rank, such as "Same spouse and death year". */
export function formatRankReason({ contradiction, matchingFacts }: DuplicatePair): string {
  if (contradiction) return i18n.t(`duplicates:contradictions.${contradiction}`);
  const [first, second] = matchingFacts
    .filter((kind) => kind !== 'closeBirthYear' && kind !== 'closeDeathYear')
    .map((kind) => i18n.t(`duplicates:matchingFacts.${kind}`));
  if (second) return i18n.t('duplicates:reason.two', { first, second });
  if (first) return i18n.t('duplicates:reason.one', { first });
  const closeYear = matchingFacts.find(
    (kind) => kind === 'closeBirthYear' || kind === 'closeDeathYear',
  );
  return i18n.t(`duplicates:reason.${closeYear ?? 'nameOnly'}`);
}

/** Returns the facts that at least one of the two people has. */
export function formatFactComparisons({ first, second }: PersonPair): FactComparison[] {
  function compareFact(
    label: string,
    formatValue: (person: Person) => string | null,
  ): FactComparison {
    return { label, firstValue: formatValue(first) ?? '', secondValue: formatValue(second) ?? '' };
  }

  const labels = i18n.t('duplicates:facts', { returnObjects: true });
  return [
    compareFact(labels.born, (person) => formatDate(getBirthDate(person))),
    compareFact(labels.place, (person) => formatShortPlace(getBirthPlace(person))),
    compareFact(labels.died, (person) => formatDate(getDeathDate(person))),
    compareFact(labels.place, (person) =>
      formatShortPlace(getPreferredEvent(person, 'DEAT')?.place ?? null),
    ),
    compareFact(labels.parents, (person) => formatNames(getParents(person))),
    compareFact(labels.spouse, (person) => formatNames(getSpouses(person))),
    compareFact(labels.children, (person) => formatNames(getChildren(person))),
  ].filter(({ firstValue, secondValue }) => firstValue !== '' || secondValue !== '');
}

function formatNames(people: readonly Person[]): string {
  const names = people.slice(0, MAX_LISTED_NAME_COUNT).map(formatPersonName);
  const count = people.length - names.length;
  return names.concat(count > 0 ? i18n.t('duplicates:facts.moreNames', { count }) : []).join('\n');
}

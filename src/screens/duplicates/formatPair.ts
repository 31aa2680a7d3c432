import type { DuplicatePair } from '@/domain/analysis/duplicates/DuplicatePair';
import { formatList, formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

const MAX_REASON_COUNT = 2;

export type PersonPair = Pick<DuplicatePair, 'first' | 'second'>;

export function formatPairNames({ first, second }: PersonPair): string {
  return formatList([first, second].map(formatPersonName));
}

/** Returns the reason for the pair's rank, such as "Same spouse · Same death year". */
export function formatRankReason({ contradiction, matchingFacts }: DuplicatePair): string {
  if (contradiction) return i18n.t(`duplicates:contradictions.${contradiction}`);
  const reasons = matchingFacts
    .filter((kind) => kind !== 'closeBirthYear' && kind !== 'closeDeathYear')
    .slice(0, MAX_REASON_COUNT)
    .map((kind) => i18n.t(`duplicates:matchingFacts.${kind}`));
  if (reasons.length > 0) return joinDetails(reasons);
  const closeYear = matchingFacts.find(
    (kind) => kind === 'closeBirthYear' || kind === 'closeDeathYear',
  );
  return i18n.t(`duplicates:reason.${closeYear ?? 'nameOnly'}`);
}

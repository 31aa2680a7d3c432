import type { DuplicatePair } from '@/domain/analysis/duplicates/DuplicatePair';
import { formatPersonName } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

export type PersonPair = Pick<DuplicatePair, 'first' | 'second'>;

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

import { formatAnnotationCounts } from '@/i18n/format/formatAnnotations';
import { i18n } from '@/i18n/i18n';
import { countAnnotations } from '@/stores/annotations/groupAnnotationsByFile';
import type { CarryOverPlan } from '@/stores/carryOver/planCarryOver';

/** Names the notes and bookmarks that an incomplete `plan` has left, or else what it has. */
export function formatMissingAnnotations({ items, missingPairs }: CarryOverPlan): string {
  const counts = formatAnnotationCounts(countAnnotations(items.map((item) => item.missing)));
  if (counts) return counts;
  return missingPairs.length > 0
    ? i18n.t('carryOver:pairCount', { count: missingPairs.length })
    : i18n.t('carryOver:homePerson');
}

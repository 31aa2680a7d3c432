import type { PersonFingerprint } from '@/domain/analysis/matching/PersonFingerprint';
import { parseDate } from '@/domain/gedcom/date/parseDate';
import type { AnnotationCounts } from '@/stores/annotations/groupAnnotationsByFile';

import { i18n } from '../i18n';
import { formatLifeSpanFromDates } from './formatLifeSpan';
import { joinDetails } from './formatText';

/** Returns "12 notes and 30 bookmarks", without a part whose count is 0. */
export function formatAnnotationCounts({ noteCount, bookmarkCount }: AnnotationCounts): string {
  return joinWithAnd([
    noteCount > 0 ? i18n.t('myNotes:noteCount', { count: noteCount }) : '',
    bookmarkCount > 0 ? i18n.t('myNotes:bookmarkCount', { count: bookmarkCount }) : '',
  ]);
}

export function formatFingerprintLifeSpan({ birthDate, deathDate }: PersonFingerprint): string {
  return formatLifeSpanFromDates(
    birthDate === null ? null : parseDate(birthDate),
    deathDate === null ? null : parseDate(deathDate),
  );
}

/** Returns "Child of Thomas Ashby and Hélène Marchand · Spouse of James Okafor". */
export function formatFingerprintRelatives({
  parentNames,
  spouseNames,
}: Pick<PersonFingerprint, 'parentNames' | 'spouseNames'>): string {
  const parents = joinWithAnd(parentNames);
  const spouses = joinWithAnd(spouseNames);
  return joinDetails([
    parents && i18n.t('myNotes:childOf', { names: parents }),
    spouses && i18n.t('myNotes:spouseOf', { names: spouses }),
  ]);
}

function joinWithAnd(parts: readonly string[]): string {
  const leadingParts = parts.filter(Boolean);
  const last = leadingParts.pop() ?? '';
  if (leadingParts.length === 0) return last;
  return i18n.t('myNotes:conjunction', { leading: leadingParts.join(', '), last });
}

import type { PersonFingerprint } from '@/domain/analysis/matching/PersonFingerprint';
import { parseDate } from '@/domain/gedcom/date/parseDate';
import type { KnownFile } from '@/storage/schemas';
import type { AnnotationCounts } from '@/stores/annotations/countAnnotations';

import { i18n } from '../i18n';
import { formatLifeSpanFromDates } from './formatLifeSpan';
import { joinDetails } from './formatText';

/** Returns "12 notes and 30 bookmarks", without a part whose count is 0. */
export function formatAnnotationCounts({
  noteCount,
  bookmarkCount,
  placeChoiceCount = 0,
}: AnnotationCounts): string {
  return joinWithAnd([
    noteCount > 0 ? i18n.t('myNotes:noteCount', { count: noteCount }) : '',
    bookmarkCount > 0 ? i18n.t('myNotes:bookmarkCount', { count: bookmarkCount }) : '',
    placeChoiceCount > 0 ? i18n.t('placeLocation:choiceCount', { count: placeChoiceCount }) : '',
  ]);
}

/** Names the notes and bookmarks, or else the other annotations. Empty when all counts are 0. */
export function formatAnnotationSummary(counts: AnnotationCounts): string {
  return (
    formatAnnotationCounts(counts) ||
    joinWithAnd([
      counts.pairCount > 0 ? i18n.t('myNotes:pairCount', { count: counts.pairCount }) : '',
      counts.homeCount > 0 ? i18n.t('myNotes:homePersonMark') : '',
    ])
  );
}

/** Returns "42 people · Added Jun 15, 2026, 12:00 PM", which tells exports of one name apart. */
export function formatFileDetails({ personCount, addedAt }: KnownFile): string {
  return joinDetails([
    personCount === undefined ? null : i18n.t('personCount', { count: personCount }),
    addedAt === undefined ? null : i18n.t('myNotes:file.added', { date: new Date(addedAt) }),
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

import type { PersonFingerprint } from '@/domain/analysis/matching/PersonFingerprint';
import { parseDate } from '@/domain/gedcom/date/parseDate';
import type { KnownFile } from '@/storage/schemas';
import type { AnnotationCounts } from '@/stores/annotations/countAnnotations';

import { getSexContext } from '../getSexContext';
import { i18n } from '../i18n';
import { formatLifeSpanFromDates } from './formatLifeSpan';
import { formatList, joinDetails } from './formatText';

/** Returns "12 notes and 30 bookmarks", without a part whose count is 0. */
export function formatAnnotationCounts({
  noteCount,
  bookmarkCount,
  placeChoiceCount = 0,
}: AnnotationCounts): string {
  return formatList([
    noteCount > 0 ? i18n.t('myNotes:noteCount', { count: noteCount }) : '',
    bookmarkCount > 0 ? i18n.t('myNotes:bookmarkCount', { count: bookmarkCount }) : '',
    placeChoiceCount > 0 ? i18n.t('placeLocation:choiceCount', { count: placeChoiceCount }) : '',
  ]);
}

/** Names the notes and bookmarks, or else the other annotations. Empty when all counts are 0. */
export function formatAnnotationSummary(counts: AnnotationCounts): string {
  return (
    formatAnnotationCounts(counts) ||
    formatList([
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

export function formatFingerprintLifeSpan({
  birthDate,
  deathDate,
  sex,
}: PersonFingerprint): string {
  return formatLifeSpanFromDates(
    birthDate === null ? null : parseDate(birthDate),
    deathDate === null ? null : parseDate(deathDate),
    sex,
  );
}

/** Returns "Child of Thomas Ashby and Hélène Marchand · Spouse of James Okafor". */
export function formatFingerprintRelatives({
  parentNames,
  spouseNames,
  sex,
}: Pick<PersonFingerprint, 'parentNames' | 'spouseNames' | 'sex'>): string {
  const parents = formatList(parentNames);
  const spouses = formatList(spouseNames);
  const context = getSexContext(sex);
  return joinDetails([
    parents && i18n.t('myNotes:childOf', { names: parents, context }),
    spouses && i18n.t('myNotes:spouseOf', { names: spouses, context }),
  ]);
}

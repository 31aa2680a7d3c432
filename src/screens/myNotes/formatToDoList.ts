import {
  formatFingerprintLifeSpan,
  formatFingerprintRelatives,
} from '@/i18n/format/formatAnnotations';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import type { AnnotatedFile, AnnotatedPerson } from '@/stores/annotations/groupAnnotationsByFile';

const CHECKBOX = '[ ] ';
const INDENT = ' '.repeat(CHECKBOX.length);

/** Returns a plain-text checklist with enough detail to find each person in another program. */
export function formatToDoList(files: readonly AnnotatedFile[]): string {
  return files
    .flatMap(({ fileName, people }) => [
      i18n.t('myNotes:share.heading', { fileName }),
      ...people.map(formatEntry),
    ])
    .join('\n\n');
}

function formatEntry({ fingerprint, noteText, isBookmarked }: AnnotatedPerson): string {
  const heading = joinDetails([
    formatPersonName(fingerprint),
    formatFingerprintLifeSpan(fingerprint),
    isBookmarked ? i18n.t('myNotes:bookmarked') : null,
  ]);
  const paragraphs = [heading, formatFingerprintRelatives(fingerprint), noteText].filter(Boolean);
  return CHECKBOX + paragraphs.join('\n').replaceAll('\n', `\n${INDENT}`);
}

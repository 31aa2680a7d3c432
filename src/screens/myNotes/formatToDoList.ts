import {
  formatFingerprintLifeSpan,
  formatFingerprintRelatives,
} from '@/i18n/format/formatAnnotations';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import type { AnnotatedPerson, KnownFile } from '@/storage/schemas';
import { getNoteText, isFlagSet } from '@/stores/annotations/annotatedPerson';
import type { AnnotatedTree } from '@/stores/annotations/groupByTree';

const CHECKBOX = '[ ] ';
const INDENT = ' '.repeat(CHECKBOX.length);

/** Returns a plain-text checklist with enough detail to find each person in another program. */
export function formatToDoList(
  trees: readonly AnnotatedTree[],
  describeFiles: (fileKeys: readonly string[]) => readonly KnownFile[],
): string {
  return trees
    .flatMap(({ fileKeys, people }) => [
      i18n.t('myNotes:share.heading', { fileName: describeFiles(fileKeys)[0]?.fileName }),
      ...people.map(formatEntry),
    ])
    .join('\n\n');
}

function formatEntry(person: AnnotatedPerson): string {
  const { fingerprint } = person;
  const heading = joinDetails([
    formatPersonName(fingerprint),
    formatFingerprintLifeSpan(fingerprint),
    isFlagSet(person.bookmark) ? i18n.t('myNotes:bookmarked') : null,
  ]);
  const paragraphs = [heading, formatFingerprintRelatives(fingerprint), getNoteText(person)].filter(
    Boolean,
  );
  return CHECKBOX + paragraphs.join('\n').replaceAll('\n', `\n${INDENT}`);
}

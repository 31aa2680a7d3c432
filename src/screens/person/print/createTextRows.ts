import type { PrintPrivacy } from '@/domain/analysis/privacy/createPrintPrivacy';
import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import type { PrintableCitation } from '@/domain/analysis/privacy/printableTexts';
import type { ChunkedTask } from '@/domain/task/ChunkedTask';
import { mapInBatches } from '@/domain/task/mapInBatches';
import { formatFamilyHeading, formatSourceTitle } from '@/i18n/format/formatEvidence';
import { joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import type { ListRow } from '@/printing/PrintDocument';
import { createParagraph } from '@/printing/text/Paragraph';

/** One record can be megabytes long. */
const RECORD_BATCH_SIZE = 1;

/** Returns the sections for the notes in the file, `userNote` and the sources, unless empty. */
export function* createTextRows(
  person: PrintablePerson,
  userNote: string,
  { getTexts }: PrintPrivacy,
): ChunkedTask<ListRow[]> {
  const records = yield* mapInBatches(
    [person, ...person.familyAsSpouse],
    (record) => ({ record, ...getTexts(record) }),
    RECORD_BATCH_SIZE,
  );
  const noteRows = records.flatMap(({ record, notes }) => {
    const caption = record.kind === 'family' ? formatFamilyHeading(person, record) : null;
    return notes.map((note) => createTextRow(note, caption));
  });
  const sourceLines = new Set(records.flatMap(({ citations }) => citations.map(formatCitation)));
  const sourceRows = [...sourceLines].map((line) => createTextRow(line));
  const userNoteRows = userNote ? [createTextRow(userNote)] : [];
  return [
    ...createSectionRows(i18n.t('person:links.notes'), noteRows),
    ...createSectionRows(i18n.t('person:share.noteHeading'), userNoteRows),
    ...createSectionRows(i18n.t('person:links.sources'), sourceRows),
  ];
}

/** Returns `rows` under a heading, or nothing without rows. */
export function createSectionRows(title: string, rows: readonly ListRow[]): ListRow[] {
  const headingRow = { paragraphs: [createParagraph('heading', title)], keepsWithNext: true };
  return rows.length > 0 ? [headingRow, ...rows] : [];
}

function createTextRow(text: string, caption: string | null = null): ListRow {
  return { paragraphs: [createParagraph('accent', caption), createParagraph('body', text)] };
}

function formatCitation(citation: PrintableCitation): string {
  return joinDetails([formatSourceTitle(citation), citation.author, citation.page]);
}

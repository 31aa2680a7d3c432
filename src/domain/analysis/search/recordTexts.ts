import type { LineReader } from '../../gedcom/lines/LineReader';
import { CEMETERY_TAGS } from '../../gedcom/records/eventTags';

export type TextLabel = 'note' | 'cause' | 'agency' | 'address' | 'cemetery';

/** The searchable texts that the parser leaves in the file. */
const LABELS_BY_TAG = new Map<string, TextLabel>([
  ['NOTE', 'note'],
  ['SNOTE', 'note'],
  ['_NOTE', 'note'],
  ['CAUS', 'cause'],
  ['AGNC', 'agency'],
  ['ADDR', 'address'],
  ['ADR1', 'address'],
  ['CITY', 'address'],
  ...CEMETERY_TAGS.map((tag) => [tag, 'cemetery'] as const),
]);

export const TEXT_TAGS = [...LABELS_BY_TAG.keys()];

interface RecordText {
  readonly label: TextLabel;
  /** As written, so it can hold HTML. */
  readonly value: string;
  /** The xref of a shared note, whose text is in its own record. */
  readonly pointer: string | null;
}

/** Consumes the record at `reader`, and returns its lines with one of `TEXT_TAGS`, at any depth. */
export function readRecordTexts(reader: LineReader): RecordText[] {
  const texts: RecordText[] = [];
  reader.skipLine();
  while (reader.line.level > 0) {
    const { tag } = reader.line;
    const label = LABELS_BY_TAG.get(tag);
    if (label) texts.push({ label, pointer: reader.getPointer(), value: reader.readValue() });
    // A note on the change date is about the record, and no screen shows it.
    else if (tag === 'CHAN') reader.skipStructure();
    else reader.skipLine();
  }
  return texts;
}

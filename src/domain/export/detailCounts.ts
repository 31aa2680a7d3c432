import { ALLOWED_EVENT_TYPES } from '../analysis/privacy/allowlist';
import { NOTE_TAGS } from '../gedcom/noteTags';
import { isEventTag, isUnknownTag } from '../gedcom/records/eventTags';
import { findChild, type GedNode } from '../model/GedNode';

const ALLOWED_EVENT_TAGS = Object.values(ALLOWED_EVENT_TYPES).flat();

/** What an export holds beyond the allowlist. */
export interface DetailCounts {
  notes: number;
  sources: number;
  otherFacts: number;
}

/** `record` is a level-0 structure as it will be written. */
export function addDetailCounts(counts: DetailCounts, record: GedNode): void {
  addTextCounts(counts, record);
  if (record.tag === 'INDI' || record.tag === 'FAM') {
    counts.otherFacts += record.children.filter(isOtherFact).length;
  }
}

/** A pointer is not counted, so that a shared note or source counts once. */
function addTextCounts(counts: DetailCounts, { tag, pointer, children }: GedNode): void {
  if (pointer === null && NOTE_TAGS.includes(tag)) counts.notes += 1;
  if (pointer === null && tag === 'SOUR') counts.sources += 1;
  for (const child of children) addTextCounts(counts, child);
}

function isOtherFact(node: GedNode): boolean {
  if (isEventTag(node.tag)) return !ALLOWED_EVENT_TAGS.includes(node.tag);
  return isUnknownTag(node.tag) && (findChild(node, 'DATE') ?? findChild(node, 'PLAC')) !== null;
}

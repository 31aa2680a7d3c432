import { isEventTag } from './eventTags';
import { parseEvent, parseOtherStructure } from './parseEvent';
import { parseChild, parsePartner } from './parseLinks';
import type { FamilyDraft, TreeDraft } from './TreeDraft';
import type { LineReader } from '../lines/LineReader';

/** Consumes a FAM record. */
export function parseFamily(reader: LineReader, draft: TreeDraft, family: FamilyDraft): void {
  reader.skipLine();
  for (let nodeIndex = 0; reader.skipToSubstructure(); nodeIndex++) {
    const { tag } = reader.line;
    if (tag === 'CHIL') parseChild(reader, draft, family);
    else if (tag === 'HUSB' || tag === 'WIFE') parsePartner(reader, draft, family);
    else if (isEventTag(tag)) parseEvent(reader, draft, family, nodeIndex);
    else parseOtherStructure(reader, draft, family, nodeIndex);
  }
}

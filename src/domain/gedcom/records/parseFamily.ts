import { completeUnion } from './completeUnion';
import { isStandardEventTag } from './eventTags';
import { parseEvent, parseOtherStructure } from './parseEvent';
import { parseChild, parsePartner } from './parseLinks';
import { appendItem, NO_ITEMS } from './recordLists';
import type { FamilyDraft, TreeDraft } from './TreeDraft';
import { isUnionStatusTag, parseStatusStatement, type UnionStatement } from './unionStatements';
import { getChildValue } from '../../model/GedNode';
import type { LineReader } from '../lines/LineReader';
import { readNode } from '../lines/readNode';

/** Consumes a FAM record. */
export function parseFamily(reader: LineReader, draft: TreeDraft, family: FamilyDraft): void {
  let statuses: UnionStatement[] = NO_ITEMS;
  reader.skipLine();
  for (let nodeIndex = 0; reader.skipToSubstructure(); nodeIndex++) {
    const { tag } = reader.line;
    if (tag === 'CHIL') parseChild(reader, draft, family);
    else if (tag === 'HUSB' || tag === 'WIFE') parsePartner(reader, draft, family);
    else if (tag === 'NO') {
      if (parseMarriageDenial(reader)) statuses = appendItem(statuses, 'unmarried');
    } else {
      const status = isUnionStatusTag(tag) && parseStatusStatement(tag, reader.getLineValue());
      if (status) statuses = appendItem(statuses, status);
      if (isStandardEventTag(tag)) parseEvent(reader, draft, family, nodeIndex);
      else parseOtherStructure(reader, draft, family, nodeIndex);
    }
  }
  completeUnion(draft, family, statuses);
}

/** Consumes a NO structure. With a DATE, it denies the event for that period only. */
function parseMarriageDenial(reader: LineReader): boolean {
  const node = readNode(reader);
  return node.value.trim().toUpperCase() === 'MARR' && getChildValue(node, 'DATE') === null;
}

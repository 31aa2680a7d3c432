import { normalizeDate } from './normalizeDate';
import { STANDARD_TAGS } from '../gedcom/lines/standardTags';
import { mapChildren } from '../model/editNodes';
import type { GedNode } from '../model/GedNode';

const MAX_TAG_LENGTH = 31;

/** Tags of GEDCOM 5.5 and 7.0 that 5.5.1 does not have. */
const OTHER_VERSION_TAGS: ReadonlySet<string> = new Set(
  `BLOB CREA CROP EXID HEIGHT INIL LEFT MIME NO PHRASE SCHMA SDATE TAG TOP TRAN UID WIDTH`.split(
    ' ',
  ),
);

/** Returns `node` with the tags and the date syntax of 5.5.1 at every depth. */
export function normalizeNode(node: GedNode): GedNode {
  if (node.tag === 'DATE') return mapChildren(normalizeDate(node), normalizeNode);
  const tag = normalizeTag(node.tag);
  return mapChildren(tag === node.tag ? node : { ...node, tag }, normalizeNode);
}

/** A tag that 5.5.1 does not define becomes an extension tag, so that its data is preserved. */
function normalizeTag(tag: string): string {
  if (tag === 'SNOTE') return 'NOTE';
  if (STANDARD_TAGS.has(tag) && !OTHER_VERSION_TAGS.has(tag)) return tag;
  return (/^_./.test(tag) ? tag : `_${tag}`).slice(0, MAX_TAG_LENGTH);
}

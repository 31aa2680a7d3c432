import { readDetails, type Detail } from './readDetails';
import { getSourceLabel, readRepositories, type Repository, type SourceLabel } from './readSource';
import { convertToPlainText } from '../../gedcom/convertToPlainText';
import { inlineLinkedRecords } from '../../gedcom/inlineLinkedRecords';
import { readRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import { findChild, type GedNode } from '../../model/GedNode';

/** Indexed by the QUAY value. */
const CITATION_QUALITIES = ['unreliable', 'questionable', 'secondary', 'primary'] as const;

export type CitationQuality = (typeof CITATION_QUALITIES)[number];

export interface Citation {
  /** Null when the citation describes its source inline or points to a missing record. */
  readonly source: (SourceLabel & { readonly xref: string }) | null;
  /** The text of an inline citation. */
  readonly description: string;
  readonly repositories: readonly Repository[];
  readonly quality: CitationQuality | null;
  readonly details: readonly Detail[];
}

/** Reads the SOUR structure `citationNode` together with its source record. */
export function readCitation(tree: FamilyTree, citationNode: GedNode): Citation {
  const node = inlineLinkedRecords(tree, citationNode);
  const location = tree.supportingRecordsByXref.get(node.pointer ?? '');
  const sourceNode = location?.tag === 'SOUR' ? readRecord(tree, location) : null;
  const qualityNode = findChild(node, 'QUAY');
  const quality = qualityNode && parseQuality(qualityNode.value);
  return {
    source: location && sourceNode ? { ...getSourceLabel(sourceNode), xref: location.xref } : null,
    description: convertToPlainText(node.value),
    repositories: sourceNode ? readRepositories(tree, sourceNode) : [],
    quality,
    details: readDetails(tree, node, { values: quality ? [qualityNode] : [] }),
  };
}

/** Parses a QUAY value. */
export function parseQuality(value: string): CitationQuality | null {
  return CITATION_QUALITIES.find((_quality, index) => value.trim() === String(index)) ?? null;
}

import { getPlainTexts, readWebAddresses } from './readFields';
import { getSourceLabel, readRepositories, type Repository, type SourceLabel } from './readSource';
import { readNotes } from '../../gedcom/readNotes';
import { readRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import { findChildren, getChildValue, type GedNode } from '../../model/GedNode';

/** Indexed by the QUAY value. */
const CITATION_QUALITIES = ['unreliable', 'questionable', 'secondary', 'primary'] as const;

export type CitationQuality = (typeof CITATION_QUALITIES)[number];

interface Citation extends SourceLabel {
  /** Null when the citation describes its source inline or points to a missing record. */
  readonly sourceXref: string | null;
  readonly repositories: readonly Repository[];
  readonly page: string | null;
  readonly quality: CitationQuality | null;
  readonly transcriptions: readonly string[];
  readonly notes: readonly string[];
  readonly webAddresses: readonly string[];
}

/** Reads the SOUR structure `node` together with its source record. */
export function readCitation(tree: FamilyTree, node: GedNode): Citation {
  const location = node.pointer === null ? null : tree.supportingRecordsByXref.get(node.pointer);
  const hasSourceRecord = location?.tag === 'SOUR';
  const sourceNode = hasSourceRecord ? readRecord(tree, location) : node;
  const textHolders = [node, ...findChildren(node, 'DATA')];
  return {
    ...getSourceLabel(sourceNode),
    sourceXref: hasSourceRecord ? location.xref : null,
    repositories: readRepositories(tree, sourceNode),
    page: getPlainTexts(node, 'PAGE')[0] ?? null,
    quality: CITATION_QUALITIES[Number.parseInt(getChildValue(node, 'QUAY') ?? '', 10)] ?? null,
    transcriptions: textHolders.flatMap((holder) => getPlainTexts(holder, 'TEXT')),
    notes: readNotes(tree, node),
    webAddresses: readWebAddresses(tree, node),
  };
}

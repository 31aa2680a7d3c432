import { createRedactor, type Redaction } from './createRedactor';
import { redactSupportingRecord } from './redactDetail';
import { convertToPlainText } from '../../gedcom/convertToPlainText';
import { NOTE_TAGS } from '../../gedcom/noteTags';
import { readRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import { getChildValue, type GedNode } from '../../model/GedNode';
import type { Family, Person } from '../../model/records';
import { findCitationNodes } from '../evidence/findCitationNodes';
import { getSourceLabel, type SourceLabel } from '../evidence/readSource';

export interface PrintableCitation extends SourceLabel {
  readonly page: string | null;
}

/** The free text of a person or a family that a printed page may show. */
export interface PrintableTexts {
  readonly notes: readonly string[];
  /** By the event's `nodeIndex`. */
  readonly eventNotes: ReadonlyMap<number, readonly string[]>;
  readonly citations: readonly PrintableCitation[];
}

export interface TextContext {
  readonly tree: FamilyTree;
  /** Null when nothing is hidden. */
  readonly redaction: Redaction | null;
  /** From `getCloseXrefIndex`. */
  readonly closeXrefs: ReadonlySet<string>;
}

const NO_TEXTS: PrintableTexts = { notes: [], eventNotes: new Map(), citations: [] };

/** Returns the notes and citations of `record` that an export with the same switches would hold. */
export function readPrintableTexts(record: Person | Family, context: TextContext): PrintableTexts {
  const recordNode = readRecord(context.tree, record);
  const redactor = context.redaction && createRedactor(record, recordNode, context.redaction);
  if (context.redaction && !redactor?.includesDetails) return NO_TEXTS;

  const eventsByIndex = new Map(record.events.map((event) => [event.nodeIndex, event]));
  const facts = recordNode.children.map((node, index) =>
    redactor ? redactor.redactFact(node, eventsByIndex.get(index)) : node,
  );
  const keptFacts = facts.filter((fact) => fact !== null);
  return {
    notes: readNoteTexts(keptFacts, context),
    eventNotes: new Map(
      record.events.map(({ nodeIndex }) => [
        nodeIndex,
        readNoteTexts(facts[nodeIndex]?.children ?? [], context),
      ]),
    ),
    citations: keptFacts
      .flatMap((fact) => findCitationNodes(fact))
      .flatMap((node) => {
        const source = resolvePointer(node, context);
        return source ? { ...getSourceLabel(source), page: getChildValue(node, 'PAGE') } : [];
      }),
  };
}

function readNoteTexts(nodes: readonly GedNode[], context: TextContext): string[] {
  return nodes
    .filter(({ tag }) => NOTE_TAGS.includes(tag))
    .map((node) => convertToPlainText(resolvePointer(node, context)?.value ?? ''))
    .filter((text) => text !== '');
}

/** Returns the redacted record that `node` points to, or `node` itself if it has no pointer. */
function resolvePointer(
  node: GedNode,
  { tree, redaction, closeXrefs }: TextContext,
): GedNode | null {
  if (node.pointer === null) return node;
  const location = tree.supportingRecordsByXref.get(node.pointer);
  if (!location) return null;
  const target = readRecord(tree, location);
  return redaction
    ? redactSupportingRecord(target, closeXrefs.has(node.pointer), redaction)
    : target;
}

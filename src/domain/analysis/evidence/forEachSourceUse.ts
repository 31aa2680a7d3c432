import type { LineReader } from '../../gedcom/lines/LineReader';
import type { Family, GedEvent, Person } from '../../model/records';

/** What one citation supports. */
export interface SourceUse {
  readonly record: Person | Family;
  readonly subject: GedEvent | 'name' | 'record';
}

/** The citations in notes, media and other records that people and families link to. */
export interface LinkedCitations {
  /** The tags of those records, which are also the tags of the links. */
  readonly recordTags: Set<string>;
  readonly sourceXrefsByXref: Map<string, (string | null)[]>;
}

/**
 * Consumes `record` and visits each of its citations, also through one of `linkedCitations`. A citation
 * that is only text has a null `sourceXref`. It builds no nodes, which would double the time of a
 * pass over the whole file.
 */
export function forEachSourceUse(
  reader: LineReader,
  record: Person | Family,
  linkedCitations: LinkedCitations,
  visitUse: (sourceXref: string | null, use: SourceUse) => void,
): void {
  let eventIndex = 0;

  function takeSubject(nodeIndex: number): SourceUse['subject'] {
    const nextEvent = record.events[eventIndex];
    if (nextEvent?.nodeIndex !== nodeIndex) return reader.line.tag === 'NAME' ? 'name' : 'record';
    eventIndex += 1;
    return nextEvent;
  }

  reader.skipLine();
  for (let nodeIndex = 0; reader.skipToSubstructure(); nodeIndex++) {
    const { level } = reader.line;
    const subject = takeSubject(nodeIndex);
    do {
      if (reader.line.tag === 'SOUR') {
        visitUse(reader.getPointer(), { record, subject });
        reader.skipStructure();
      } else {
        if (linkedCitations.recordTags.has(reader.line.tag)) {
          const sourceXrefs = linkedCitations.sourceXrefsByXref.get(reader.getPointer() ?? '');
          for (const sourceXref of sourceXrefs ?? []) visitUse(sourceXref, { record, subject });
        }
        reader.skipLine();
      }
    } while (reader.line.level > level);
  }
}

import { inlineLinkedRecords } from '../../gedcom/inlineLinkedRecords';
import { readNotes } from '../../gedcom/readNotes';
import { readRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedNode } from '../../model/GedNode';
import type { LifeEvent } from '../../model/lifeEvents';
import type { Family, GedEvent, Person } from '../../model/records';
import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';
import { getEventLocation } from '../evidence/addresses';
import { findCitationNodes } from '../evidence/findCitationNodes';

/** An event can need a record or a note that is megabytes long. */
const EVENT_BATCH_SIZE = 1;
const MAX_EXCERPT_LENGTH = 80;

/** What the row of a life event shows beyond the model's fields. */
export interface EventSummary {
  /** The cemetery or the address. */
  readonly location: string | null;
  /** The start of the first note, on one line. It ends with an ellipsis if text is left out. */
  readonly noteExcerpt: string | null;
  /** For all versions together. */
  readonly citationCount: number;
}

/** Returns the summary of each of `lifeEvents`, by its preferred version. */
export function* readEventSummaries(
  tree: FamilyTree,
  lifeEvents: readonly LifeEvent[],
): ChunkedTask<ReadonlyMap<GedEvent, EventSummary>> {
  const summaries = new Map<GedEvent, EventSummary>();
  const recordsByOwner = new Map<Person | Family, GedNode>();

  function readSummary({ event, otherVersions }: LifeEvent): void {
    const record = recordsByOwner.get(event.owner) ?? readRecord(tree, event.owner);
    recordsByOwner.set(event.owner, record);
    const node = record.children[event.nodeIndex];
    if (!node) return;
    const nodes = [
      node,
      ...otherVersions.flatMap(({ nodeIndex }) => record.children[nodeIndex] ?? []),
    ];
    const [note] = nodes.flatMap((versionNode) => readNotes(tree, versionNode));
    const citationNodes = nodes.flatMap((versionNode) =>
      findCitationNodes(inlineLinkedRecords(tree, versionNode)),
    );
    summaries.set(event, {
      location: getEventLocation(node),
      noteExcerpt: note === undefined ? null : createExcerpt(note),
      citationCount: citationNodes.length,
    });
  }

  yield* forEachInBatches(lifeEvents, readSummary, EVENT_BATCH_SIZE);
  return summaries;
}

/** Cuts at a word boundary, unless the script has no spaces. */
function createExcerpt(note: string): string {
  const text = note.slice(0, 10 * MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  const characters = [...text];
  if (characters.length <= MAX_EXCERPT_LENGTH) return text;
  const start = characters.slice(0, MAX_EXCERPT_LENGTH + 1).join('');
  return `${start.replace(/[,;:.]? \S{0,20}$/, '')}…`;
}

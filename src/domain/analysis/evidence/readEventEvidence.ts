import { findCitationNodes } from './findCitationNodes';
import { readAssociations, type Association } from './readAssociations';
import { getAddress, readWebAddresses } from './readFields';
import { readNotes } from '../../gedcom/readNotes';
import { readRecord } from '../../gedcom/readRecord';
import { getEventDate } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import { hasYear } from '../../model/GedDate';
import { getChildValue, type GedNode } from '../../model/GedNode';
import type { GedEvent } from '../../model/records';
import { foldText } from '../../text/foldText';

/** These happen once to a person or a couple, so several of one type are versions of one fact. */
const SINGLE_OCCURRENCE_TYPES: ReadonlySet<string> = new Set(
  'BIRT CHR BAPM DEAT BURI CREM MARR DIV'.split(' '),
);

export interface FactVersion {
  readonly event: GedEvent;
  readonly cause: string | null;
  readonly address: string | null;
  readonly agency: string | null;
  readonly notes: readonly string[];
  readonly webAddresses: readonly string[];
  readonly associations: readonly Association[];
  readonly citationNodes: readonly GedNode[];
}

export interface EventEvidence {
  /** In file order, in which the first is the preferred one. */
  readonly versions: readonly FactVersion[];
  /** Whether two versions give different dates or different places. */
  readonly hasConflict: boolean;
}

/** Reads `event` together with the other versions of the same fact. */
export function readEventEvidence(tree: FamilyTree, event: GedEvent): EventEvidence {
  const events = SINGLE_OCCURRENCE_TYPES.has(event.type)
    ? event.owner.events.filter(({ type }) => type === event.type)
    : [event];
  const { children } = readRecord(tree, event.owner);
  const versions = events.flatMap((version) => {
    const node = children[version.nodeIndex];
    return node ? [readFactVersion(tree, version, node)] : [];
  });
  return { versions, hasConflict: hasConflict(events) };
}

function readFactVersion(tree: FamilyTree, event: GedEvent, node: GedNode): FactVersion {
  return {
    event,
    cause: getChildValue(node, 'CAUS'),
    address: getAddress(node),
    agency: getChildValue(node, 'AGNC'),
    notes: readNotes(tree, node),
    webAddresses: readWebAddresses(tree, node),
    associations: readAssociations(tree, node),
    citationNodes: findCitationNodes(node),
  };
}

function hasConflict(events: readonly GedEvent[]): boolean {
  const dates = events.map(getEventDate).filter(hasYear);
  const dateKeys = new Set(dates.map((date) => date.sortKey));
  const places = new Set(events.flatMap(({ place }) => (place === null ? [] : [foldText(place)])));
  return dateKeys.size > 1 || places.size > 1;
}

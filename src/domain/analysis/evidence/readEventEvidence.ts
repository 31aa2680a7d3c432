import { readFactVersion, type FactVersion } from './readFactVersion';
import { readRecord } from '../../gedcom/readRecord';
import { getEventDate } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import { hasYear } from '../../model/GedDate';
import type { GedEvent } from '../../model/records';
import { foldText } from '../../text/foldText';

/** These happen once to a person or a couple, so several of one type are versions of one fact. */
const SINGLE_OCCURRENCE_TYPES: ReadonlySet<string> = new Set(
  'BIRT CHR BAPM DEAT BURI CREM MARR DIV'.split(' '),
);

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

function hasConflict(events: readonly GedEvent[]): boolean {
  const dates = events.map(getEventDate).filter(hasYear);
  const dateKeys = new Set(dates.map((date) => date.sortKey));
  const places = new Set(events.flatMap(({ place }) => (place === null ? [] : [foldText(place)])));
  return dateKeys.size > 1 || places.size > 1;
}

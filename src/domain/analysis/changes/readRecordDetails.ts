import { forEachMatchingRecord } from '../../gedcom/forEachMatchingRecord';
import { readNode } from '../../gedcom/lines/readNode';
import { forEachRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import { getChildValue, type GedNode } from '../../model/GedNode';
import type { Family, GedEvent, Person } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { getAddress } from '../evidence/addresses';
import { readNames } from '../evidence/readNames';

const DETAIL_TAGS = ['ADDR', 'CAUS'];

interface EventDetails {
  readonly address: string | null;
  readonly cause: string | null;
}

/** The compared facts that only the records hold. A person or event without any has no entry. */
export interface RecordDetails {
  readonly otherNames: ReadonlyMap<Person, readonly string[]>;
  /** The address of the person, not of an event. */
  readonly addresses: ReadonlyMap<Person | Family, string>;
  readonly events: ReadonlyMap<GedEvent, EventDetails>;
}

export function* readRecordDetails(tree: FamilyTree): ChunkedTask<RecordDetails> {
  const otherNames = new Map<Person, string[]>();
  const addresses = new Map<Person | Family, string>();
  const events = new Map<GedEvent, EventDetails>();

  function addNames(record: GedNode, person: Person): void {
    const names = readNames(record).filter(({ kind }) => kind !== 'primary');
    if (names.length > 0) otherNames.set(person, [...new Set(names.map(({ text }) => text))]);
  }

  function addDetails(record: GedNode, owner: Person | Family): void {
    const ownAddress = getAddress(record);
    if (ownAddress) addresses.set(owner, ownAddress);
    for (const event of owner.events) {
      const node = record.children[event.nodeIndex];
      const details = node && { address: getAddress(node), cause: getChildValue(node, 'CAUS') };
      if (details?.address || details?.cause) events.set(event, details);
    }
  }

  function readDetailsOf(owners: readonly (Person | Family)[]): ChunkedTask<void> {
    return forEachMatchingRecord(tree, owners, DETAIL_TAGS, (reader, owner) =>
      addDetails(readNode(reader), owner),
    );
  }

  yield* scaleProgress(forEachRecord(tree, tree.otherNameOwners, addNames), 0, 0.3);
  yield* scaleProgress(readDetailsOf(tree.people), 0.3, 0.8);
  yield* scaleProgress(readDetailsOf(tree.families), 0.8, 1);
  return { otherNames, addresses, events };
}

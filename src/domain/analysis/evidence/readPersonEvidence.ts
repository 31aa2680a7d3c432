import { findCitationNodes } from './findCitationNodes';
import { forEachStructure } from './forEachStructure';
import { readAssociations, type Association } from './readAssociations';
import { readNames, type PersonName } from './readNames';
import { readRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedNode } from '../../model/GedNode';
import type { Family, GedEvent, Person } from '../../model/records';
import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';

interface PersonAssociation extends Association {
  /** The event at which the associate had their role, if the file names one. */
  readonly event: GedEvent | null;
}

interface RecordCitations {
  readonly record: Person | Family;
  /** The citations that belong to neither an event nor a name. */
  readonly citationNodes: readonly GedNode[];
}

export interface PersonEvidence {
  readonly names: readonly PersonName[];
  readonly associations: readonly PersonAssociation[];
  /** For the person, then for each family in which they are a partner; none is empty. */
  readonly recordCitations: readonly RecordCitations[];
}

export function* readPersonEvidence(tree: FamilyTree, person: Person): ChunkedTask<PersonEvidence> {
  let names: PersonName[] = [];
  const associations: PersonAssociation[] = [];
  const recordCitations: RecordCitations[] = [];

  function addAssociations(node: GedNode, event: GedEvent | null): void {
    for (const association of readAssociations(tree, node)) {
      associations.push({ ...association, event });
    }
  }

  function visitRecord(record: Person | Family): void {
    const recordNode = readRecord(tree, record);
    if (record === person) names = readNames(recordNode);
    addAssociations(recordNode, null);
    const otherNodes: GedNode[] = [];
    forEachStructure(recordNode, record, (node, event) => {
      if (event) addAssociations(node, event);
      else if (node.tag !== 'NAME') otherNodes.push(node);
    });
    const citationNodes = otherNodes.flatMap(findCitationNodes);
    if (citationNodes.length > 0) recordCitations.push({ record, citationNodes });
  }

  yield* forEachInBatches([person, ...person.familyAsSpouse], visitRecord, 1);
  return { names, associations, recordCitations };
}

import { forEachStructure } from './forEachStructure';
import { readAssociations, type Association } from './readAssociations';
import { DEFAULT_ROLE_KINDS_BY_TAG } from '../../gedcom/details/associationTags';
import { forEachMatchingRecord } from '../../gedcom/forEachMatchingRecord';
import type { LineReader } from '../../gedcom/lines/LineReader';
import { readRecord } from '../../gedcom/readRecord';
import { getEventId } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Family, Person } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';
import { appendToGroup } from '../appendToGroup';

/** A file writes an association in only one of the records that it concerns. */
export interface AssociationIndex {
  readonly associationsBySubject: ReadonlyMap<Person | Family, readonly Association[]>;
  readonly associationsByAssociate: ReadonlyMap<Person, readonly Association[]>;
}

export const associationIndex = defineTreeIndex(buildAssociationIndex);

function* buildAssociationIndex(tree: FamilyTree): ChunkedTask<AssociationIndex> {
  const associationsBySubject = new Map<Person | Family, Association[]>();
  const associationsByAssociate = new Map<Person, Association[]>();
  const addedKeys = new Set<string>();

  function addAssociation({ association }: { association: Association }): void {
    // Geneanet writes a witness both under the marriage and in the witness's record.
    const key = createKey(association);
    if (addedKeys.has(key)) return;
    addedKeys.add(key);
    const { subject, associate } = association;
    appendToGroup(associationsBySubject, subject, association);
    if (typeof associate !== 'string') {
      appendToGroup(associationsByAssociate, associate, association);
    }
  }

  function visitRecord(reader: LineReader, record: Person | Family): void {
    if (!hasAssociationLine(reader)) return;
    const recordNode = readRecord(tree, record);
    readAssociations(tree, recordNode, record, null).forEach(addAssociation);
    forEachStructure(recordNode, record, (node, event) => {
      if (event) readAssociations(tree, node, record, event).forEach(addAssociation);
    });
  }

  const tags = [...DEFAULT_ROLE_KINDS_BY_TAG.keys()];
  yield* scaleProgress(forEachMatchingRecord(tree, tree.people, tags, visitRecord), 0, 0.8);
  yield* scaleProgress(forEachMatchingRecord(tree, tree.families, tags, visitRecord), 0.8, 1);
  return { associationsBySubject, associationsByAssociate };
}

/** Builds no nodes, since most records have no association. */
function hasAssociationLine(reader: LineReader): boolean {
  do reader.skipLine();
  while (reader.line.level > 0 && !DEFAULT_ROLE_KINDS_BY_TAG.has(reader.line.tag));
  return reader.line.level > 0;
}

function createKey({ subject, event, associate, role }: Association): string {
  const associateKey = typeof associate === 'string' ? associate : associate.xref;
  return [event ? getEventId(event) : subject.xref, associateKey, role.kind, role.text].join('\n');
}

import { forEachStructure } from './forEachStructure';
import { readAssociations, type Association } from './readAssociations';
import { DEFAULT_ROLE_KINDS_BY_TAG } from '../../gedcom/details/associationTags';
import { forEachMatchingRecord } from '../../gedcom/forEachMatchingRecord';
import type { LineReader } from '../../gedcom/lines/LineReader';
import { readRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Family, Person } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';

/** A file writes an association in only one of the records that it concerns. */
export interface AssociationIndex {
  readonly listBySubject: (subject: Person | Family) => readonly Association[];
  readonly listByAssociate: (associate: Person) => readonly Association[];
}

export const associationIndex = defineTreeIndex(buildAssociationIndex);

function* buildAssociationIndex(tree: FamilyTree): ChunkedTask<AssociationIndex> {
  // Arrays by record index, because a Map of 200,000 entries stalls Hermes when it grows.
  const listsBySubject = {
    person: createLists(tree.people.length),
    family: createLists(tree.families.length),
  };
  const listsByAssociate = createLists(tree.people.length);

  function addAssociation({ association }: { association: Association }): void {
    const { subject, associate } = association;
    const subjectList = (listsBySubject[subject.kind][subject.index] ??= []);
    if (typeof associate !== 'string') {
      const associateList = (listsByAssociate[associate.index] ??= []);
      // Geneanet writes a witness both under the marriage and in the witness's record.
      const shorterList = associateList.length < subjectList.length ? associateList : subjectList;
      if (shorterList.some((other) => areEqual(other, association))) return;
      associateList.push(association);
    }
    subjectList.push(association);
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
  return {
    listBySubject: (subject) => listsBySubject[subject.kind][subject.index] ?? [],
    listByAssociate: (associate) => listsByAssociate[associate.index] ?? [],
  };
}

function createLists(recordCount: number): (Association[] | null)[] {
  return new Array<Association[] | null>(recordCount).fill(null);
}

/** Builds no nodes, since most records have no association. */
function hasAssociationLine(reader: LineReader): boolean {
  do reader.skipLine();
  while (reader.line.level > 0 && !DEFAULT_ROLE_KINDS_BY_TAG.has(reader.line.tag));
  return reader.line.level > 0;
}

function areEqual(first: Association, second: Association): boolean {
  return (
    first.subject === second.subject &&
    first.event === second.event &&
    first.associate === second.associate &&
    first.role.kind === second.role.kind &&
    first.role.text === second.role.text
  );
}

import { readDetails, type Detail } from './readDetails';
import { convertToPlainText } from '../../gedcom/convertToPlainText';
import { inlineLinkedRecords } from '../../gedcom/inlineLinkedRecords';
import type { FamilyTree } from '../../model/FamilyTree';
import { findChild, findChildren, type GedNode } from '../../model/GedNode';

export interface SourceLabel {
  readonly title: string | null;
  readonly author: string | null;
}

export interface Repository {
  readonly name: string | null;
  readonly details: readonly Detail[];
}

export interface Source extends SourceLabel {
  readonly repositories: readonly Repository[];
  readonly details: readonly Detail[];
}

export function getSourceLabel(record: GedNode): SourceLabel {
  return {
    title: getPlainText(findTitleNode(record) ?? record),
    author: getPlainText(findChild(record, 'AUTH')),
  };
}

export function readSource(tree: FamilyTree, record: GedNode): Source {
  const node = inlineLinkedRecords(tree, record);
  const values = [findTitleNode(node), findChild(node, 'AUTH')].filter((child) => child !== null);
  return {
    ...getSourceLabel(record),
    repositories: readRepositories(tree, record),
    details: readDetails(tree, node, { values, structures: findChildren(node, 'REPO') }),
  };
}

export function readRepositories(tree: FamilyTree, sourceRecord: GedNode): Repository[] {
  const links = findChildren(sourceRecord, 'REPO');
  return inlineLinkedRecords(tree, { ...sourceRecord, children: links }).children.map((node) => {
    // A repository without a record may have its name in a substructure.
    const nameNode = node.value.trim() === '' ? findChild(node, 'NAME') : node;
    return {
      name: getPlainText(nameNode),
      details: readDetails(tree, node, { values: nameNode ? [nameNode] : [] }),
    };
  });
}

function findTitleNode(record: GedNode): GedNode | null {
  const titleNodes = [...findChildren(record, 'TITL'), ...findChildren(record, 'ABBR')];
  return titleNodes.find((node) => getPlainText(node) !== null) ?? null;
}

function getPlainText(node: GedNode | null): string | null {
  return (node && convertToPlainText(node.value)) || null;
}

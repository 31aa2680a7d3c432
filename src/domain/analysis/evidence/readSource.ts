import { getAddress, getPlainTexts, readWebAddresses } from './readFields';
import { convertToPlainText } from '../../gedcom/convertToPlainText';
import { readNotes } from '../../gedcom/readNotes';
import { resolveNode } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import { findChildren, getChildValue, type GedNode } from '../../model/GedNode';

export interface SourceLabel {
  readonly title: string | null;
  readonly author: string | null;
}

export interface Repository {
  readonly name: string | null;
  readonly callNumbers: readonly string[];
  readonly address: string | null;
  readonly webAddresses: readonly string[];
}

export interface Source extends SourceLabel {
  readonly publication: string | null;
  readonly repositories: readonly Repository[];
  readonly transcriptions: readonly string[];
  readonly notes: readonly string[];
  readonly webAddresses: readonly string[];
}

export function getSourceLabel(record: GedNode): SourceLabel {
  const title = getPlainTexts(record, 'TITL')[0] ?? getPlainTexts(record, 'ABBR')[0];
  return {
    title: title ?? (convertToPlainText(record.value) || null),
    author: getPlainTexts(record, 'AUTH')[0] ?? null,
  };
}

export function readSource(tree: FamilyTree, record: GedNode): Source {
  return {
    ...getSourceLabel(record),
    publication: getPlainTexts(record, 'PUBL')[0] ?? null,
    repositories: readRepositories(tree, record),
    transcriptions: getPlainTexts(record, 'TEXT'),
    notes: readNotes(tree, record),
    webAddresses: readWebAddresses(tree, record),
  };
}

export function readRepositories(tree: FamilyTree, sourceRecord: GedNode): Repository[] {
  return findChildren(sourceRecord, 'REPO').map((link) => {
    const record = resolveNode(tree, link) ?? link;
    return {
      name: getChildValue(record, 'NAME') ?? (record.value.trim() || null),
      callNumbers: getPlainTexts(link, 'CALN'),
      address: getAddress(record),
      webAddresses: readWebAddresses(tree, record),
    };
  });
}

import { parseGedcom as parseIndependently, type TreeNode } from 'read-gedcom';

import { DEFAULT_EXPORT_OPTIONS, planExport, type ExportOptions } from '@/domain/export/planExport';
import { writeExport } from '@/domain/export/writeExport';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

/** Plans an export from the first person of `tree`, on 15 June 2026. */
export function planTreeExport(tree: FamilyTree, options: Partial<ExportOptions> = {}) {
  const request = { root: tree.people[0]!, currentDate: new Date(2026, 5, 15) };
  return runTaskToCompletion(
    planExport(tree, { ...DEFAULT_EXPORT_OPTIONS, ...request, ...options }),
  );
}

export function exportTree(tree: FamilyTree, options?: Partial<ExportOptions>) {
  return new TextDecoder().decode(runTaskToCompletion(writeExport(planTreeExport(tree, options))));
}

export function exportTreeSpec(spec: TreeSpec, options?: Partial<ExportOptions>) {
  return exportTree(buildTree(spec), options);
}

/** Returns the level-0 records as `read-gedcom` reads them. It throws on any malformed line. */
export function readExportedRecords(text: string): TreeNode[] {
  return parseIndependently(new TextEncoder().encode(text).buffer).children;
}

/** Returns the substructures of a record as "level tag value", with CONC and CONT joined. */
export function readExportedLines(text: string, xref: string) {
  const record = readExportedRecords(text).find(({ pointer }) => pointer === xref);
  if (!record) throw new Error(`The export has no record with xref ${xref}`);
  return listChildLines(record, 1);
}

function listChildLines(node: TreeNode, level: number): string[] {
  return node.children.flatMap((child) => [
    [level, child.tag, child.value].filter(Boolean).join(' '),
    ...listChildLines(child, level + 1),
  ]);
}

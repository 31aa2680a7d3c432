import { buildGedcomText, type TreeSpec } from './buildGedcomText';
import { buildTree } from './buildTree';
import { computeSha256 } from '../support/createTestFileServices';

/** Returns the hash and the tree that opening `spec` would give. */
export function buildExport(spec: TreeSpec) {
  return { fileHash: computeSha256(buildGedcomText(spec)), tree: buildTree(spec) };
}

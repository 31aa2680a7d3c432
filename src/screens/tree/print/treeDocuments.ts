import type { PrintDocument } from '@/printing/PrintDocument';
import type { TreeViewKind } from '@/storage/treeOptions';

import { createDescendantsDocument } from './createDescendantsDocument';
import { createFamilyDocument } from './createFamilyDocument';
import { createFanDocument } from './createFanDocument';
import { createLineDocument } from './createLineDocument';
import { createPedigreeDocument } from './createPedigreeDocument';
import type { TreeSelection } from './TreeSelection';

export const TREE_DOCUMENTS: Readonly<
  Record<TreeViewKind, (selection: TreeSelection) => PrintDocument>
> = {
  family: createFamilyDocument,
  pedigree: createPedigreeDocument,
  fan: createFanDocument,
  descendants: createDescendantsDocument,
  fatherLine: (selection) => createLineDocument('father', selection),
  motherLine: (selection) => createLineDocument('mother', selection),
};

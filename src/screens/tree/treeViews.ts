import type { TreeViewKind } from '@/storage/treeOptions';

import { DESCENDANTS_VIEW } from './descendants/descendantsView';
import { FAMILY_VIEW } from './family/familyView';
import { FAN_VIEW } from './fan/fanView';
import { createLineView } from './line/lineView';
import { PEDIGREE_VIEW } from './pedigree/pedigreeView';
import type { TreeView } from './TreeView';

export const TREE_VIEWS: Readonly<Record<TreeViewKind, TreeView>> = {
  family: FAMILY_VIEW,
  pedigree: PEDIGREE_VIEW,
  fan: FAN_VIEW,
  descendants: DESCENDANTS_VIEW,
  fatherLine: createLineView('father'),
  motherLine: createLineView('mother'),
};

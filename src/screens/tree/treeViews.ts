import type { TreeViewKind } from '@/storage/treeOptions';

import { FAMILY_VIEW } from './family/familyView';
import { FAN_VIEW } from './fan/fanView';
import type { TreeView } from './TreeView';

export const TREE_VIEWS: Readonly<Partial<Record<TreeViewKind, TreeView>>> = {
  family: FAMILY_VIEW,
  fan: FAN_VIEW,
};

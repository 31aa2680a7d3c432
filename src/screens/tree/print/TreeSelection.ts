import type { ParentSetIndexes } from '@/domain/analysis/lineage/getFollowedParents';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import type { TreeOptions } from '@/storage/treeOptions';

/** What the Tree tab shows. */
export interface TreeSelection {
  readonly tree: FamilyTree;
  readonly focusPerson: Person;
  readonly options: TreeOptions;
  readonly parentSetIndexes: ParentSetIndexes;
}

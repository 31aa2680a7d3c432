import type { FamilyTree } from '../../model/FamilyTree';
import type { ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex, type TreeIndex } from '../../task/TreeIndex';

/** Like `defineTreeIndex`, for a value that also depends on the current year. */
export function defineYearlyIndex<Value>(
  buildValue: (tree: FamilyTree, currentYear: number) => ChunkedTask<Value>,
): (currentYear: number) => TreeIndex<Value> {
  const indexesByYear = new Map<number, TreeIndex<Value>>();
  return function getIndex(currentYear): TreeIndex<Value> {
    const index =
      indexesByYear.get(currentYear) ?? defineTreeIndex((tree) => buildValue(tree, currentYear));
    indexesByYear.set(currentYear, index);
    return index;
  };
}

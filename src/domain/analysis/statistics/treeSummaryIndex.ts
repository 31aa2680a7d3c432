import { countTotals } from './countTotals';
import { selectTopSurnames } from './rankItems';
import type { FamilyTree } from '../../model/FamilyTree';
import type { YearRange } from '../../model/yearPeriods';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineKeyedTreeIndex } from '../../task/TreeIndex';
import { createEveryoneMembers } from '../scope/ScopeMembers';

const MIN_SURNAME_RATIO = 0.1;

export interface TreeSummary {
  /** The most frequent surname, if at least a tenth of the people have it. */
  readonly mainSurname: string | null;
  readonly yearRange: YearRange | null;
}

/** Takes the key of today, from `createLocalDateKey`. */
export const getTreeSummaryIndex = defineKeyedTreeIndex(summarizeTree);

function* summarizeTree(tree: FamilyTree, todayKey: number): ChunkedTask<TreeSummary> {
  const members = createEveryoneMembers(tree);
  const [top] = yield* scaleProgress(selectTopSurnames(tree, members), 0, 0.3);
  const { yearRange } = yield* scaleProgress(countTotals(tree, members, todayKey), 0.3, 1);
  const isMain = top && top.count >= MIN_SURNAME_RATIO * tree.people.length;
  return { mainSurname: isMain ? top.item.name : null, yearRange };
}

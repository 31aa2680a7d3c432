import { countTotals, type ScopeTotals } from './countTotals';
import {
  measureFamilySizes,
  measureMarriageAges,
  type FamilySizes,
  type MarriageAges,
} from './measureFamilies';
import { measureLives, type LifeStatistics } from './measureLives';
import {
  selectTopGivenNames,
  selectTopOccupations,
  selectTopPlaces,
  selectTopSurnames,
  type RankedItem,
} from './rankItems';
import type { FamilyTree } from '../../model/FamilyTree';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';
import type { Place } from '../places/placeIndex';
import { createEveryoneMembers, selectMembers, type ScopeMembers } from '../scope/ScopeMembers';
import type { NameGroup } from '../surnames/surnameIndex';

export interface Statistics extends ScopeTotals, LifeStatistics {
  readonly marriageAges: MarriageAges;
  readonly familySizes: FamilySizes;
  readonly topSurnames: readonly RankedItem<NameGroup>[];
  readonly topGivenNames: readonly RankedItem<string>[];
  readonly topOccupations: readonly RankedItem<string>[];
  readonly topPlaces: readonly RankedItem<Place>[];
}

/** The statistics of everyone. */
export const statisticsIndex = defineTreeIndex((tree) =>
  computeStatistics(tree, createEveryoneMembers(tree)),
);

export function loadStatistics(tree: FamilyTree, members: ScopeMembers): ChunkedTask<Statistics> {
  return members.isEveryone ? statisticsIndex.load(tree) : computeStatistics(tree, members);
}

function* computeStatistics(tree: FamilyTree, members: ScopeMembers): ChunkedTask<Statistics> {
  const people = yield* scaleProgress(selectMembers(tree.people, members), 0, 0.02);
  return {
    ...(yield* scaleProgress(countTotals(tree, members), 0.02, 0.15)),
    ...(yield* scaleProgress(measureLives(people), 0.15, 0.35)),
    marriageAges: yield* scaleProgress(measureMarriageAges(people), 0.35, 0.55),
    familySizes: yield* scaleProgress(measureFamilySizes(tree.families, members), 0.55, 0.58),
    topSurnames: yield* scaleProgress(selectTopSurnames(tree, members), 0.58, 0.62),
    topGivenNames: yield* scaleProgress(selectTopGivenNames(people), 0.62, 0.72),
    topOccupations: yield* scaleProgress(selectTopOccupations(people), 0.72, 0.8),
    topPlaces: yield* scaleProgress(selectTopPlaces(tree, members), 0.8, 1),
  };
}

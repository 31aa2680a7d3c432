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
import { defineKeyedTreeIndex, defineTreeIndex } from '../../task/TreeIndex';
import type { Place } from '../places/placeIndex';
import { createEveryoneMembers, selectMembers, type ScopeMembers } from '../scope/ScopeMembers';
import type { NameGroup } from '../surnames/surnameIndex';

// The statistics are three tasks in the order of the screen, so that its top waits for no other.

export interface Overview extends ScopeTotals, LifeStatistics {
  readonly familySizes: FamilySizes;
}

export interface Rankings {
  readonly topSurnames: readonly RankedItem<NameGroup>[];
  readonly topPlaces: readonly RankedItem<Place>[];
}

export interface Demographics {
  readonly topGivenNames: readonly RankedItem<string>[];
  readonly topOccupations: readonly RankedItem<string>[];
  readonly marriageAges: MarriageAges;
}

// Only the results for everyone are cached.
const getOverviewIndex = defineKeyedTreeIndex((tree, todayKey) =>
  computeOverview(tree, createEveryoneMembers(tree), todayKey),
);
const rankingsIndex = defineTreeIndex((tree) => computeRankings(tree, createEveryoneMembers(tree)));
const demographicsIndex = defineTreeIndex((tree) =>
  computeDemographics(tree, createEveryoneMembers(tree)),
);

export function loadOverview(
  tree: FamilyTree,
  members: ScopeMembers,
  todayKey: number,
): ChunkedTask<Overview> {
  return members.isEveryone
    ? getOverviewIndex(todayKey).load(tree)
    : computeOverview(tree, members, todayKey);
}

export function loadRankings(tree: FamilyTree, members: ScopeMembers): ChunkedTask<Rankings> {
  return members.isEveryone ? rankingsIndex.load(tree) : computeRankings(tree, members);
}

export function loadDemographics(
  tree: FamilyTree,
  members: ScopeMembers,
): ChunkedTask<Demographics> {
  return members.isEveryone ? demographicsIndex.load(tree) : computeDemographics(tree, members);
}

function* computeOverview(
  tree: FamilyTree,
  members: ScopeMembers,
  todayKey: number,
): ChunkedTask<Overview> {
  const people = yield* scaleProgress(selectMembers(tree.people, members), 0, 0.05);
  return {
    ...(yield* scaleProgress(countTotals(tree, members, todayKey), 0.05, 0.45)),
    ...(yield* scaleProgress(measureLives(people, todayKey), 0.45, 0.95)),
    familySizes: yield* scaleProgress(measureFamilySizes(tree.families, members), 0.95, 1),
  };
}

function* computeRankings(tree: FamilyTree, members: ScopeMembers): ChunkedTask<Rankings> {
  return {
    topSurnames: yield* scaleProgress(selectTopSurnames(tree, members), 0, 0.2),
    topPlaces: yield* scaleProgress(selectTopPlaces(tree, members), 0.2, 1),
  };
}

function* computeDemographics(tree: FamilyTree, members: ScopeMembers): ChunkedTask<Demographics> {
  const people = yield* scaleProgress(selectMembers(tree.people, members), 0, 0.05);
  return {
    topGivenNames: yield* scaleProgress(selectTopGivenNames(people), 0.05, 0.45),
    topOccupations: yield* scaleProgress(selectTopOccupations(people), 0.45, 0.6),
    marriageAges: yield* scaleProgress(measureMarriageAges(people), 0.6, 1),
  };
}

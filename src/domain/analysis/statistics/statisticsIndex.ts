import { countTotals, type ScopeTotals } from './countTotals';
import { getBirthDate } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import { hasYear } from '../../model/GedDate';
import type { Person } from '../../model/records';
import {
  CENTURY_YEARS,
  getPeriodIndex,
  getPeriodYears,
  type YearRange,
} from '../../model/yearPeriods';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';
import { placeIndex, type Place } from '../places/placeIndex';
import { createEveryoneMembers, selectMembers, type ScopeMembers } from '../scope/ScopeMembers';
import { surnameIndex, type NameGroup } from '../surnames/surnameIndex';

const TOP_ITEM_COUNT = 10;
const LETTER_PATTERN = /\p{L}/u;

export interface CenturyBirths extends YearRange {
  readonly birthCount: number;
}

export interface RankedItem<Item> {
  readonly item: Item;
  /** The number of its people or events that are in the scope. */
  readonly count: number;
}

export interface Statistics extends ScopeTotals {
  /** The centuries that have births, in ascending order. */
  readonly centuries: readonly CenturyBirths[];
  /** A missing surname and one without letters, such as "?", are not ranked. */
  readonly topSurnames: readonly RankedItem<NameGroup>[];
  /** Ranked by the events at exactly that place, or countries would outrank every town. */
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
  const totals = yield* scaleProgress(countTotals(tree, members), 0, 0.35);
  const people = yield* scaleProgress(selectMembers(tree.people, members), 0.35, 0.35);
  const centuries = yield* scaleProgress(countBirthsByCentury(people), 0.35, 0.45);
  const surnames = yield* scaleProgress(surnameIndex.load(tree), 0.45, 0.7);
  const { places } = yield* scaleProgress(placeIndex.load(tree), 0.7, 0.9);
  const rankSurnames = selectTopItems(surnames, (group) =>
    LETTER_PATTERN.test(group.name) ? group.people.filter(members.has).length : 0,
  );
  const topSurnames = yield* scaleProgress(rankSurnames, 0.9, 0.95);
  const rankPlaces = selectTopItems(places, ({ events }) => events.filter(members.hasEvent).length);
  const topPlaces = yield* scaleProgress(rankPlaces, 0.95, 1);
  return { ...totals, centuries, topSurnames, topPlaces };
}

function* countBirthsByCentury(people: readonly Person[]): ChunkedTask<CenturyBirths[]> {
  const countsByCentury = new Map<number, number>();
  yield* forEachInBatches(people, (person) => {
    const birthDate = getBirthDate(person);
    if (!hasYear(birthDate)) return;
    const century = getPeriodIndex(birthDate.year, CENTURY_YEARS);
    countsByCentury.set(century, (countsByCentury.get(century) ?? 0) + 1);
  });
  return [...countsByCentury]
    .map(([century, birthCount]) => ({ ...getPeriodYears(century, CENTURY_YEARS), birthCount }))
    .sort((first, second) => first.startYear - second.startYear);
}

/** Returns the items with the highest counts above 0. Equal counts keep the order of `items`. */
function* selectTopItems<Item>(
  items: readonly Item[],
  getCount: (item: Item) => number,
): ChunkedTask<RankedItem<Item>[]> {
  let topEntries: RankedItem<Item>[] = [];
  yield* forEachInBatches(items, (item) => {
    const count = getCount(item);
    if (count <= (topEntries[TOP_ITEM_COUNT - 1]?.count ?? 0)) return;
    topEntries = [...topEntries, { item, count }]
      .sort((first, second) => second.count - first.count)
      .slice(0, TOP_ITEM_COUNT);
  });
  return topEntries;
}

import { getBirthDate } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import { hasYear } from '../../model/GedDate';
import {
  CENTURY_YEARS,
  getPeriodIndex,
  getPeriodYears,
  type YearRange,
} from '../../model/yearPeriods';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';
import { eventDateIndex } from '../eventDateIndex';
import { placeIndex, type Place } from '../places/placeIndex';
import { surnameIndex, type NameGroup } from '../surnames/surnameIndex';

const TOP_ITEM_COUNT = 10;
const LETTER_PATTERN = /\p{L}/u;

export interface CenturyBirths extends YearRange {
  readonly birthCount: number;
}

export interface Statistics {
  /** The years of the earliest and the latest event; null when no event is dated. */
  readonly yearRange: YearRange | null;
  /** The centuries that have births, in ascending order. */
  readonly centuries: readonly CenturyBirths[];
  /** A missing surname and one without letters, such as "?", are not ranked. */
  readonly topSurnames: readonly NameGroup[];
  /** Ranked by the events at exactly that place, or countries would outrank every town. */
  readonly topPlaces: readonly Place[];
}

export const statisticsIndex = defineTreeIndex(computeStatistics);

function* computeStatistics(tree: FamilyTree): ChunkedTask<Statistics> {
  const { yearRange } = yield* scaleProgress(eventDateIndex.load(tree), 0, 0.35);
  const centuries = yield* scaleProgress(countBirthsByCentury(tree), 0.35, 0.45);
  const surnames = yield* scaleProgress(surnameIndex.load(tree), 0.45, 0.7);
  const { places } = yield* scaleProgress(placeIndex.load(tree), 0.7, 0.9);
  const rankSurnames = selectTopItems(surnames, (group) =>
    LETTER_PATTERN.test(group.name) ? group.people.length : 0,
  );
  const topSurnames = yield* scaleProgress(rankSurnames, 0.9, 0.95);
  const rankPlaces = selectTopItems(places, (place) => place.events.length);
  const topPlaces = yield* scaleProgress(rankPlaces, 0.95, 1);
  return { yearRange, centuries, topSurnames, topPlaces };
}

function* countBirthsByCentury(tree: FamilyTree): ChunkedTask<CenturyBirths[]> {
  const countsByCentury = new Map<number, number>();
  yield* forEachInBatches(tree.people, (person) => {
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
): ChunkedTask<Item[]> {
  let topEntries: { item: Item; count: number }[] = [];
  yield* forEachInBatches(items, (item) => {
    const count = getCount(item);
    if (count <= (topEntries[TOP_ITEM_COUNT - 1]?.count ?? 0)) return;
    topEntries = [...topEntries, { item, count }]
      .sort((first, second) => second.count - first.count)
      .slice(0, TOP_ITEM_COUNT);
  });
  return topEntries.map(({ item }) => item);
}

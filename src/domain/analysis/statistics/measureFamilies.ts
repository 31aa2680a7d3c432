import { getPlausibleYears } from './measureLives';
import { getMarriageDate } from '../../model/events';
import { computeAgeAtDate, getLifeStart } from '../../model/lifeSpan';
import type { Family, Person, Sex } from '../../model/records';
import { getFamiliesInMarriageOrder, getPartners } from '../../model/relatives';
import { getUnionStatus } from '../../model/unions';
import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';
import { MIN_MARRIAGE_AGE_YEARS } from '../quality/qualityRules';
import type { ScopeMembers } from '../scope/ScopeMembers';

const PERSON_BATCH_SIZE = 200;
const MARRIAGE_AGE_BIN_STARTS = [MIN_MARRIAGE_AGE_YEARS, 20, 25, 30, 35, 40];
const CHILD_COUNT_BIN_STARTS = [0, 1, 2, 3, 4, 6];

export interface Bin {
  readonly min: number;
  /** Inclusive; Infinity for the last bin. */
  readonly max: number;
  count: number;
}

export interface Sum {
  total: number;
  count: number;
}

export interface MarriageAges {
  readonly bins: readonly Bin[];
  readonly sumsBySex: Readonly<Record<Sex, Sum>>;
}

export interface FamilySizes {
  readonly bins: readonly Bin[];
  readonly sum: Sum;
  /** The first of the families with the most children, if that is at least two. */
  readonly largestFamily: Family | null;
}

/** Leaves out a person whose first marriage is undated, or took place at an impossible age. */
export function* measureMarriageAges(people: readonly Person[]): ChunkedTask<MarriageAges> {
  const bins = createBins(MARRIAGE_AGE_BIN_STARTS);
  const sumsBySex = { M: createSum(), F: createSum(), U: createSum() };

  function addPerson(person: Person): void {
    const start = person.familyAsSpouse.length > 0 && getLifeStart(person);
    if (!start) return;
    const family = getFamiliesInMarriageOrder(person).find(
      (union) => getUnionStatus(union).isMarriage,
    );
    if (!family) return;
    const ageYears = getPlausibleYears(computeAgeAtDate(start, getMarriageDate(family)));
    if (ageYears !== null) addValue(ageYears, bins, sumsBySex[person.sex]);
  }

  yield* forEachInBatches(people, addPerson, PERSON_BATCH_SIZE);
  return { bins, sumsBySex };
}

export function* measureFamilySizes(
  families: readonly Family[],
  members: ScopeMembers,
): ChunkedTask<FamilySizes> {
  const bins = createBins(CHILD_COUNT_BIN_STARTS);
  const sum = createSum();
  let largestFamily: Family | null = null;
  yield* forEachInBatches(families, (family) => {
    if (!members.hasRecord(family)) return;
    const childCount = family.childLinks.length;
    addValue(childCount, bins, sum);
    const isLargest = childCount > (largestFamily?.childLinks.length ?? 1);
    if (isLargest && getPartners(family).length > 0) largestFamily = family;
  });
  return { bins, sum, largestFamily };
}

function createBins(starts: readonly number[]): Bin[] {
  return starts.map((min, index) => ({ min, max: (starts[index + 1] ?? Infinity) - 1, count: 0 }));
}

function createSum(): Sum {
  return { total: 0, count: 0 };
}

/** Ignores a `value` below the first bin. */
function addValue(value: number, bins: readonly Bin[], sum: Sum): void {
  const bin = bins.find(({ min, max }) => value >= min && value <= max);
  if (!bin) return;
  bin.count += 1;
  sum.total += value;
  sum.count += 1;
}

import type { DateToken } from './tokenizeDate';
import { createWrittenDate, MAX_DAY, type WrittenDate } from './WrittenDate';

const MAX_NUMERIC_MONTH = 12;
const MIN_UNABBREVIATED_YEAR = 100;
const MAX_YEAR = 9999;
const MIN_COMPACT_DATE = 1000_00_00;
/** The Old Style year began on 25 March, so only dates up to March have a dual year. */
const LAST_DUAL_YEAR_MONTH = 3;

type Separator = 'dash' | 'slash';

/** Returns null when `tokens` are not one date. Qualifiers are left to the caller. */
export function readWrittenDate(tokens: readonly DateToken[]): WrittenDate | null {
  const date = createWrittenDate();
  const numbers: number[] = [];
  let lastNumber = 0;
  let separatorAfterYear: Separator | null = null;

  for (const token of tokens) {
    if (typeof token === 'number') {
      numbers.push(token);
      lastNumber = token;
    } else if (token.kind === 'romanNumeral' && date.calendar === 'frenchRepublican') {
      numbers.push(token.value);
    } else if (token.kind === 'month' || token.kind === 'romanNumeral') {
      if (date.month !== null) return null;
      date.month = token.value;
      if (token.kind === 'month') date.calendar = token.calendar ?? date.calendar;
      if (lastNumber <= MAX_DAY) date.day = numbers.pop() || null;
      lastNumber = 0;
      separatorAfterYear = null;
    } else if (token.kind === 'dash' || token.kind === 'slash') {
      separatorAfterYear = lastNumber > MAX_DAY ? token.kind : null;
    } else if (token.kind === 'calendar') {
      date.calendar = token.calendar;
    } else if (token.kind === 'era') {
      date.era = token.era;
    }
  }

  const isRead =
    separatorAfterYear !== null && (numbers[numbers.length - 2] ?? 0) > MAX_DAY
      ? assignNumbers(date, numbers.slice(0, -1)) &&
        assignYearSuffix(date, separatorAfterYear, lastNumber)
      : assignNumbers(date, numbers);
  return isRead && (date.endYear ?? date.year ?? 0) <= MAX_YEAR ? date : null;
}

// Each `assign` function sets fields of `date` and returns false when the numbers fit no form.
// A day or month of 0 stands for an unknown one.

function assignNumbers(date: WrittenDate, numbers: readonly number[]): boolean {
  const first = numbers[0];
  const second = numbers[1];
  const third = numbers[2];
  if (first === undefined) return true;
  if (second === undefined) return assignOneNumber(date, first);
  if (third === undefined) return assignTwoNumbers(date, first, second);
  return numbers.length === 3 && assignThreeNumbers(date, first, second, third);
}

/** "1902", "19020323", "23 MAR 1902", or "March 23", which has no year. */
function assignOneNumber(date: WrittenDate, value: number): boolean {
  if (value >= MIN_COMPACT_DATE) {
    const year = Math.floor(value / 10_000);
    return assignThreeNumbers(date, year, Math.floor(value / 100) % 100, value % 100);
  }
  const canBeDay = value <= MAX_DAY && date.month !== null && date.day === null;
  if (canBeDay && date.era === null && date.calendar === 'gregorian') date.day = value || null;
  else date.year = value;
  return true;
}

/** "03/1902", "March 23, 1902" or "1902 MAR 23". */
function assignTwoNumbers(date: WrittenDate, first: number, second: number): boolean {
  const smallerValue = Math.min(first, second);
  date.year = Math.max(first, second);
  if (date.day !== null || date.year < MIN_UNABBREVIATED_YEAR) return false;
  if (date.month === null) date.month = smallerValue || null;
  else date.day = smallerValue || null;
  return smallerValue < MIN_UNABBREVIATED_YEAR;
}

/** "1902-03-23", "23.03.1902" or "03/23/1902". */
function assignThreeNumbers(
  date: WrittenDate,
  first: number,
  second: number,
  third: number,
): boolean {
  if (date.month !== null || second >= MIN_UNABBREVIATED_YEAR) return false;
  if (first >= MIN_UNABBREVIATED_YEAR) {
    date.year = first;
    date.month = second || null;
    date.day = third || null;
    return third < MIN_UNABBREVIATED_YEAR;
  }
  date.year = third;
  date.isAmbiguous = first !== second && isMonthNumber(first) && isMonthNumber(second);
  if (!date.isAmbiguous) {
    const isMonthFirst = isMonthNumber(first);
    date.month = (isMonthFirst ? first : second) || null;
    date.day = (isMonthFirst ? second : first) || null;
  }
  return third >= MIN_UNABBREVIATED_YEAR;
}

/** Reads the `suffix` of "FEB 1702/03" (dual year), "1914-18" (range) or "1902-03" (month). */
function assignYearSuffix(date: WrittenDate, separator: Separator, suffix: number): boolean {
  if (date.year === null) return false;
  const endYear = expandYear(suffix, date.year);
  const hasDualForm = separator === 'slash' && endYear === date.year + 1;
  if (date.era === 'BCE' || endYear <= date.year) return false;
  if (hasDualForm && date.month !== null && date.month <= LAST_DUAL_YEAR_MONTH) {
    date.year = endYear;
    date.isDualYear = true;
  } else if (!hasDualForm && date.month === null && suffix <= MAX_NUMERIC_MONTH) {
    date.month = suffix || null;
  } else {
    date.endYear = endYear;
  }
  return true;
}

/** Returns the first year after `baseYear` that ends in `digits`, unless they are a full year. */
function expandYear(digits: number, baseYear: number): number {
  if (digits >= MIN_UNABBREVIATED_YEAR) return digits;
  const modulus = digits < 10 ? 10 : 100;
  const year = baseYear - (baseYear % modulus) + digits;
  return year > baseYear ? year : year + modulus;
}

function isMonthNumber(value: number): boolean {
  return value >= 1 && value <= MAX_NUMERIC_MONTH;
}

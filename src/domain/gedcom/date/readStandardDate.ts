import { DATE_KEYWORDS } from './dateKeywords';
import { createWrittenDate, type WrittenDate } from './WrittenDate';

const STANDARD_DATE_PATTERN = /^(0?[1-9]|[12]\d|3[01]) ([A-Za-z]{3}) ([1-9]\d{3})$/;

/**
 * Reads "12 MAR 1904" and returns null for any other form. Most distinct dates of a file have this
 * form, and a match is much faster than `tokenizeDate` and `readWrittenDate`.
 */
export function readStandardDate(raw: string): WrittenDate | null {
  const match = STANDARD_DATE_PATTERN.exec(raw);
  if (match === null) return null;
  const keyword = DATE_KEYWORDS.get(match[2]?.toUpperCase() ?? '');
  if (keyword?.kind !== 'month' || keyword.calendar !== null) return null;
  const date = createWrittenDate();
  date.day = Number(match[1]);
  date.month = keyword.value;
  date.year = Number(match[3]);
  return date;
}

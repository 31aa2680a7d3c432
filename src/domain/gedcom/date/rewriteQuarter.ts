import { DATE_KEYWORDS } from './dateKeywords';
import { MONTH_CODES } from './monthNames';

const MONTHS_PER_QUARTER = 3;
const QUARTER_WORD = '(?:QUARTER|QTR|QR|Q)';

/** Each pattern captures the number of the quarter or the name of one of its months. */
const QUARTER_PATTERNS: readonly RegExp[] = [
  // "Q2", "Quarter 2"
  new RegExp(`\\b${QUARTER_WORD}\\.? ?([1-4])\\b`),
  // "2Q", "2nd quarter"
  new RegExp(`\\b([1-4])(?:ST|ND|RD|TH)? ?${QUARTER_WORD}\\b`),
  // "Jun Qtr", as the British civil registration indexes name a quarter by its last month
  new RegExp(`\\b([A-Z]{3,9})\\.? ${QUARTER_WORD}\\b`),
  // "Apr-May-Jun"
  /\b(?:JAN|APR|JUL|OCT)[A-Z]*\W+(FEB|MAY|AUG|NOV)[A-Z]*\W+(?:MAR|JUN|SEP|DEC)[A-Z]*/,
];

/** The rest of a quarter date: one year, with any qualifier of an estimate and punctuation. */
const YEAR_PATTERN = /^\W*(?:ABT|ABOUT|EST|CAL)?\W*(?:OF )?(\d{4})\W*$/;

/** Returns the upper-case `text` as a range of months if it names a quarter, else unchanged. */
export function rewriteQuarter(text: string): string {
  for (const pattern of QUARTER_PATTERNS) {
    const name = pattern.exec(text)?.[1];
    if (name === undefined) continue;
    const quarter = parseQuarter(name);
    const year = YEAR_PATTERN.exec(text.replace(pattern, ' '))?.[1];
    if (quarter === null || year === undefined) return text;
    const endIndex = quarter * MONTHS_PER_QUARTER;
    const months = MONTH_CODES.gregorian.slice(endIndex - MONTHS_PER_QUARTER, endIndex);
    return `BET ${months[0]} ${year} AND ${months.at(-1)} ${year}`;
  }
  return text;
}

function parseQuarter(name: string): number | null {
  const keyword = DATE_KEYWORDS.get(name);
  if (keyword?.kind === 'month') return Math.ceil(keyword.value / MONTHS_PER_QUARTER);
  return Number(name) || null;
}

import { PART_SEPARATOR, splitPlaceParts } from './placeNames';

/** A whole part such as "75105", "2A004", "D-80331" or "114 55". */
const NUMERIC_CODE = /^(?:[A-Z]{1,2}-)?\d[\dAB -]*$/;
/** Five or more digits, a British or Canadian postcode, or a French department in brackets. */
const EMBEDDED_CODE =
  /\b(?:[A-Z]{1,2}-)?\d{5,}(?:-\d{4})?\b|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z][A-Z\d]\b|\(\d[\dAB]+\)/g;
/** Countries in which a town is known by its state, province or constituent country. */
const FEDERAL_COUNTRY =
  /^(?:U\.?S\.?A?\.?|United States(?: of America)?|Canada|Australia|U\.?K\.?|United Kingdom|Great Britain)$/i;
/** An address or a building, which needs the name of its town. */
const SITE =
  /\d|^St\.? |\b(?:abbey|castle|cathedral|cemetery|chapel|church|churchyard|college|hall|hospital|house|lane|palace|park|road|school|street|university|abbaye|cathédrale|chapelle|château|cimetière|rue|burg|dom|friedhof|kirche|kloster|schloss)\b|église/i;
/** With this many parts, the first one is smaller than a town. */
const MIN_PART_COUNT_WITH_SITE = 5;

/** Returns "Ludlow, England" for "Ludlow, SY8 1AB, Shropshire, England". */
export function shortenPlaceName(text: string | null): string {
  const allParts = splitPlaceParts(text);
  const parts = allParts.map(removeCodes).filter((part) => part !== '');
  if (parts.length <= 2) return (parts.length > 0 ? parts : allParts).join(PART_SEPARATOR);

  const [firstPart = '', secondPart] = parts;
  const startsWithSite = parts.length >= MIN_PART_COUNT_WITH_SITE || SITE.test(firstPart);
  const region = parts.at(FEDERAL_COUNTRY.test(parts.at(-1) ?? '') ? -2 : -1);
  const shortParts = startsWithSite ? [firstPart, secondPart, region] : [firstPart, region];
  return [...new Set(shortParts)].join(PART_SEPARATOR);
}

function removeCodes(part: string): string {
  return NUMERIC_CODE.test(part) ? '' : part.replace(EMBEDDED_CODE, '').replace('()', '').trim();
}

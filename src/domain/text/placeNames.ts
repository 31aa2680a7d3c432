export const PART_SEPARATOR = ', ';

/** Bounds the memory of one PLAC value, which is quadratic in its number of levels. */
const MAX_LEVEL_COUNT = 12;

/** Returns the non-empty parts of the PLAC value `text`, most specific first. */
export function splitPlaceParts(text: string | null): string[] {
  const parts = (text ?? '')
    .replaceAll('，', ',')
    .split(',')
    .map((part) => part.trim())
    .filter((part) => part !== '');
  if (parts.length <= MAX_LEVEL_COUNT) return parts;
  const outerParts = parts.splice(1 - MAX_LEVEL_COUNT);
  return [parts.join(PART_SEPARATOR), ...outerParts];
}

/** Returns "Ludlow, England" for the PLAC value "Ludlow,,England". */
export function normalizePlaceName(text: string | null): string {
  return splitPlaceParts(text).join(PART_SEPARATOR);
}

/** "MYHERITAGE:REL_", "http://gedcomx.org/", "data:," or the underscore of a tag. */
const CODE_PREFIX = /^(?:[A-Z]{4,}:(?:REL_)?|https?:\/\/gedcomx\.org\/|data:,|_+)(?=[A-Z]\w*$)/;
/** An enumeration value such as "CONFIDENTIAL, LOCKED". */
const UPPER_CASE = /^[A-Z_]{4,}(?:, ?[A-Z_]+)*$/;
const SNAKE_CASE = /^[A-Za-z\d]+(?:_[A-Za-z\d]+)+$/;
/** Names that are written this way are no codes. */
const PASCAL_CASE = /^(?!Mac|FamilySearch$|WikiTree$)[A-Z][a-z]{2,}(?:[A-Z][a-z]+)+$/;

/** Returns "Life sketch" for "LifeSketch" or "LIFE_SKETCH". Text that is no code is unchanged. */
export function convertCodeToWords(text: string): string {
  const code = text.replace(CODE_PREFIX, '');
  const isCode =
    code !== text || [UPPER_CASE, SNAKE_CASE, PASCAL_CASE].some((pattern) => pattern.test(code));
  if (!isCode) return text;
  const words = code.replace(/([a-z])([A-Z])/g, '$1 $2').replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

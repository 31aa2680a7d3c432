const SEPARATOR = '\n\n';

/**
 * Returns both texts, or one that already holds the other as whole paragraphs. A substring does not
 * count: "never married" does not hold "married".
 */
export function mergeNoteTexts(first: string, second: string): string {
  if (containsParagraphs(first, second)) return first;
  if (containsParagraphs(second, first)) return second;
  return first.trimEnd() + SEPARATOR + second.trimStart();
}

function containsParagraphs(text: string, paragraphs: string): boolean {
  const trimmedParagraphs = paragraphs.trim();
  if (trimmedParagraphs === '') return true;
  return (SEPARATOR + text.trim() + SEPARATOR).includes(SEPARATOR + trimmedParagraphs + SEPARATOR);
}

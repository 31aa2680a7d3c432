import catalog from './catalog.json';
import { hyphenateGerman } from './hyphenation';

/** What a row title holds at 320 points and a font scale of 2. */
const MAX_LETTER_COUNT = 12;
const UNTRANSLATED_PATTERN = /\{\{.*?\}\}|\S+\.(com|org)/g;

function listMessages(messages: unknown): string[] {
  if (typeof messages === 'string') return [messages];
  return Object.values(messages as object).flatMap(listMessages);
}

test('every long word of the catalog can be hyphenated to fit a row', () => {
  const text = listMessages(catalog).join(' ').replace(UNTRANSLATED_PATTERN, ' ');

  const segments = hyphenateGerman(text, MAX_LETTER_COUNT + 1).split(/\P{L}+/u);

  expect(segments.filter((segment) => segment.length > MAX_LETTER_COUNT)).toEqual([]);
});

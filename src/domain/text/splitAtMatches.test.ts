import * as fc from 'fast-check';

import { splitFoldedWords } from './foldText';
import { splitAtMatches } from './splitAtMatches';

function markMatches(text: string, query: string) {
  return splitAtMatches(text, splitFoldedWords(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test('marks each word of the query', () => {
  expect(markMatches('Eleanor Ashby', 'ash ele')).toBe('[Ele]anor [Ash]by');
});

test('merges overlapping matches', () => {
  expect(markMatches('Ashby', 'ash shb')).toBe('[Ashb]y');
});

test('keeps its offsets after a letter that folds to two', () => {
  expect(markMatches('Væßen Tam', 'tam')).toBe('Væßen [Tam]');
});

test('keeps a combining accent with its letter', () => {
  expect(markMatches('Rene\u0301e', 'rene')).toBe('[Rene\u0301]e');
});

test('returns segments that join to the text', async () => {
  const anyText = fc.string({ unit: 'grapheme' });
  await fc.assert(
    fc.property(anyText, anyText, (prefix, query) => {
      const segments = splitAtMatches(prefix + query, splitFoldedWords(query));

      expect(segments.map((segment) => segment.text).join('')).toBe(prefix + query);
    }),
    { seed: 1 },
  );
});

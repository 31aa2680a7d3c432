import * as fc from 'fast-check';

import { splitIntoBlocks } from './splitIntoBlocks';

test('returns a short text as one complete block', () => {
  expect(splitIntoBlocks('A note', 10, 1)).toEqual({ blocks: ['A note'], isComplete: true });
});

test('stops after maxBlockCount blocks', () => {
  expect(splitIntoBlocks('aaaabbbbcccc', 4, 2)).toEqual({
    blocks: ['aaaa', 'bbbb'],
    isComplete: false,
  });
});

test('prefers a line break to a later space', () => {
  expect(splitIntoBlocks('one two\nsix seven', 12, 1).blocks).toEqual(['one two\n']);
});

test('keeps a surrogate pair in one block', () => {
  expect(splitIntoBlocks('abc𠮷d', 4, 2).blocks).toEqual(['abc', '𠮷d']);
});

test('loses no text', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), (text) => {
      expect(splitIntoBlocks(text, 8, Infinity).blocks.join('')).toBe(text);
    }),
    { seed: 1 },
  );
});

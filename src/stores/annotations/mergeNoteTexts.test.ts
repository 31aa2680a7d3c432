import { mergeNoteTexts } from './mergeNoteTexts';

test.each([
  ['birth date unverified', 'verified'],
  ['married', 'never married'],
  ['Not\nverified', 'verified'],
])('keeps both %j and %j', (first, second) => {
  expect(mergeNoteTexts(first, second)).toBe(`${first}\n\n${second}`);
});

test.each([
  ['Baptised\n\nMarried', 'Married'],
  ['Married', 'Baptised\n\nMarried'],
  ['Baptised\n\nMarried', 'Baptised\n\nMarried\n'],
  [' ', 'Baptised\n\nMarried'],
])('repeats nothing of %j and %j', (first, second) => {
  expect(mergeNoteTexts(first, second)).toBe('Baptised\n\nMarried');
});

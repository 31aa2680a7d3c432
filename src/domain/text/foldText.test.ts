import { foldText, foldTexts, splitFoldedWords } from './foldText';

describe('foldText', () => {
  test.each([
    ['case', 'McDONALD', 'mcdonald'],
    ['precomposed accents', 'Hélène Brontë', 'helene bronte'],
    ['combining accents', 'He\u0301le\u0300ne', 'helene'],
    ['letters without a decomposition', 'Łusia Væßen Søren', 'lusia vaessen soren'],
    ['the Turkish letters i', 'İbrahim Yıldız', 'ibrahim yildiz'],
    ['Cyrillic', 'Фёдор', 'федор'],
    ['the Greek final sigma', 'Νίκος', 'νικοσ'],
    ['an underscore', 'of_Venn', 'of venn'],
    ['the apostrophe of a phone keyboard', 'O’Neill', "o'neill"],
  ])('folds %s', (_description, text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  test('keeps Devanagari vowel signs, which are letters and not accents', () => {
    expect(foldText('सीता')).toBe('सीता');
  });
});

describe('foldTexts', () => {
  test('folds each text, including an empty one', () => {
    expect(foldTexts(['Væßen', '', 'Zoë'])).toEqual(['vaessen', '', 'zoe']);
  });

  test('returns an empty list for no texts', () => {
    expect(foldTexts([])).toEqual([]);
  });
});

describe('splitFoldedWords', () => {
  test('splits at white space and commas', () => {
    expect(splitFoldedWords(' Smith,  Mary ')).toEqual(['smith', 'mary']);
  });

  test('returns no words for a blank query', () => {
    expect(splitFoldedWords('  ')).toEqual([]);
  });

  test('makes a word of each Han character', () => {
    expect(splitFoldedWords('文淑兰')).toEqual(['文', '淑', '兰']);
  });
});

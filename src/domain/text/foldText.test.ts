import { foldText, splitFoldedWords } from './foldText';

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
    ['an apostrophe', "O'Neill", 'oneill'],
    ['the apostrophe of a phone keyboard', 'O’Neill', 'oneill'],
  ])('folds %s', (_description, text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  test('does not normalize ASCII text', () => {
    const normalize = jest.spyOn(String.prototype, 'normalize');

    foldText('Mary Smith');

    expect(normalize).not.toHaveBeenCalled();
    normalize.mockRestore();
  });

  test('keeps Devanagari vowel signs, which are letters and not accents', () => {
    expect(foldText('सीता')).toBe('सीता');
  });
});

describe('splitFoldedWords', () => {
  test('splits at white space and commas', () => {
    expect(splitFoldedWords(' Smith,  Mary ')).toEqual(['smith', 'mary']);
  });

  test('splits at other punctuation', () => {
    expect(splitFoldedWords('J.F. (Jack) Lee-Venn')).toEqual(['j', 'f', 'jack', 'lee', 'venn']);
  });

  test('keeps a text of punctuation alone', () => {
    expect(splitFoldedWords(' ? ')).toEqual(['?']);
  });

  test('returns no words for a blank query', () => {
    expect(splitFoldedWords('  ')).toEqual([]);
  });

  test('makes a word of each Han character', () => {
    expect(splitFoldedWords('文淑兰')).toEqual(['文', '淑', '兰']);
  });
});

import { createHyphenator } from './createHyphenator';

const hyphenate = createHyphenator(['verwandt', 'schafts', 'datei']);

test('inserts a soft hyphen after each word part', () => {
  expect(hyphenate('Der Verwandtschaftsrechner', 10)).toBe(
    'Der Verwandt\u00adschafts\u00adrechner',
  );
});

test('leaves a word below minWordLength whole', () => {
  expect(hyphenate('Die Verwandtschaft von Anna', 15)).toBe('Die Verwandtschaft von Anna');
});

test('does not split off an ending of two letters', () => {
  expect(hyphenate('Originaldateien', 10)).toBe('Originaldateien');
});

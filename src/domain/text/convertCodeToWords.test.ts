import { convertCodeToWords } from './convertCodeToWords';

test.each([
  ['LifeSketch', 'Life sketch'],
  ['LAND_GRANT', 'Land grant'],
  ['_VOYAGE', 'Voyage'],
  ['MYHERITAGE:REL_ENGAGED', 'Engaged'],
  ['http://gedcomx.org/TribeName', 'Tribe name'],
])('converts "%s" to "%s"', (code, expectedText) => {
  expect(convertCodeToWords(code)).toBe(expectedText);
});

test.each([
  'Duke of York',
  'FamilySearch ID',
  'MacArthur',
  'McDonald',
  'DNA',
  'https://example.org/',
])('leaves "%s" unchanged', (text) => {
  expect(convertCodeToWords(text)).toBe(text);
});

import { buildPerson } from '@tests/builders/buildTree';

import { getBaseName, getCardName, getGenerationNumeral } from './names';

test.each([
  ['Orla Ida /Venn/', [], 'Orla Ida'],
  ['Orla Ida /Venn/', ['2 _RUFNAME Ida'], 'Ida'],
  ['Queen Orla II', ['2 GIVN Orla, Ida', '2 SURN Venn'], 'Orla II'],
  ['Prince Tam, Duke of Venn', [], 'Tam'],
  ['The Honourable Orla /Venn/', [], 'Orla'],
  ['Maester Tam /Venn/', ['2 NPFX Maester'], 'Tam'],
  ['Tam /Venn/', ['2 NPFX Dr.'], 'Tam'],
  ['Tam_VII /Venn/', [], 'Tam VII'],
  ['Earl Tam /Venn/', [], 'Earl Tam'],
  ['Duke of Venn //', [], 'Duke of Venn'],
  ['/Venn/', [], ''],
])('the card name of %j with %j is %j', (name, lines, expectedName) => {
  expect(getCardName(buildPerson({ name, lines }))).toBe(expectedName);
});

test('the base name omits the added prefix and suffix', () => {
  const lines = ['2 NPFX Rev.', '2 SECG Ivo', '2 NSFX Sr.'];

  expect(getBaseName(buildPerson({ name: 'Tam /Venn/', lines }))).toBe('Tam Ivo Venn');
});

test.each([
  ['Tam Venn Sr.', 'I'],
  ['Tam Venn, Jnr', 'II'],
  ['Tam VII Venn', 'VII'],
  ['Tam V. Venn', null],
  ['Ivo Srebro', null],
])('the generation numeral of %j is %j', (fullName, expectedNumeral) => {
  expect(getGenerationNumeral({ fullName })).toBe(expectedNumeral);
});

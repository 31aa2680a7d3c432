import { buildPerson } from '@tests/builders/buildTree';

import { groupByBirthplace } from './groupByBirthplace';

function countGroups(birthPlaces: (string | undefined)[]) {
  const groups = groupByBirthplace(birthPlaces.map((birthPlace) => buildPerson({ birthPlace })));
  return groups.map(({ name, people }) => [name, people.length]);
}

test('groups by country, largest group first', () => {
  const groups = countGroups([
    'Lyon, France',
    'Ludlow, England',
    'Bristol, ENGLAND',
    'Cork, Ireland',
  ]);

  expect(groups).toEqual([
    ['England', 2],
    ['France', 1],
    ['Ireland', 1],
  ]);
});

test('groups by town when everyone was born in one country', () => {
  const groups = countGroups(['Ludlow, England', 'Ludlow, England', 'Bristol, England']);

  expect(groups).toEqual([
    ['Ludlow', 2],
    ['Bristol', 1],
  ]);
});

test('omits people without a birthplace', () => {
  expect(countGroups([undefined])).toEqual([]);
});

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';
import { TODAY_KEY } from '@tests/support/todayKey';

import { listRelativeEvents } from './listRelativeEvents';

const ADA = { birthDate: '3 MAR 1880', deathDate: '5 MAY 1950' };

function listEventsOfAda(people: TreeSpec['people']) {
  const families = [
    { husband: 'father', children: ['ada', 'brother'] },
    { husband: 'husband', wife: 'ada', children: ['son'] },
  ];
  const tree = buildTree({ people: { ada: ADA, ...people }, families });
  return listRelativeEvents(getPerson(tree, 'ada'), TODAY_KEY).map(
    ({ relative, type }) => `${relative.role} ${type}`,
  );
}

test('lists the births of children and the deaths of close relatives in date order', () => {
  const events = listEventsOfAda({
    father: { birthDate: '1850', deathDate: '1911' },
    brother: { birthDate: '1882', deathDate: '1900' },
    husband: { birthDate: '1881', deathDate: '1940' },
    son: { birthDate: '1905', deathDate: '1918' },
  });

  expect(events).toEqual(['child BIRT', 'parent DEAT', 'child DEAT', 'spouse DEAT']);
});

test.each([
  ['before the birth', { father: { deathDate: '1 JAN 1880' } }],
  ['after the death', { husband: { deathDate: '6 MAY 1950' } }],
  ['that may follow the death', { husband: { deathDate: '1950' } }],
  ['with an open end', { husband: { deathDate: 'AFT 1920' } }],
  ['that is disproven', { husband: { lines: ['1 DEAT', '2 DATE 1920', '2 _PROOF disproven'] } }],
])('omits a death %s', (_name, people) => {
  expect(listEventsOfAda(people)).toEqual([]);
});

test('omits the birth of a posthumous child', () => {
  expect(listEventsOfAda({ son: { birthDate: '1 AUG 1950' } })).toEqual([]);
});

test('omits the birth of an adopted child', () => {
  const son = { birthDate: '1905', lines: ['1 FAMC @F2@', '2 PEDI adopted'] };

  expect(listEventsOfAda({ son })).toEqual([]);
});

test('lists a baptism in place of a missing birth', () => {
  expect(listEventsOfAda({ son: { lines: ['1 BAPM', '2 DATE 1905'] } })).toEqual(['child BAPM']);
});

test('lists a death with only a year after a birth in that year', () => {
  const son = { birthDate: '5 MAR 1905', deathDate: '1905' };

  expect(listEventsOfAda({ son })).toEqual(['child BIRT', 'child DEAT']);
});

test('without a date of death, ends at the last date on which the person was alive', () => {
  const events = listEventsOfAda({
    ada: { birthDate: '1780' },
    father: { deathDate: '1800' },
    son: { birthDate: '1805' },
    husband: { deathDate: '1830' },
  });

  expect(events).toEqual(['parent DEAT', 'child BIRT']);
});

test('for a living person, ends today', () => {
  const events = listEventsOfAda({ ada: { birthDate: '1960' }, father: { deathDate: '2020' } });

  expect(events).toEqual(['parent DEAT']);
});

test.each([
  ['after the marriage', '1900', ['DEAT']],
  ['before the marriage', '1920', []],
  ['with an undated marriage', undefined, []],
])("lists a stepchild's death only if it follows the marriage: %s", (_, marriageDate, types) => {
  const tree = buildTree({
    people: { ada: ADA, son: { deathDate: '1910', lines: ['1 FAMC @F1@', '2 _MREL Step'] } },
    families: [{ husband: 'husband', wife: 'ada', children: ['son'], marriageDate }],
  });

  const events = listRelativeEvents(getPerson(tree, 'ada'), TODAY_KEY);

  expect(events.map(({ type }) => type)).toEqual(types);
});

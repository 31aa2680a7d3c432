import type { PersonSpec } from '@tests/builders/buildGedcomText';
import { buildPerson, buildTree, getPerson } from '@tests/builders/buildTree';

import { getLifeEvents } from './lifeEvents';

function getEventTypes(spec: PersonSpec) {
  return getLifeEvents(buildPerson(spec)).map(({ event }) => event.type);
}

test('merges family events into date order, each with its age', () => {
  const tree = buildTree({
    people: { ada: { birthDate: '12 MAR 1904', deathDate: '2 NOV 1989' } },
    families: [{ wife: 'ada', marriageDate: '4 JUN 1927' }],
  });

  const lifeEvents = getLifeEvents(getPerson(tree, 'ada'));

  expect(lifeEvents.map(({ event, age }) => [event.type, age?.years])).toEqual([
    ['BIRT', undefined],
    ['MARR', 23],
    ['DEAT', 85],
  ]);
});

test('puts birth first, and death and burial last, among equal dates', () => {
  const lines = ['BURI', 'DEAT', 'RESI', 'CHR', 'BIRT'].flatMap((tag) => [
    `1 ${tag}`,
    '2 DATE 1900',
  ]);

  expect(getEventTypes({ lines })).toEqual(['BIRT', 'CHR', 'RESI', 'DEAT', 'BURI']);
});

test('puts a burial with only a year after the death in that year', () => {
  const types = getEventTypes({ deathDate: '2 NOV 1989', lines: ['1 BURI', '2 DATE 1989'] });

  expect(types).toEqual(['DEAT', 'BURI']);
});

test('puts a death after 1850 behind a census of 1861', () => {
  const types = getEventTypes({ deathDate: 'AFT 1850', lines: ['1 CENS', '2 DATE 1861'] });

  expect(types).toEqual(['CENS', 'DEAT']);
});

test('keeps the date order of events that contradict each other', () => {
  expect(getEventTypes({ birthDate: '1950', deathDate: '1900' })).toEqual(['DEAT', 'BIRT']);
});

test('orders undated events by their stage of life', () => {
  const lines = ['1 OCCU Smith', '1 BURI', '2 PLAC Clun', '1 BIRT', '2 PLAC Clun'];

  expect(getEventTypes({ deathDate: '1900', lines })).toEqual(['BIRT', 'OCCU', 'DEAT', 'BURI']);
});

test('gives an undated event no age', () => {
  const [, occupation] = getLifeEvents(buildPerson({ birthDate: '1900', lines: ['1 OCCU Smith'] }));

  expect(occupation?.age).toBeNull();
});

test('marks an age that is counted from a baptism as approximate', () => {
  const person = buildPerson({ deathDate: '9 JUN 1760', lines: ['1 CHR', '2 DATE 3 MAR 1702'] });

  expect(getLifeEvents(person).map(({ age }) => age)).toEqual([
    null,
    { kind: 'approximate', years: 58 },
  ]);
});

test.each([
  ['a dated funeral', ['1 EVEN', '2 TYPE Funeral', '2 DATE 2 OCT 1900']],
  ['an undated funeral', ['1 _FUN', '2 PLAC Clun']],
])('puts %s between the death and the burial', (_name, funeralLines) => {
  const lines = ['1 BURI', '2 DATE 1900', ...funeralLines, '1 DEAT', '2 DATE OCT 1900'];

  expect(getEventTypes({ lines })).toEqual(['DEAT', 'FUNERAL', 'BURI']);
});

test.each(['SDATE', '_SDATE'])('orders an undated event by its %s', (tag) => {
  const lines = ['1 RETI', '2 DATE 1915', '1 EDUC Village school', `2 ${tag} 1857`];

  expect(getEventTypes({ lines })).toEqual(['EDUC', 'RETI']);
});

test('computes no age from a sort date', () => {
  const person = buildPerson({ birthDate: '1850', lines: ['1 EDUC', '2 SDATE 1857'] });

  expect(getLifeEvents(person).at(-1)?.age).toBeNull();
});

test('puts an undated marriage before its dated divorce', () => {
  const tree = buildTree({
    families: [{ wife: 'ada', lines: ['1 MARR', '1 DIV', '2 DATE 1930'] }],
  });

  const types = getLifeEvents(getPerson(tree, 'ada')).map(({ event }) => event.type);

  expect(types).toEqual(['MARR', 'DIV']);
});

test('puts an undated marriage before a custom event that dissolves it', () => {
  const tree = buildTree({
    families: [{ wife: 'ada', lines: ['1 MARR', '1 EVEN', '2 TYPE Divorced', '2 DATE 1930'] }],
  });

  const types = getLifeEvents(getPerson(tree, 'ada')).map(({ event }) => event.type);

  expect(types).toEqual(['MARR', 'EVEN']);
});

test('lists the versions of a birth as one event', () => {
  const person = buildPerson({ birthDate: '1850', lines: ['1 BIRT', '2 DATE 1851'] });

  expect(getLifeEvents(person)).toMatchObject([
    { event: { dateText: '1850' }, otherVersions: [{ dateText: '1851' }] },
  ]);
});

test.each([
  ['a burial', '1870', ['1 BURI', '2 DATE 1870']],
  ['a posthumous award', '1870', ['1 _AWARD', '2 DATE 1875']],
  ['an event 130 years after the birth', undefined, ['1 EVEN', '2 DATE 1930']],
])('gives %s no age', (_name, deathDate, lines) => {
  const person = buildPerson({ birthDate: '1800', deathDate, lines });

  expect(getLifeEvents(person).at(-1)?.age).toBeNull();
});

describe('a shared event', () => {
  function getEventsWithSharedBurial() {
    const tree = buildTree({
      people: {
        ada: { birthDate: '1 JAN 1850', lines: ['1 DEAT', '2 DATE 1900'] },
        ben: { lines: ['1 BURI', '2 DATE 1 JUN 1900'] },
      },
    });
    return getLifeEvents(getPerson(tree, 'ada'), getPerson(tree, 'ben').events);
  }

  test("comes before the person's death when the dates leave the order open", () => {
    expect(getEventsWithSharedBurial().map(({ event }) => event.type)).toEqual([
      'BIRT',
      'BURI',
      'DEAT',
    ]);
  });

  test("has the person's age, even if it is a burial", () => {
    expect(getEventsWithSharedBurial()[1].age).toMatchObject({ years: 50 });
  });
});

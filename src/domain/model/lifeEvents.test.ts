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

import { buildTree, getPerson } from '@tests/builders/buildTree';

import { buildLifeTimeline } from './buildLifeTimeline';
import { listRelativeEvents } from './listRelativeEvents';
import { getLifeEvents } from '../../model/lifeEvents';

function listTypes(sonBirthDate: string, lines: string[] = []) {
  const tree = buildTree({
    people: {
      ada: { birthDate: '1880', deathDate: '1950', lines },
      son: { birthDate: sonBirthDate },
    },
    families: [{ husband: 'tam', wife: 'ada', marriageDate: '2 MAY 1904', children: ['son'] }],
  });
  const ada = getPerson(tree, 'ada');
  return buildLifeTimeline(ada, getLifeEvents(ada), listRelativeEvents(ada, 2026_06_15)).map(
    (item) => (item.kind === 'lifeEvent' ? item.lifeEvent.event.type : 'son'),
  );
}

test('inserts the event of a relative by its date', () => {
  expect(listTypes('1 JAN 1904')).toEqual(['BIRT', 'son', 'MARR', 'DEAT']);
});

test('puts the own event first where the dates overlap', () => {
  expect(listTypes('1904')).toEqual(['BIRT', 'MARR', 'son', 'DEAT']);
});

test('puts a birth in the year of the death before the death', () => {
  expect(listTypes('1 DEC 1950')).toEqual(['BIRT', 'MARR', 'son', 'DEAT']);
});

test('puts the events of relatives before the undated events', () => {
  expect(listTypes('1910', ['1 OCCU Weaver'])).toEqual(['BIRT', 'MARR', 'son', 'OCCU', 'DEAT']);
});

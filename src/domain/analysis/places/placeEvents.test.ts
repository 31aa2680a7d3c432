import { buildTree } from '@tests/builders/buildTree';
import { TODAY_KEY } from '@tests/support/todayKey';

import { collectEventPeople, collectPlaceEvents } from './placeEvents';
import { findPlace, placeIndex } from './placeIndex';
import type { FamilyTree } from '../../model/FamilyTree';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function collectEventsInLudlow(tree: FamilyTree) {
  const place = findPlace(runTaskToCompletion(placeIndex.load(tree)), 'Ludlow');
  if (!place) throw new Error('The tree has no place named Ludlow');
  return runTaskToCompletion(collectPlaceEvents(place, TODAY_KEY));
}

function listOwnerXrefs(tree: FamilyTree) {
  return collectEventsInLudlow(tree).events.map((event) => event.owner.xref);
}

test('includes the events of the places within the place, and no others', () => {
  const people = { ada: { birthPlace: 'Corve Street, Ludlow' }, bea: { birthPlace: 'Clun' } };

  expect(listOwnerXrefs(buildTree({ people }))).toEqual(['@ada@']);
});

test('orders the events by date, with the undated ones last', () => {
  const people = {
    undated: { birthPlace: 'Ludlow' },
    june: { birthPlace: 'Ludlow', birthDate: 'JUN 1900' },
    march: { birthPlace: 'Ludlow', birthDate: 'MAR 1900' },
    first: { birthPlace: 'Ludlow', birthDate: 'DEC 1850' },
  };

  expect(listOwnerXrefs(buildTree({ people }))).toEqual([
    '@first@',
    '@march@',
    '@june@',
    '@undated@',
  ]);
});

test('groups the events by type, with burials first', () => {
  const lines = ['1 RESI', '2 PLAC Ludlow', '1 RESI', '2 PLAC Ludlow', '1 BURI', '2 PLAC Ludlow'];

  const { groups } = collectEventsInLudlow(buildTree({ people: { ada: { lines } } }));

  expect(groups.map((group) => group.map((event) => event.type))).toEqual([
    ['BURI'],
    ['RESI', 'RESI'],
  ]);
});

test('groups generic events by their description', () => {
  const lines = ['Voyage', 'Trial'].flatMap((type) => [
    '1 EVEN',
    `2 TYPE ${type}`,
    '2 PLAC Ludlow',
  ]);

  const { groups } = collectEventsInLudlow(buildTree({ people: { ada: { lines } } }));

  expect(groups.map(([event]) => event.typeDescription)).toEqual(['Voyage', 'Trial']);
});

test('lists the people of personal and family events once each, by name', () => {
  const tree = buildTree({
    people: { tam: { birthPlace: 'Ludlow', deathPlace: 'Ludlow' } },
    families: [{ husband: 'tam', wife: 'ada', children: ['bea'], marriagePlace: 'Ludlow' }],
  });

  const people = runTaskToCompletion(collectEventPeople(tree, collectEventsInLudlow(tree).events));

  expect(people.map((person) => person.xref)).toEqual(['@ada@', '@tam@']);
});

test('leaves a future year out of the years', () => {
  const ada = { birthPlace: 'Ludlow', birthDate: '1900', deathPlace: 'Ludlow', deathDate: '2977' };

  const { years } = collectEventsInLudlow(buildTree({ people: { ada } }));

  expect(years).toEqual({ startYear: 1900, endYear: 1900 });
});

import { buildTree, getPerson } from '@tests/builders/buildTree';
import { TODAY_KEY } from '@tests/support/todayKey';

import { loadPlaceOverview } from './loadPlaceOverview';
import { findPlace, placeIndex } from './placeIndex';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import { loadScopeMembers } from '../scope/ScopeMembers';

const tree = buildTree({
  people: {
    me: { birthPlace: 'York, England', birthDate: '1950' },
    father: { birthPlace: 'Ludlow, England', birthDate: '1920' },
  },
  families: [
    { husband: 'father', children: ['me'] },
    { husband: 'father', wife: 'secondWife', marriagePlace: 'England', marriageDate: '1960' },
  ],
});
const england = findPlace(runTaskToCompletion(placeIndex.load(tree)), 'England')!;
const ancestors = runTaskToCompletion(loadScopeMembers(tree, 'ancestors', getPerson(tree, 'me')));
const overview = runTaskToCompletion(loadPlaceOverview(tree, england, ancestors, TODAY_KEY));

test('lists only the members, and not the people whom they married', () => {
  expect(overview.people.map(({ xref }) => xref)).toEqual(['@father@']);
});

test('counts the events of the members', () => {
  expect([overview.place.totalEventCount, overview.events.length]).toEqual([2, 2]);
});

test('omits a place without an event of a member', () => {
  expect(overview.place.children.map(({ name }) => name)).toEqual(['Ludlow']);
});

test('spans the years of those events', () => {
  expect(overview.years).toEqual({ startYear: 1920, endYear: 1960 });
});

import { buildPlaceLocations } from '@tests/builders/buildPlaceLocations';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { listLifeStops } from './listLifeStops';

function listStopNames(birthPlace: string, marriagePlace: string, deathPlace: string) {
  const tree = buildTree({
    people: { tam: { birthDate: '1875', birthPlace, deathDate: '1948', deathPlace } },
    families: [{ husband: 'tam', marriageDate: '1900', marriagePlace }],
  });
  return listLifeStops(getPerson(tree, 'tam'), buildPlaceLocations(tree)).map(({ name }) => name);
}

test('stops follow the order of the life, with its marriages', () => {
  expect(listStopNames('Ludlow', 'Lyon', 'Boston')).toEqual(['Ludlow', 'Lyon', 'Boston']);
});

test('consecutive events at one location are one stop', () => {
  expect(listStopNames('Ludlow', 'Ludlow', 'Lyon')).toEqual(['Ludlow', 'Lyon']);
});

test('a place without a location is no stop', () => {
  expect(listStopNames('Ludlow', 'At sea', 'Lyon')).toEqual(['Ludlow', 'Lyon']);
});

test('an area that contains another stop is left out', () => {
  expect(listStopNames('Ludlow, England', 'England', 'Lyon')).toEqual(['Ludlow', 'Lyon']);
});

import { buildTree } from '@tests/builders/buildTree';

import { placeIndex } from './placeIndex';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const IN_LUDLOW = '2 PLAC Ludlow, England';

function listPlacesWithEvents(lines: string[]) {
  const { places } = runTaskToCompletion(
    placeIndex.load(buildTree({ people: { ada: { lines } } })),
  );
  return places.filter(({ events }) => events.length > 0).map(({ fullName }) => fullName);
}

test.each([
  ['its value', ['1 BURI Oak Hill,']],
  ['ADDR', ['1 BURI', '2 ADDR Oak Hill']],
  ['CEME', ['1 BURI', '2 CEME Oak Hill']],
  ['its value, with a street address', ['1 BURI Oak Hill, 12 Corve Street']],
  ['its value, beside an ADDR that is a street', ['1 BURI Oak Hill', '2 ADDR 12 Corve Street']],
  ['an ADDR that repeats the town', ['1 BURI', '2 ADDR Oak Hill', '3 CITY LUDLOW']],
])('files a burial under the cemetery in %s', (_, lines) => {
  expect(listPlacesWithEvents([...lines, IN_LUDLOW])).toEqual(['Oak Hill, Ludlow, England']);
});

test('finds the cemetery of a burial without a place', () => {
  expect(listPlacesWithEvents(['1 BURI Oak Hill'])).toEqual(['Oak Hill']);
});

test('keeps the number in the name of a cemetery', () => {
  expect(listPlacesWithEvents(['1 BURI Cemetery No. 2'])).toEqual(['Cemetery No. 2']);
});

test.each([
  'Y',
  'Unknown',
  'Plot 12',
  'Cremated',
  'He lies next to his first wife under the old yew',
])('does not take the value "%s" for a cemetery', (value) => {
  expect(listPlacesWithEvents([`1 BURI ${value}`, IN_LUDLOW])).toEqual(['Ludlow, England']);
});

test('ignores the address of an event that is no burial', () => {
  const lines = ['1 RESI', '2 ADDR Oak Hill', IN_LUDLOW];

  expect(listPlacesWithEvents(lines)).toEqual(['Ludlow, England']);
});

import { buildPerson } from '@tests/builders/buildTree';

import { listDistinctPlaces } from './listDistinctPlaces';

test('lists two spellings of one place once', () => {
  const { events } = buildPerson({ birthPlace: 'BATH,England', deathPlace: 'Bath, England' });

  expect(listDistinctPlaces(events)).toEqual([{ fullName: 'Bath, England', shortName: 'Bath' }]);
});

test('uses the full names of places whose most specific parts are equal', () => {
  const { events } = buildPerson({ birthPlace: 'Newport, Wales', deathPlace: 'Newport, England' });

  expect(listDistinctPlaces(events).map((place) => place.shortName)).toEqual([
    'Newport, Wales',
    'Newport, England',
  ]);
});

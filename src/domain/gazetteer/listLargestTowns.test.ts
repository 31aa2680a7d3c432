import { gazetteer } from '@tests/support/locateTestPlaces';

import { listLargestTowns } from './listLargestTowns';

test('lists the largest towns within the bounds in order of population', () => {
  const bounds = { west: 13, south: 46.5, east: 16.5, north: 48.4 };

  const towns = listLargestTowns(gazetteer, bounds, 2);

  expect(towns.map(({ name }) => name)).toEqual(['Vienna', 'Graz']);
});

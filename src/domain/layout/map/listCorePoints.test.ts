import { listCorePoints } from './listCorePoints';
import type { MapSite } from '../../analysis/map/loadMapData';

function buildSite(longitude: number, eventCount: number) {
  return {
    location: { latitude: 50, longitude },
    events: new Array(eventCount),
  } as unknown as MapSite;
}

test('a remote place with few events is left out', () => {
  expect(listCorePoints([buildSite(0, 50), buildSite(5, 50), buildSite(170, 2)])).toHaveLength(2);
});

test('a remote place with many events is kept', () => {
  expect(listCorePoints([buildSite(0, 50), buildSite(5, 50), buildSite(170, 30)])).toHaveLength(3);
});

import type { NamedPoint } from './layOutLabels';
import { projectCoordinates, unprojectPoint } from './projection';
import type { Gazetteer } from '../../gazetteer/gazetteerFormat';
import { listLargestTowns } from '../../gazetteer/listLargestTowns';
import type { Bounds } from '../../model/geometry';

const MAX_TOWN_COUNT = 60;

/** Returns the largest towns of `region`, largest first. */
export function listRegionTowns(gazetteer: Gazetteer, region: Bounds): NamedPoint[] {
  const { latitude: north, longitude: west } = unprojectPoint({ x: region.left, y: region.top });
  const { latitude: south, longitude: east } = unprojectPoint({
    x: region.right,
    y: region.bottom,
  });
  return listLargestTowns(gazetteer, { west, south, east, north }, MAX_TOWN_COUNT).map((town) => ({
    name: town.name,
    point: projectCoordinates(town),
  }));
}

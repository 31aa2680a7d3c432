import { clusterPoints } from './clusterPoints';
import { createArc, type MapArc } from './createArc';
import type { MapPin } from './layOutLabels';
import { fitPoints, projectCoordinates, type MapPose } from './projection';
import { isApproximate } from '../../analysis/locations/PlaceLocation';
import type { LifeStop } from '../../analysis/map/listLifeStops';
import type { Size } from '../../model/geometry';
import { runTaskToCompletion } from '../../task/ChunkedTask';

// Lengths are in screen points.
const MARGIN = 24;
const MERGE_RADIUS = 23;
const DIAMETER = 20;
const MERGED_DIAMETER = 24;
const MAX_SCALE = 0.8;
/** Shows enough of the coast around a single stop to recognize it. */
const SINGLE_STOP_SCALE = 0.2;
const SINGLE_AREA_SCALE = 0.06;

interface StopLayout {
  readonly pose: MapPose;
  readonly pins: readonly MapPin[];
  readonly arcs: readonly MapArc[];
}

/** Numbers `stops` from 1, unless there is only one. A pin for several shows "2+", after its first. */
export function layOutStops(stops: readonly LifeStop[], viewport: Size): StopLayout {
  const items = stops.map((stop, index) => ({
    stop,
    index,
    point: projectCoordinates(stop.location),
  }));
  const pose = fitPoints(
    items.map(({ point }) => point),
    viewport,
    MARGIN,
    getMaxScale(stops),
  );
  const groups = runTaskToCompletion(clusterPoints(items, MERGE_RADIUS / pose.scale));

  const pins = groups.map(([{ stop, index, point }, ...others]) => ({
    key: String(index),
    point,
    name: stop.name,
    text: stops.length === 1 ? '' : `${index + 1}${others.length > 0 ? '+' : ''}`,
    diameter: others.length > 0 ? MERGED_DIAMETER : DIAMETER,
    isApproximate: isApproximate(stop.location),
  }));
  const route = items.map((item) => groups.find((group) => group.includes(item))?.[0].point);
  const arcs = route.flatMap((end, index) => {
    const start = route[index - 1];
    return start && end && start !== end ? createArc(start, end, pose.scale) : [];
  });
  return { pose, pins, arcs };
}

function getMaxScale(stops: readonly LifeStop[]): number {
  if (stops.length > 1) return MAX_SCALE;
  return stops.every(({ location }) => isApproximate(location))
    ? SINGLE_AREA_SCALE
    : SINGLE_STOP_SCALE;
}

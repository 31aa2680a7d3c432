import { clusterPoints } from './clusterPoints';
import { createArc, type MapArc } from './createArc';
import { projectCoordinates } from './projection';
import type { Move } from '../../analysis/map/listMoves';
import type { MapSite } from '../../analysis/map/loadMapData';
import { countPeople, type CountedSite } from '../../analysis/map/selectSites';
import type { Point } from '../../model/geometry';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { mapInBatches } from '../../task/mapInBatches';

const BATCH_SIZE = 500;
const MAX_SPARSE_SITE_COUNT = 100;

// Lengths are in screen points.
const CLUSTER_RADIUS = 52;
/** A few pins leave space for their names even when they are close. */
const SPARSE_CLUSTER_RADIUS = 38;
const MIN_DIAMETER = 20;
const MAX_DIAMETER = 40;
const DIAMETER_PER_DOUBLING = 2.6;
/** Bounds the work of a redraw. The moves with the most children are kept. */
const MAX_ARC_COUNT = 5000;

export interface SiteCluster {
  readonly point: Point;
  /** The site with the most people, which gives the cluster its point and name. */
  readonly mainSite: CountedSite;
  readonly sites: readonly CountedSite[];
  readonly personCount: number;
}

export interface SiteLayout {
  readonly clusters: readonly SiteCluster[];
  readonly arcs: readonly MapArc[];
}

export function getClusterDiameter({ personCount }: SiteCluster): number {
  return Math.min(
    MIN_DIAMETER + DIAMETER_PER_DOUBLING * Math.log2(Math.max(personCount, 1)),
    MAX_DIAMETER,
  );
}

/** Merges the `sites` that would overlap at `scale`, and joins the clusters that `moves` connect. */
export function* layOutSites(
  sites: readonly CountedSite[],
  moves: readonly Move[],
  scale: number,
): ChunkedTask<SiteLayout> {
  const projectTask = mapInBatches(
    sites,
    (site) => ({ site, point: projectCoordinates(site.location) }),
    BATCH_SIZE,
  );
  const items = yield* scaleProgress(projectTask, 0, 0.1);
  const radius = sites.length <= MAX_SPARSE_SITE_COUNT ? SPARSE_CLUSTER_RADIUS : CLUSTER_RADIUS;
  const groups = yield* scaleProgress(clusterPoints(items, radius / scale), 0.1, 0.4);

  const clusters: SiteCluster[] = [];
  const pointsBySite = new Map<MapSite, Point>();
  for (const [index, group] of groups.entries()) {
    const [{ site: mainSite, point }] = group;
    const groupSites = group.map(({ site }) => site);
    for (const site of groupSites) pointsBySite.set(site, point);
    const progress = 0.4 + (0.5 * index) / groups.length;
    const personCount = yield* scaleProgress(countPeople(groupSites), progress, progress);
    clusters.push({ point, mainSite, sites: groupSites, personCount });
  }

  const arcsByCurve = new Map<string, MapArc>();
  const arcTask = forEachInBatches(
    moves,
    ({ origin, destination }) => {
      const start = pointsBySite.get(origin);
      const end = pointsBySite.get(destination);
      if (!start || !end || start === end || arcsByCurve.size === MAX_ARC_COUNT) return;
      const arc = createArc(start, end, scale);
      arcsByCurve.set(arc.curve, arc);
    },
    BATCH_SIZE,
  );
  yield* scaleProgress(arcTask, 0.9, 1);
  return { clusters, arcs: [...arcsByCurve.values()] };
}

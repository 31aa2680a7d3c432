import { NODE_SIZE } from './FamilyChart';
import type { Row, RowFamily, RowNode } from './Row';

/** Adjacent groups that move as one, by the mean of the offsets that restore their positions. */
interface Cluster {
  readonly groupCount: number;
  readonly offset: number;
}

export function createSortedRow(nodes: RowNode[], families: RowFamily[]): Row {
  return {
    nodes: nodes.sort((first, second) => first.x - second.x),
    families: families.sort((first, second) => first.stemX - second.stemX),
  };
}

export function moveRow(row: Row, offset: number): void {
  for (const node of row.nodes) node.x += offset;
  for (const family of row.families) family.stemX += offset;
}

/** Moves `groups` so that each follows the previous one at a distance of `gap`, and joins them. */
export function packGroups(groups: readonly Row[], gap: number): Row {
  let nextX = 0;
  for (const group of groups) {
    moveRow(group, nextX - getFirstX(group));
    nextX = getLastX(group) + NODE_SIZE.width + gap;
  }
  return {
    nodes: groups.flatMap((group) => group.nodes),
    families: groups.flatMap((group) => group.families),
  };
}

/**
 * Moves `groups` at least `gap` apart, in their order and with the least squared displacement,
 * and joins them. This is isotonic regression by the pool adjacent violators algorithm.
 */
export function separateGroups(groups: readonly Row[], gap: number): Row {
  const targets = groups.map((group) => ({ group, firstX: getFirstX(group) }));
  const row = packGroups(groups, gap);

  const clusters: Cluster[] = [];
  for (const { group, firstX } of targets) {
    appendCluster(clusters, { groupCount: 1, offset: firstX - getFirstX(group) });
  }

  let startIndex = 0;
  for (const { groupCount, offset } of clusters) {
    for (const group of groups.slice(startIndex, startIndex + groupCount)) {
      moveRow(group, Math.round(offset));
    }
    startIndex += groupCount;
  }
  return row;
}

/** Appends `newCluster`, merged with each preceding cluster that it would overlap. */
function appendCluster(clusters: Cluster[], newCluster: Cluster): void {
  let cluster = newCluster;
  let previous = clusters.at(-1);
  while (previous && previous.offset > cluster.offset) {
    const groupCount = previous.groupCount + cluster.groupCount;
    const offsetSum = previous.offset * previous.groupCount + cluster.offset * cluster.groupCount;
    cluster = { groupCount, offset: offsetSum / groupCount };
    clusters.pop();
    previous = clusters.at(-1);
  }
  clusters.push(cluster);
}

function getFirstX(row: Row): number {
  return row.nodes[0]?.x ?? 0;
}

function getLastX(row: Row): number {
  return row.nodes.at(-1)?.x ?? 0;
}

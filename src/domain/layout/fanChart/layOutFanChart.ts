import type { FanChart, FanGenerationCount, FanNode, FanSegment } from './FanChart';
import { getFanBounds, getFanSegments } from './fanSegments';
import { containsPolarPoint } from './polarGeometry';
import type { ParentSetIndexes } from '../../analysis/lineage/getFollowedParents';
import type { Point } from '../../model/geometry';
import type { Person } from '../../model/records';
import { collectAncestors } from '../ancestors/collectAncestors';

/** Lays out `focusPerson` at the centre of `generationCount` rings of ancestors. */
export function layOutFanChart(
  focusPerson: Person,
  generationCount: FanGenerationCount,
  parentSetIndexes?: ParentSetIndexes,
): FanChart {
  const ancestors = collectAncestors(focusPerson, generationCount, parentSetIndexes);
  const nodes: FanNode[] = [];
  const gaps: FanSegment[] = [];
  for (const segment of getFanSegments(generationCount)) {
    const ancestor = ancestors.get(segment.id);
    if (ancestor) nodes.push({ ...segment, ...ancestor });
    else gaps.push(segment);
  }

  const lineEnds = findLineEnds(nodes.filter((node) => node.generation < generationCount));
  const bounds = getFanBounds(generationCount);
  return { kind: 'fan', focusPerson, generationCount, nodes, gaps, lineEnds, bounds };
}

export function findFanNode(chart: FanChart, point: Point): FanNode | null {
  return chart.nodes.find((node) => containsPolarPoint(node.sector, point)) ?? null;
}

function findLineEnds(nodes: readonly FanNode[]): FanNode[] {
  const lineEndsByPerson = new Map<Person, FanNode>();
  for (const node of nodes) {
    const { father, mother } = node.parentStatuses;
    const isLineEnd = father !== 'known' || mother !== 'known';
    if (isLineEnd && !lineEndsByPerson.has(node.person)) lineEndsByPerson.set(node.person, node);
  }
  return [...lineEndsByPerson.values()];
}

import type { Point } from '../../model/geometry';
import { getMainParents } from '../../model/parents';
import type { Person } from '../../model/records';
import { extendRelation, type ChartNode } from '../Chart';
import type { FanChart, FanGenerationCount, FanNode, FanSegment, LineEnd } from './FanChart';
import { getFanBounds, getFanSegments } from './fanSegments';
import { containsPolarPoint } from './polarGeometry';

type Ancestor = Pick<ChartNode, 'person' | 'relation'>;

/** Lays out `focusPerson` at the centre of `generationCount` rings of ancestors. */
export function layOutFanChart(focusPerson: Person, generationCount: FanGenerationCount): FanChart {
  const ancestors = collectAncestors(focusPerson, generationCount);
  const nodes: FanNode[] = [];
  const gaps: FanSegment[] = [];
  for (const segment of getFanSegments(generationCount)) {
    const ancestor = ancestors.get(segment.id);
    if (ancestor) nodes.push({ ...segment, ...ancestor });
    else gaps.push(segment);
  }

  const lineEnds = nodes
    .filter((node) => node.generation < generationCount)
    .flatMap((node) => findLineEnd(node, ancestors) ?? []);
  const bounds = getFanBounds(generationCount);
  return { kind: 'fan', focusPerson, generationCount, nodes, gaps, lineEnds, bounds };
}

export function findFanNode(chart: FanChart, point: Point): FanNode | null {
  return chart.nodes.find((node) => containsPolarPoint(node.sector, point)) ?? null;
}

/** Returns the known ancestors by Ahnentafel number. `generationCount` bounds any cycle. */
function collectAncestors(focusPerson: Person, generationCount: number): Map<number, Ancestor> {
  const ancestors = new Map<number, Ancestor>([[1, { person: focusPerson, relation: null }]]);
  for (let id = 1; id < 2 ** generationCount; id++) {
    const child = ancestors.get(id);
    if (!child) continue;
    const { father, mother } = getMainParents(child.person);
    [father, mother].forEach((link, offset) => {
      if (!link) return;
      const relation = extendRelation(child, 'parent', link.pedigree);
      ancestors.set(2 * id + offset, { person: link.parent, relation });
    });
  }
  return ancestors;
}

function findLineEnd(node: FanNode, ancestors: ReadonlyMap<number, Ancestor>): LineEnd | null {
  const hasFather = ancestors.has(2 * node.id);
  const hasMother = ancestors.has(2 * node.id + 1);
  if (hasFather) return hasMother ? null : { ...node, missingParent: 'mother' };
  return { ...node, missingParent: hasMother ? 'father' : 'both' };
}

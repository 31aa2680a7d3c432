import type { Point } from '../../model/geometry';
import type { Person } from '../../model/records';
import { getPrimaryChildLink } from '../../model/relatives';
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
    const link = child && getPrimaryChildLink(child.person);
    if (!link) continue;
    const { husband, wife } = link.family;
    if (husband) {
      const relation = extendRelation(child, 'parent', link.husbandPedigree);
      ancestors.set(2 * id, { person: husband, relation });
    }
    if (wife) {
      const relation = extendRelation(child, 'parent', link.wifePedigree);
      ancestors.set(2 * id + 1, { person: wife, relation });
    }
  }
  return ancestors;
}

function findLineEnd(node: FanNode, ancestors: ReadonlyMap<number, Ancestor>): LineEnd | null {
  const husband = ancestors.get(2 * node.id)?.person;
  const wife = ancestors.get(2 * node.id + 1)?.person;
  if (husband && wife) return null;
  if (husband) return { ...node, missingParent: husband.sex === 'F' ? 'father' : 'mother' };
  if (wife) return { ...node, missingParent: wife.sex === 'M' ? 'mother' : 'father' };
  return { ...node, missingParent: 'both' };
}

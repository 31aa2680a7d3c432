import { buildRows } from './buildRows';
import {
  DEFAULT_DEPTH,
  type FamilyChart,
  type FamilyChartOptions,
  type FamilyNode,
  type NodeTag,
} from './FamilyChart';
import { listNodeTags } from './listNodeTags';
import { getNodeBounds, getTagCenter, PORTRAIT_TOP_DISTANCE } from './nodeGeometry';
import { routeHomePath } from './routeHomePath';
import { routeLinks, type Route } from './routeLinks';
import type { RowNode } from './Row';
import { stackRows, type StackedRow } from './stackRows';
import { encloseBounds, enclosePoints } from '../../model/geometry';
import type { Person } from '../../model/records';
import { getParents } from '../../model/relatives';
import type { ChartNode } from '../Chart';

const CONTINUATION_LENGTH = 9;

/** Lays out `focusPerson` with ancestors, descendants, siblings, and the spouses of them all. */
export function layOutFamilyChart(
  focusPerson: Person,
  options: FamilyChartOptions = DEFAULT_DEPTH,
): FamilyChart {
  const { homePerson = null } = options;
  const focusNode: RowNode = { person: focusPerson, relation: null, x: 0 };
  const { rows, isTruncated } = buildRows(focusNode, options);
  const tagsByNode = listNodeTags(rows, homePerson);
  const getTags = (node: RowNode): readonly NodeTag[] => tagsByNode.get(node) ?? [];
  const stackedRows = stackRows(rows, (node) => getTags(node).length);

  const nodes: FamilyNode[] = [];
  for (const row of stackedRows) {
    for (const rowNode of row.nodes) {
      const { person, relation, x } = rowNode;
      const center = { x, y: row.centerY };
      nodes.push(createNode({ id: nodes.length, person, relation, center }, getTags(rowNode)));
    }
  }
  const links = [
    ...stackedRows.slice(0, 1).flatMap(routeContinuations),
    ...stackedRows.flatMap(routeLinks),
    ...routeHomePath(stackedRows, focusNode, homePerson),
  ].map(({ kind, rowIndex, points }) => ({
    kind,
    rowIndex,
    points,
    bounds: enclosePoints(points),
  }));

  const itemBounds = nodes.map(getNodeBounds).concat(links.map((link) => link.bounds));
  const bounds = encloseBounds(itemBounds);
  return { kind: 'family', focusPerson, nodes, links, bounds, isTruncated };
}

function createNode(node: ChartNode, tags: readonly NodeTag[]): FamilyNode {
  const switchIndex = tags.findIndex((tag) => tag.kind === 'otherParents');
  return {
    ...node,
    isMarriedIn: node.relation?.kind === 'spouse',
    tags,
    parentSwitch:
      switchIndex < 0
        ? null
        : { ...node, center: getTagCenter(node.center, switchIndex), isParentSwitch: true },
  };
}

/** Returns a short line above each ancestor of the top row who has parents. */
function routeContinuations({ nodes, centerY, index }: StackedRow): Route[] {
  const y = centerY - PORTRAIT_TOP_DISTANCE;
  return nodes
    .filter(({ person, relation }) => relation?.kind === 'parent' && getParents(person).length > 0)
    .map(({ x }) => ({
      kind: 'birth',
      rowIndex: index,
      points: [
        { x, y: y - CONTINUATION_LENGTH },
        { x, y },
      ],
    }));
}

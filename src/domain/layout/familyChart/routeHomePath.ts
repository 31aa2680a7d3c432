import { getChildRoute, getSpouseRoute, getStemStart, type Route } from './routeLinks';
import type { RowFamily, RowNode } from './Row';
import type { StackedRow } from './stackRows';
import { appendToGroup } from '../../appendToGroup';
import type { Point } from '../../model/geometry';
import type { Person } from '../../model/records';

/** One step between two members of a family. */
interface PathStep {
  readonly row: StackedRow;
  readonly rowFamily: RowFamily;
  readonly fromNode: RowNode;
  readonly toNode: RowNode;
}

/** Retraces the links from `focusNode` to the nearest node of `homePerson`, if there is one. */
export function routeHomePath(
  rows: readonly StackedRow[],
  focusNode: RowNode,
  homePerson: Person | null,
): Route[] {
  if (!rows.some((row) => row.nodes.some((node) => node.person === homePerson))) return [];
  return findSteps(rows, focusNode, homePerson).map((step) => ({
    kind: 'homePath',
    rowIndex: step.row.index,
    points: routeStep(step),
  }));
}

/** A breadth-first search. A `Map` also iterates over the entries that the loop adds. */
function findSteps(
  rows: readonly StackedRow[],
  focusNode: RowNode,
  homePerson: Person | null,
): readonly PathStep[] {
  const unvisitedFamilies = new Map(
    rows.flatMap((row) => row.families.map((rowFamily) => [rowFamily, row] as const)),
  );
  const familiesByNode = new Map<RowNode, RowFamily[]>();
  for (const rowFamily of unvisitedFamilies.keys()) {
    for (const node of getMembers(rowFamily)) {
      appendToGroup(familiesByNode, node, rowFamily);
    }
  }

  const stepsByNode = new Map<RowNode, readonly PathStep[]>([[focusNode, []]]);
  for (const [fromNode, steps] of stepsByNode) {
    if (fromNode.person === homePerson) return steps;
    for (const rowFamily of familiesByNode.get(fromNode) ?? []) {
      const row = unvisitedFamilies.get(rowFamily);
      if (!row) continue;
      unvisitedFamilies.delete(rowFamily);
      for (const toNode of getMembers(rowFamily).filter((node) => node !== fromNode)) {
        stepsByNode.set(toNode, [...steps, { row, rowFamily, fromNode, toNode }]);
      }
    }
  }
  return [];
}

function getMembers({ partnerNode, spouseNode, children }: RowFamily): RowNode[] {
  return [partnerNode, spouseNode, ...children.map(({ node }) => node)].filter(
    (node) => node !== null,
  );
}

function routeStep({ row, rowFamily, fromNode, toNode }: PathStep): Point[] {
  const isChild = (node: RowNode): boolean =>
    node !== rowFamily.partnerNode && node !== rowFamily.spouseNode;

  /** Leads from the start of the stem, which it omits, to `node`. */
  function routeFromStem(node: RowNode): Point[] {
    if (isChild(node)) return getChildRoute(row, rowFamily, node);
    const spouseRoute = getSpouseRoute(row, rowFamily);
    return node === rowFamily.spouseNode
      ? spouseRoute.slice(-1)
      : spouseRoute.slice(0, -1).reverse();
  }

  const fromPoints = routeFromStem(fromNode);
  const toPoints = routeFromStem(toNode);
  // Two siblings are joined along their lane, without the stem.
  if (isChild(fromNode) && isChild(toNode)) {
    return [...fromPoints.slice(1).reverse(), ...toPoints.slice(1)];
  }
  return [...fromPoints.reverse(), getStemStart(row, rowFamily), ...toPoints];
}

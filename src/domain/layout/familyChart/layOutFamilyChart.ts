import { buildRows } from './buildRows';
import {
  DEFAULT_DEPTH,
  NODE_SIZE,
  type FamilyChart,
  type FamilyChartDepth,
  type FamilyLink,
  type FamilyNode,
} from './FamilyChart';
import { routeChildLinks, routeSpouseLink } from './routeLinks';
import { stackRows, type StackedRow } from './stackRows';
import { enclosePoints, expandBounds } from '../../model/geometry';
import type { ChildLink, Family, Person } from '../../model/records';

/** Lays out `focusPerson` with ancestors, descendants, siblings, and the spouses of them all. */
export function layOutFamilyChart(
  focusPerson: Person,
  depth: FamilyChartDepth = DEFAULT_DEPTH,
): FamilyChart {
  const rows = stackRows(buildRows(focusPerson, depth));
  const nodes = createNodes(rows);
  const links = rows.flatMap(createLinks);

  const centerBounds = enclosePoints(nodes.map((node) => node.center));
  const nodeBounds = expandBounds(centerBounds, NODE_SIZE.width / 2, NODE_SIZE.height / 2);
  const top = links.reduce((minY, link) => Math.min(minY, link.bounds.top), nodeBounds.top);
  return { kind: 'family', focusPerson, nodes, links, bounds: { ...nodeBounds, top } };
}

function createNodes(rows: readonly StackedRow[]): FamilyNode[] {
  const occurrenceCounts = new Map<Person, number>();
  for (const row of rows) {
    for (const { person } of row.nodes) {
      occurrenceCounts.set(person, (occurrenceCounts.get(person) ?? 0) + 1);
    }
  }
  const isHidden = (person: Person | null): boolean =>
    person !== null && !occurrenceCounts.has(person);
  const hasHiddenParent = ({ family }: ChildLink): boolean =>
    isHidden(family.husband) || isHidden(family.wife);
  const hasHiddenChild = (family: Family): boolean =>
    family.childLinks.some((link) => isHidden(link.child));

  const nodes: FamilyNode[] = [];
  for (const row of rows) {
    for (const { person, relation, x } of row.nodes) {
      nodes.push({
        id: nodes.length,
        person,
        relation,
        center: { x, y: row.centerY },
        occurrenceCount: occurrenceCounts.get(person) ?? 1,
        hasHiddenParents: person.familyAsChild.some(hasHiddenParent),
        hasHiddenChildren:
          relation?.kind !== 'parent' && person.familyAsSpouse.some(hasHiddenChild),
      });
    }
  }
  return nodes;
}

function createLinks(row: StackedRow, rowIndex: number): FamilyLink[] {
  const spouseRoutes = row.families.flatMap((rowFamily) =>
    routeSpouseLink(rowFamily, row.centerY, row.getArchY(rowFamily.archLevel)),
  );
  const childRoutes = row.lanes.flatMap(({ rowFamily, laneIndex }) =>
    routeChildLinks(rowFamily, row.centerY, row.getLaneY(laneIndex), row.childRowY),
  );
  return spouseRoutes
    .concat(childRoutes)
    .map(({ kind, points }) => ({ kind, rowIndex, points, bounds: enclosePoints(points) }));
}

import { createParentSelector } from '@/domain/layout/familyChart/createParentSelector';
import {
  DEFAULT_DEPTH,
  type FamilyChart,
  type FamilyChartDepth,
} from '@/domain/layout/familyChart/FamilyChart';
import { layOutFamilyChart } from '@/domain/layout/familyChart/layOutFamilyChart';
import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

interface SpecOptions extends Partial<FamilyChartDepth> {
  focusId?: string;
  homeId?: string;
  /** The focus person's. */
  parentSetIndex?: number;
}

export function layOutSpec(spec: TreeSpec, options: SpecOptions = {}) {
  const { focusId = 'focus', homeId, parentSetIndex = 0, ...depth } = options;
  const tree = buildTree(spec);
  const focusPerson = getPerson(tree, focusId);
  return layOutFamilyChart(focusPerson, {
    ...DEFAULT_DEPTH,
    ...depth,
    homePerson: homeId ? getPerson(tree, homeId) : null,
    selectParents: createParentSelector(new Map([[focusPerson, parentSetIndex]])),
  });
}

export function getNode(chart: FamilyChart, id: string) {
  const node = chart.nodes.find(({ person }) => person.xref === `@${id}@`);
  if (!node) throw new Error(`The chart has no node for id ${id}`);
  return node;
}

export function getIds(nodes: FamilyChart['nodes']) {
  return nodes.map((node) => node.person.givenName);
}

import { groupByBirthplace } from '@/domain/analysis/places/groupByBirthplace';
import type { FanNode } from '@/domain/layout/fanChart/FanChart';
import { formatPersonName } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import type { FanColorMode } from '@/storage/treeOptions';
import { SEX_COLOR_ROLES } from '@/theme/colors';
import type { ColorRole } from '@/theme/palettes';

export interface LegendEntry {
  readonly label: string;
  readonly color: ColorRole;
  readonly nodes: readonly FanNode[];
}

const NEUTRAL_COLOR: ColorRole = 'unknownSex';
const CATEGORY_COLORS: readonly ColorRole[] = ['category1', 'category2', 'category3', 'category4'];

/** Returns the colours in use, each with its nodes. `sourcedXrefs` is null until it is known. */
export function createFanLegend(
  nodes: readonly FanNode[],
  colorMode: FanColorMode,
  sourcedXrefs: ReadonlySet<string> | null,
): LegendEntry[] {
  const entryFactories: Record<FanColorMode, () => LegendEntry[]> = {
    line: () => createLineEntries(nodes),
    sex: () => createSexEntries(nodes),
    birthplace: () => createBirthplaceEntries(nodes),
    sources: () => (sourcedXrefs ? createSourceEntries(nodes, sourcedXrefs) : []),
  };
  return entryFactories[colorMode]().filter((entry) => entry.nodes.length > 0);
}

export function findLegendEntry(
  legend: readonly LegendEntry[],
  node: FanNode,
): LegendEntry | undefined {
  return legend.find((entry) => entry.nodes.includes(node));
}

/** A line is named by the nearest surname in it. */
function createLineEntries(nodes: readonly FanNode[]): LegendEntry[] {
  return CATEGORY_COLORS.flatMap((color, lineIndex) => {
    const lineNodes = nodes.filter((node) => node.lineIndex === lineIndex);
    const person = (lineNodes.find((node) => node.person.surname) ?? lineNodes[0])?.person;
    if (!person) return [];
    return { label: person.surname || formatPersonName(person), color, nodes: lineNodes };
  });
}

function createSexEntries(nodes: readonly FanNode[]): LegendEntry[] {
  return (['M', 'F', 'U'] as const).map((sex) => ({
    label: i18n.t(`fan:legend.sexes.${sex}`),
    color: SEX_COLOR_ROLES[sex],
    nodes: nodes.filter((node) => node.person.sex === sex),
  }));
}

function createBirthplaceEntries(nodes: readonly FanNode[]): LegendEntry[] {
  const groups = groupByBirthplace(nodes.map((node) => node.person));
  const ranks = new Map(
    groups.flatMap(({ people }, index) =>
      people.map((person) => [person, Math.min(index, CATEGORY_COLORS.length)] as const),
    ),
  );
  const selectNodes = (rank: number | undefined): FanNode[] =>
    nodes.filter((node) => ranks.get(node.person) === rank);
  return [
    ...CATEGORY_COLORS.map((color, rank) => ({
      label: groups[rank]?.name ?? '',
      color,
      nodes: selectNodes(rank),
    })),
    {
      label: i18n.t('fan:legend.otherPlace'),
      color: 'category5',
      nodes: selectNodes(CATEGORY_COLORS.length),
    },
    { label: i18n.t('fan:legend.noPlace'), color: NEUTRAL_COLOR, nodes: selectNodes(undefined) },
  ];
}

function createSourceEntries(
  nodes: readonly FanNode[],
  sourcedXrefs: ReadonlySet<string>,
): LegendEntry[] {
  const selectNodes = (hasSources: boolean): FanNode[] =>
    nodes.filter((node) => sourcedXrefs.has(node.person.xref) === hasSources);
  return [
    { label: i18n.t('fan:legend.hasSources'), color: 'category1', nodes: selectNodes(true) },
    { label: i18n.t('fan:legend.noSources'), color: 'warning', nodes: selectNodes(false) },
  ];
}

import type { Drawing } from '@/components/print/Drawing';
import { drawCaption } from '@/components/print/drawPerson';
import { createElement, type Markup } from '@/components/print/markup';
import type { PrintPrivacy } from '@/domain/analysis/privacy/createPrintPrivacy';
import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import type { ChartRelation } from '@/domain/layout/Chart';
import type { FanChart, FanNode } from '@/domain/layout/fanChart/FanChart';
import { fitFanCaption } from '@/domain/layout/fanChart/fitFanCaption';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import type { FanColorMode } from '@/storage/treeOptions';
import { getFanGapStyle, getFanSegmentStyle } from '@/theme/chartStyles';
import { LIGHT_PALETTE as palette } from '@/theme/palettes';

import { createFanLegend, findLegendEntry, type LegendEntry } from '../fan/createFanLegend';

/** Three lines, with the name at about 8 points. */
const MIN_LABEL_HEIGHT_POINTS = 30;
/** A label has as much text as the screen shows at this zoom. */
const LABEL_SCALE = 3;
const BIRTH_PARENT: ChartRelation = {
  kind: 'parent',
  pedigree: 'birth',
  linkCount: 1,
  relative: null,
};

export function createFanDrawing(
  chart: FanChart,
  colorMode: FanColorMode,
  sourcedXrefs: ReadonlySet<string> | null,
  privacy: PrintPrivacy,
): Drawing {
  const nodes = chart.nodes.map((node) => {
    const person = privacy.getPerson(node.person);
    const child =
      node.relation && chart.nodes.find(({ id }) => id === Math.floor(node.id / 2))?.person;
    const hidesLinkType = child && !privacy.getPerson(child).showsLinkTypes;
    return { ...node, person, relation: hidesLinkType ? BIRTH_PARENT : node.relation };
  });
  // A colour would disclose data about a hidden person.
  const legend = createFanLegend(
    nodes.filter((node) => !node.person.isHidden),
    colorMode,
    sourcedXrefs,
  );
  const focusPerson = privacy.getPerson(chart.focusPerson);
  return {
    title: !focusPerson.showsName
      ? i18n.t('print:page.fan')
      : i18n.t('print:page.fanOf', { name: formatPersonName(focusPerson) }),
    subtitle: joinDetails([
      formatLifeSpan(focusPerson),
      i18n.t('fan:generationCount', { count: chart.generationCount }),
    ]),
    legend,
    bounds: chart.bounds,
    minScale: MIN_LABEL_HEIGHT_POINTS / Math.min(...nodes.map((node) => node.labelBox.height)),
    drawContent: () => [
      ...chart.gaps.map((gap) =>
        createElement('path', { d: gap.path, ...getFanGapStyle(palette) }),
      ),
      ...nodes.flatMap((node) => drawNode(node, legend)),
    ],
  };
}

function drawNode(
  node: FanNode & { person: PrintablePerson },
  legend: readonly LegendEntry[],
): Markup[] {
  const style = getFanSegmentStyle(node, findLegendEntry(legend, node)?.color, palette);
  const { person, center, labelBox } = node;
  return [
    createElement('path', { d: node.path, ...style }),
    drawCaption(
      person,
      (caption) => fitFanCaption(caption, labelBox, LABEL_SCALE),
      center,
      labelBox.rotationDegrees,
    ),
  ];
}

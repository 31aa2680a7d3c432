import type { Drawing } from '@/components/print/Drawing';
import { drawCaption } from '@/components/print/drawPerson';
import { createElement, type Markup } from '@/components/print/markup';
import type { ChartPrivacy } from '@/domain/analysis/privacy/createChartPrivacy';
import type { FanChart, FanNode } from '@/domain/layout/fanChart/FanChart';
import { fitFanCaption } from '@/domain/layout/fanChart/fitFanCaption';
import { formatCaption } from '@/i18n/format/formatCaption';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import type { FanColorMode } from '@/storage/treeOptions';
import { getFanGapStyle, getFanSegmentStyle } from '@/theme/chartStyles';
import { LIGHT_PALETTE as palette } from '@/theme/palettes';

import { MAX_SCALE } from '../canvas/cameraPose';
import { createFanLegend, findLegendEntry, type LegendEntry } from '../fan/createFanLegend';

/** Three lines, with the name at about 8 points. */
const MIN_LABEL_HEIGHT_POINTS = 30;

export function createFanDrawing(
  chart: FanChart,
  colorMode: FanColorMode,
  sourcedXrefs: ReadonlySet<string> | null,
  privacy: ChartPrivacy,
): Drawing {
  const nodes = chart.nodes.map((node) => ({
    ...node,
    person: privacy.getPublicPerson(node.person),
    isHidden: privacy.isHidden(node.person),
  }));
  // A colour would disclose data about a hidden person.
  const legend = createFanLegend(
    nodes.filter((node) => !node.isHidden),
    colorMode,
    sourcedXrefs,
  );
  const focusPerson = privacy.getPublicPerson(chart.focusPerson);
  return {
    title: privacy.isHidden(chart.focusPerson)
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

/** The label is the one that the screen shows at its highest zoom. */
function drawNode(node: FanNode, legend: readonly LegendEntry[]): Markup[] {
  const style = getFanSegmentStyle(node, findLegendEntry(legend, node)?.color, palette);
  const lines = fitFanCaption(formatCaption(node.person), node.labelBox, MAX_SCALE);
  return [
    createElement('path', { d: node.path, ...style }),
    drawCaption(lines, node.center, node.labelBox.rotationDegrees),
  ];
}

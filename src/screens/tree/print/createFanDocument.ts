import { findSourcedXrefs } from '@/domain/analysis/evidence/findSourcedXrefs';
import type { FanSegment } from '@/domain/layout/fanChart/FanChart';
import { layOutFanChart } from '@/domain/layout/fanChart/layOutFanChart';
import { scaleProgress } from '@/domain/task/ChunkedTask';
import { mapInBatches } from '@/domain/task/mapInBatches';
import { i18n } from '@/i18n/i18n';
import { createPersonHeading, formatLifeLine } from '@/printing/people/createPersonHeading';
import { PERSON_BATCH_SIZE, type Figure, type PrintDocument } from '@/printing/PrintDocument';

import { drawFanCenter, drawSegment, drawSegmentLabel, getSegmentColor } from './drawFan';
import { listNonBirthParentIds } from './listNonBirthParentIds';
import type { TreeSelection } from './TreeSelection';
import { createFanLegend, findLegendEntry } from '../fan/createFanLegend';

const SEGMENT_BATCH_SIZE = 20;

export function createFanDocument({
  tree,
  focusPerson,
  options: { fanGenerationCount, fanColorMode },
  parentSetIndexes,
}: TreeSelection): PrintDocument {
  const chart = layOutFanChart(focusPerson, fanGenerationCount, parentSetIndexes);
  const people = chart.nodes.map((node) => node.person);
  return {
    people,
    *createContent({ privacy, showsPortraits }) {
      const sourcedXrefs =
        fanColorMode === 'sources'
          ? yield* scaleProgress(findSourcedXrefs(tree, people), 0, 0)
          : null;
      const ancestors = chart.nodes
        .filter((node) => node.generation > 0)
        .map((node) => ({ ...node, person: privacy.getPerson(node.person) }));
      // Any colour but that of the line would disclose something about a hidden person.
      const isByLine = fanColorMode === 'line';
      const coloredNodes = ancestors.filter((node) => isByLine || !node.person.isHidden);
      const legend = createFanLegend(coloredNodes, fanColorMode, sourcedXrefs);
      const dottedIds = listNonBirthParentIds(chart, privacy);

      function drawAncestor(node: (typeof ancestors)[number]): Figure {
        // A colour that the legend explains is the same in every ring.
        const fill = getSegmentColor(
          findLegendEntry(legend, node)?.color,
          isByLine ? node.generation : 1,
        );
        return drawSegment(node, fill, dottedIds.includes(node.id));
      }
      const drawGap = (gap: FanSegment): Figure => drawSegment(gap, 'none');
      const segments = yield* scaleProgress(
        mapInBatches(ancestors, drawAncestor, SEGMENT_BATCH_SIZE),
        0,
        0,
      );
      const gaps = yield* scaleProgress(
        mapInBatches(chart.gaps, drawGap, SEGMENT_BATCH_SIZE),
        0,
        0,
      );
      const labels = yield* mapInBatches(
        ancestors,
        (node) => drawSegmentLabel(node, node.person),
        PERSON_BATCH_SIZE,
      );
      const person = privacy.getPerson(focusPerson);
      const center = drawFanCenter(person, showsPortraits);
      return {
        heading: createPersonHeading('fan', person),
        body: {
          kind: 'drawing',
          background: [...gaps, ...segments],
          items: [center, ...labels],
          focusItem: center,
        },
        footnote: formatLifeLine(person),
        note: dottedIds.length > 0 ? i18n.t('print:page.dottedLink') : undefined,
        legend: isByLine
          ? []
          : legend.map(({ label, color }) => ({ label, color: getSegmentColor(color, 1) })),
        people: people.map(privacy.getPerson),
      };
    },
  };
}

import { layOutPedigreeChart } from '@/domain/layout/pedigreeChart/layOutPedigreeChart';
import type { PedigreeBox, PedigreeNode } from '@/domain/layout/pedigreeChart/PedigreeChart';
import { createBounds } from '@/domain/model/geometry';
import { mapInBatches } from '@/domain/task/mapInBatches';
import { formatNumber } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import { drawLinks } from '@/printing/drawLinks';
import { createPersonHeading, formatLifeLine } from '@/printing/people/createPersonHeading';
import {
  drawEmptyBox,
  drawPersonBox,
  drawTag,
  joinFigures,
  layOutSidePortrait,
} from '@/printing/people/drawPersonBox';
import { PERSON_BATCH_SIZE, type Figure, type PrintDocument } from '@/printing/PrintDocument';

import { getChildId, listNonBirthParentIds } from './listNonBirthParentIds';
import type { TreeSelection } from './TreeSelection';

const NUMBER_TAG_SIZE = { width: 32, height: 12 };

export function createPedigreeDocument({
  focusPerson,
  options: { pedigreeGenerationCount, showsAncestorNumbers },
  parentSetIndexes,
}: TreeSelection): PrintDocument {
  const chart = layOutPedigreeChart(focusPerson, pedigreeGenerationCount, parentSetIndexes);
  const people = chart.nodes.map((node) => node.person);
  return {
    people,
    *createContent({ privacy, showsPortraits }) {
      function drawNode(node: PedigreeNode): Figure {
        const { bounds, id, isLarge } = node;
        const box = drawPersonBox({
          person: privacy.getPerson(node.person),
          bounds,
          isOutlined: id === 1,
          ...(showsPortraits && isLarge && layOutSidePortrait(bounds)),
        });
        return showsAncestorNumbers ? joinFigures([box, drawNumber(node)]) : box;
      }

      const boxes = yield* mapInBatches(chart.nodes, drawNode, PERSON_BATCH_SIZE);
      const emptyBoxes = chart.gaps.map(({ status, role, bounds }) =>
        drawEmptyBox(i18n.t(`lineage:missingParent.${status}.${role}`), bounds),
      );
      // A link's `rowIndex` is the id of its child.
      const childIds = listNonBirthParentIds(chart, privacy).map(getChildId);
      const links = chart.links.map((link) =>
        childIds.includes(link.rowIndex) ? link : { ...link, kind: 'birth' as const },
      );
      const person = privacy.getPerson(focusPerson);
      return {
        heading: createPersonHeading('pedigree', person),
        note: childIds.length > 0 ? i18n.t('print:page.dottedLink') : undefined,
        body: {
          kind: 'drawing',
          background: drawLinks(links),
          items: [...boxes, ...emptyBoxes],
          focusItem: boxes[chart.nodes.findIndex(({ id }) => id === 1)],
        },
        footnote: formatLifeLine(person),
        people: people.map(privacy.getPerson),
      };
    },
  };
}

/** The number is on the left end of the box's top edge. */
function drawNumber({ id, bounds }: PedigreeBox): Figure {
  const center = { x: bounds.left + 4, y: bounds.top };
  return drawTag(formatNumber(id), createBounds(center, NUMBER_TAG_SIZE));
}

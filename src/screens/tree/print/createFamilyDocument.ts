import type { ParentSetIndexes } from '@/domain/analysis/lineage/getFollowedParents';
import type { PrintPrivacy } from '@/domain/analysis/privacy/createPrintPrivacy';
import { NODE_SIZE, type FamilyNode } from '@/domain/layout/familyChart/FamilyChart';
import { layOutFamilyChart } from '@/domain/layout/familyChart/layOutFamilyChart';
import {
  getNodeBounds,
  getPortraitBounds,
  getTagCenter,
  TAG_HEIGHT,
} from '@/domain/layout/familyChart/nodeGeometry';
import { createBounds } from '@/domain/model/geometry';
import { getParentSets, getSetLinks, type ParentSet } from '@/domain/model/parents';
import { mapInBatches } from '@/domain/task/mapInBatches';
import { drawLinks } from '@/printing/drawLinks';
import { createPersonHeading, formatLifeLine } from '@/printing/people/createPersonHeading';
import { drawPersonBox, drawTag, joinFigures } from '@/printing/people/drawPersonBox';
import {
  PERSON_BATCH_SIZE,
  type ContentOptions,
  type Figure,
  type PrintDocument,
} from '@/printing/PrintDocument';

import type { TreeSelection } from './TreeSelection';
import { formatNodeTag } from '../family/formatNodeTag';

const TAG_FRAME_SIZE = { width: NODE_SIZE.width + 6, height: TAG_HEIGHT - 2 };
/** With these, eight great-grandparents fit the width of A4. */
const FONT_SIZES = { name: 12, detail: 11 };

export function createFamilyDocument({
  focusPerson,
  options: { generationsUp, generationsDown },
  parentSetIndexes,
}: TreeSelection): PrintDocument {
  const depth = { generationsUp, generationsDown };
  const screenChart = layOutFamilyChart(focusPerson, { ...depth, parentSetIndexes });
  return {
    people: screenChart.nodes.map((node) => node.person),
    *createContent(contentOptions) {
      const { privacy } = contentOptions;
      const person = privacy.getPerson(focusPerson);
      // The order and the lines of the screen's chart would disclose births and adoptions.
      const { nodes, links } = layOutFamilyChart(person, {
        ...depth,
        parentSetIndexes: mapParentSetIndexes(parentSetIndexes, privacy),
      });
      yield 0;
      const drawItem = (node: FamilyNode): Figure => drawNode(node, contentOptions);
      const items = yield* mapInBatches(nodes, drawItem, PERSON_BATCH_SIZE);
      return {
        heading: createPersonHeading('family', person),
        body: { kind: 'drawing', background: drawLinks(links), items },
        footnote: formatLifeLine(person),
        people: nodes.map((node) => privacy.getPerson(node.person)),
      };
    },
  };
}

/** Returns the same choices for the printable people, whose sets can be in another order. */
function mapParentSetIndexes(indexes: ParentSetIndexes, privacy: PrintPrivacy): ParentSetIndexes {
  const entries = [...indexes].map(([person, index]) => {
    const chosenKey = getSetKey(getParentSets(person)[index]);
    const printablePerson = privacy.getPerson(person);
    const printableIndex = getParentSets(printablePerson).map(getSetKey).indexOf(chosenKey);
    return [printablePerson, Math.max(printableIndex, 0)] as const;
  });
  return new Map(entries);
}

function getSetKey(set: ParentSet | undefined): string {
  const links = set ? getSetLinks(set) : [];
  return String(links.map(({ parent }) => parent.index).sort());
}

function drawNode(node: FamilyNode, { privacy, showsPortraits }: ContentOptions): Figure {
  const boxBounds = createBounds(node.center, NODE_SIZE);
  const portraitBounds = getPortraitBounds(node);
  // Without a portrait, the box grows to where the link from above ends.
  const geometry = showsPortraits
    ? {
        bounds: boxBounds,
        portraitBounds,
        textBounds: { ...boxBounds, top: portraitBounds.bottom },
      }
    : { bounds: { ...boxBounds, top: getNodeBounds(node).top } };
  const box = drawPersonBox({
    ...geometry,
    person: privacy.getPerson(node.person),
    fontSizes: FONT_SIZES,
    isOutlined: node.relation === null,
    isMarriedIn: node.isMarriedIn,
  });
  // "Other parents" is a button of the screen.
  const tags = node.tags
    .filter((tag) => tag.kind !== 'otherParents')
    .map((tag, index) => {
      const { x, y } = getTagCenter(node.center, index);
      return drawTag(formatNodeTag(tag), createBounds({ x, y: y + 1 }, TAG_FRAME_SIZE));
    });
  return joinFigures([box, ...tags]);
}

import type { PrintPrivacy } from '@/domain/analysis/privacy/createPrintPrivacy';
import {
  createParentSelector,
  type ParentSelector,
} from '@/domain/layout/familyChart/createParentSelector';
import { NODE_SIZE, type FamilyNode } from '@/domain/layout/familyChart/FamilyChart';
import { layOutFamilyChart } from '@/domain/layout/familyChart/layOutFamilyChart';
import {
  getNodeBounds,
  getPortraitBounds,
  getTagCenter,
  TAG_HEIGHT,
} from '@/domain/layout/familyChart/nodeGeometry';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { createBounds } from '@/domain/model/geometry';
import type { Person } from '@/domain/model/records';
import { getChildren, getParents, type ParentLink } from '@/domain/model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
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
  tree,
  focusPerson,
  options: { generationsUp, generationsDown },
  parentSetIndexes,
}: TreeSelection): PrintDocument {
  const depth = { generationsUp, generationsDown };
  const selectParents = createParentSelector(parentSetIndexes);
  const screenChart = layOutFamilyChart(focusPerson, { ...depth, selectParents });
  const people = screenChart.nodes.map((node) => node.person);
  return {
    people,
    *createContent(contentOptions) {
      const { privacy } = contentOptions;
      const person = privacy.getPerson(focusPerson);
      yield* scaleProgress(readRelatives(people, privacy), 0, 0);
      // The order and the lines of the screen's chart would disclose births and adoptions.
      const { nodes, links } = layOutFamilyChart(person, {
        ...depth,
        selectParents: createPrintableSelector(tree, selectParents, privacy),
      });
      yield 0;
      const drawItem = (node: FamilyNode): Figure => drawNode(node, contentOptions);
      const items = yield* mapInBatches(nodes, drawItem, PERSON_BATCH_SIZE);
      const focusItem = items[nodes.findIndex(({ relation }) => relation === null)];
      return {
        heading: createPersonHeading('family', person),
        body: { kind: 'drawing', background: drawLinks(links), items, focusItem },
        footnote: formatLifeLine(person),
        people: nodes.map((node) => privacy.getPerson(node.person)),
      };
    },
  };
}

/** The layout is one step, and it would read the record of every relative whom a tag counts. */
function readRelatives(people: readonly Person[], privacy: PrintPrivacy): ChunkedTask<void> {
  function readRecords(person: Person): void {
    getChildren(privacy.getPerson(person));
    getParents(privacy.getPerson(person));
  }
  return forEachInBatches(people, readRecords, PERSON_BATCH_SIZE);
}

/**
 * Returns a selector for printable people that follows `selectParents`. Their own sets can differ:
 * without link types, a stepfather ranks like a birth father.
 */
function createPrintableSelector(
  tree: FamilyTree,
  selectParents: ParentSelector,
  privacy: PrintPrivacy,
): ParentSelector {
  return (person) => {
    const parents = selectParents(tree.people[person.index] ?? person);
    const { showsLinkTypes } = privacy.getPerson(person);
    const copyLink = (link: ParentLink | null): ParentLink | null =>
      link && {
        parent: privacy.getPerson(link.parent),
        family: privacy.getFamily(link.family),
        pedigree: showsLinkTypes ? link.pedigree : 'birth',
      };
    return parents && { father: copyLink(parents.father), mother: copyLink(parents.mother) };
  };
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
      const text = formatNodeTag(tag, node.person.sex);
      return drawTag(text, createBounds({ x, y: y + 1 }, TAG_FRAME_SIZE));
    });
  return joinFigures([box, ...tags]);
}

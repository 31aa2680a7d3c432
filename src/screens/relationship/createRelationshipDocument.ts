import type { PrintPrivacy } from '@/domain/analysis/privacy/createPrintPrivacy';
import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import type { Relationship, RelationshipSide } from '@/domain/analysis/relationship/Relationship';
import { layOutRelationshipPath } from '@/domain/layout/relationshipPath/layOutRelationshipPath';
import type { PathNode } from '@/domain/layout/relationshipPath/RelationshipPath';
import { createBounds } from '@/domain/model/geometry';
import type { Person } from '@/domain/model/records';
import { mapInBatches } from '@/domain/task/mapInBatches';
import {
  formatCompactRelationshipLabel,
  formatCompactRelationshipSentence,
} from '@/i18n/format/formatRelationship';
import { formatPersonName } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import { drawLinks } from '@/printing/drawLinks';
import {
  drawEmptyBox,
  drawPersonBox,
  drawTag,
  joinFigures,
  layOutSidePortrait,
} from '@/printing/people/drawPersonBox';
import {
  PERSON_BATCH_SIZE,
  type Figure,
  type Heading,
  type PrintDocument,
} from '@/printing/PrintDocument';

const PATH_WIDTH = 460;
const NODE_HEIGHT = 64;
const TAG_SIZE = { width: 80, height: 14 };

export function createRelationshipDocument(original: Relationship): PrintDocument {
  const people = listPathPeople(original);
  return {
    people,
    namedPair: [original.first.person, original.second.person],
    *createContent({ privacy, showsPortraits }) {
      const relationship = {
        first: getPrintableSide(original.first, privacy),
        second: getPrintableSide(original.second, privacy),
        commonAncestors: original.commonAncestors.map(privacy.getPerson),
        isHalf: original.isHalf,
      };
      const first = privacy.getPerson(original.first.person);
      const second = privacy.getPerson(original.second.person);

      function drawNode(node: PathNode): Figure {
        const { bounds, isEndpoint } = node;
        if (!node.person)
          return drawEmptyBox(i18n.t('relationship:path.unrecordedParents'), bounds);
        const person = privacy.getPerson(node.person);
        const box = drawPersonBox({
          person,
          bounds,
          isOutlined: isEndpoint,
          overline: node.relationship ? formatCompactRelationshipLabel(node.relationship) : '',
          ...(showsPortraits && layOutSidePortrait(bounds)),
        });
        if (!isEndpoint || person.showsName) return box;
        const tagFrame = createBounds(
          { x: bounds.right - TAG_SIZE.width / 2, y: bounds.top },
          TAG_SIZE,
        );
        const tag = drawTag(formatName(person, person === first ? 'first' : 'second'), tagFrame);
        return joinFigures([box, tag]);
      }

      const { nodes, links } = layOutRelationshipPath(relationship, PATH_WIDTH, NODE_HEIGHT);
      const items = yield* mapInBatches(nodes, drawNode, PERSON_BATCH_SIZE);
      return {
        heading: createHeading(relationship, first, second),
        body: { kind: 'drawing', background: drawLinks(links), items },
        people: people.map(privacy.getPerson),
      };
    },
  };
}

function listPathPeople({ first, second, commonAncestors }: Relationship): Person[] {
  const linePeople = [...first.line, ...second.line].map((member) => member.person);
  return [first.person, second.person, ...linePeople, ...commonAncestors];
}

function getPrintableSide(side: RelationshipSide, { getPerson }: PrintPrivacy): RelationshipSide {
  return {
    person: getPerson(side.person),
    spouse: side.spouse && getPerson(side.spouse),
    line: side.line.map((member) => {
      const person = getPerson(member.person);
      return { person, pedigree: person.showsLinkTypes ? member.pedigree : 'birth' };
    }),
  };
}

/** A hidden person is "Person A" or "Person B", in the sentence and on their box. */
function formatName(person: PrintablePerson, position: 'first' | 'second'): string {
  return person.showsName
    ? formatPersonName(person)
    : i18n.t(`print:relationship.${position}Hidden`);
}

function createHeading(
  relationship: Relationship,
  first: PrintablePerson,
  second: PrintablePerson,
): Heading {
  const names = { first: formatName(first, 'first'), second: formatName(second, 'second') };
  const subtitle = formatCompactRelationshipSentence(relationship, names);
  if (first.showsName && second.showsName) {
    const title = i18n.t('print:relationship.pair', names);
    return { title, overline: i18n.t('print:relationship.overline'), headline: title, subtitle };
  }
  return {
    title: i18n.t('print:relationship.unnamed'),
    overline: i18n.t('print:relationship.unnamedOverline'),
    headline: formatCompactRelationshipLabel(relationship),
    subtitle,
  };
}

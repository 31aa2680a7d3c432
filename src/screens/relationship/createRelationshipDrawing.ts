import type { Drawing } from '@/components/print/Drawing';
import { drawPersonBox, drawPlaceholderBox, MIN_BOX_SCALE } from '@/components/print/drawPerson';
import { createElement, type Markup } from '@/components/print/markup';
import type { PrintPrivacy } from '@/domain/analysis/privacy/createPrintPrivacy';
import { getKinshipChain } from '@/domain/analysis/relationship/getKinshipChain';
import type { Relationship, RelationshipSide } from '@/domain/analysis/relationship/Relationship';
import { createRoundedPath } from '@/domain/layout/createRoundedPath';
import { layOutRelationshipPath } from '@/domain/layout/relationshipPath/layOutRelationshipPath';
import type { PathNode } from '@/domain/layout/relationshipPath/RelationshipPath';
import { formatPossessedChain } from '@/i18n/format/formatRelationship';
import { formatPersonName } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import { getLinkStyle } from '@/theme/chartStyles';
import { LIGHT_PALETTE } from '@/theme/palettes';

const PATH_WIDTH = 440;

export function createRelationshipDrawing(original: Relationship, privacy: PrintPrivacy): Drawing {
  const relationship = {
    first: getPrintableSide(original.first, privacy),
    second: getPrintableSide(original.second, privacy),
    commonAncestors: original.commonAncestors.map(privacy.getPerson),
    isHalf: original.isHalf,
  };
  const path = layOutRelationshipPath(relationship, PATH_WIDTH);
  return {
    ...formatHeadings(relationship, privacy),
    bounds: { left: 0, top: 0, right: path.width, bottom: path.height },
    minScale: MIN_BOX_SCALE,
    drawContent: () => [
      ...path.links.map(({ kind, points }) =>
        createElement('path', {
          d: createRoundedPath(points),
          ...getLinkStyle(kind, LIGHT_PALETTE),
        }),
      ),
      ...path.nodes.flatMap((node) => drawNode(node, privacy)),
    ],
  };
}

function drawNode({ person, bounds, isEndpoint }: PathNode, privacy: PrintPrivacy): Markup[] {
  return person
    ? drawPersonBox(privacy.getPerson(person), bounds, isEndpoint)
    : drawPlaceholderBox(i18n.t('relationship:path.unrecordedParents'), bounds);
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

function formatHeadings(
  relationship: Relationship,
  { getPerson }: PrintPrivacy,
): Pick<Drawing, 'title' | 'subtitle'> {
  const first = getPerson(relationship.first.person);
  const second = getPerson(relationship.second.person);
  const names = {
    first: first.showsName ? formatPersonName(first) : i18n.t('print:page.hiddenFirstPerson'),
    second: second.showsName ? formatPersonName(second) : i18n.t('print:page.hiddenSecondPerson'),
  };
  const terms = formatPossessedChain(getKinshipChain(relationship));
  return {
    title:
      first.showsName && second.showsName
        ? i18n.t('print:page.relationshipOf', names)
        : i18n.t('print:page.relationship'),
    subtitle: i18n.t('relationship:sentence', { ...names, relationship: terms }),
  };
}

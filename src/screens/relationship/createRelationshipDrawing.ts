import type { Drawing } from '@/components/print/Drawing';
import { drawPersonBox, drawPlaceholderBox, MIN_BOX_SCALE } from '@/components/print/drawPerson';
import { createElement, type Markup } from '@/components/print/markup';
import type { ChartPrivacy } from '@/domain/analysis/privacy/createChartPrivacy';
import { getKinshipChain } from '@/domain/analysis/relationship/getKinshipChain';
import { COUPLE_TERMS, type Kinship } from '@/domain/analysis/relationship/kinship';
import type { Relationship } from '@/domain/analysis/relationship/Relationship';
import { createRoundedPath } from '@/domain/layout/createRoundedPath';
import type { PathNode, RelationshipPath } from '@/domain/layout/relationshipPath/RelationshipPath';
import { formatPossessedChain } from '@/i18n/format/formatRelationship';
import { formatPersonName } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import { getLinkStyle } from '@/theme/chartStyles';
import { LIGHT_PALETTE } from '@/theme/palettes';

export function createRelationshipDrawing(
  relationship: Relationship,
  path: RelationshipPath,
  privacy: ChartPrivacy,
): Drawing {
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

function drawNode({ person, bounds, isEndpoint }: PathNode, privacy: ChartPrivacy): Markup[] {
  return person
    ? drawPersonBox(privacy.getPublicPerson(person), bounds, isEndpoint)
    : drawPlaceholderBox(i18n.t('relationship:path.unrecordedParents'), bounds);
}

function formatHeadings(
  relationship: Relationship,
  { isHidden }: ChartPrivacy,
): Pick<Drawing, 'title' | 'subtitle'> {
  const { first, second } = relationship;
  const names = {
    first: isHidden(first.person)
      ? i18n.t('print:page.hiddenFirstPerson')
      : formatPersonName(first.person),
    second: isHidden(second.person)
      ? i18n.t('print:page.hiddenSecondPerson')
      : formatPersonName(second.person),
  };
  // The terms describe the second person and both partners of each marriage on the path.
  const describedPeople = [
    first.spouse && first.person,
    first.spouse,
    second.spouse,
    second.person,
  ];
  const describesHiddenPerson = describedPeople.some((person) => person && isHidden(person));
  const chain = getKinshipChain(relationship);
  const terms = formatPossessedChain(describesHiddenPerson ? chain.map(removeDetails) : chain);
  return {
    title: [first.person, second.person].some(isHidden)
      ? i18n.t('print:page.relationship')
      : i18n.t('print:page.relationshipOf', names),
    subtitle: i18n.t('relationship:sentence', { ...names, relationship: terms }),
  };
}

/** Returns a term that reveals neither a sex nor a couple's status. */
function removeDetails(kinship: Kinship): Kinship {
  const isCoupleTerm = COUPLE_TERMS.some((term) => term === kinship.term);
  return { ...kinship, sex: 'U', term: isCoupleTerm ? 'partner' : kinship.term };
}

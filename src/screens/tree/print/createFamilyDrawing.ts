import type { Drawing } from '@/components/print/Drawing';
import { drawPersonBox, MIN_BOX_SCALE } from '@/components/print/drawPerson';
import { createElement, type Markup } from '@/components/print/markup';
import type { PrintPrivacy } from '@/domain/analysis/privacy/createPrintPrivacy';
import { createLinkPaths } from '@/domain/layout/familyChart/createLinkTiles';
import {
  LINK_KINDS,
  NODE_SIZE,
  type FamilyChart,
  type FamilyNode,
} from '@/domain/layout/familyChart/FamilyChart';
import { layOutFamilyChart } from '@/domain/layout/familyChart/layOutFamilyChart';
import { createBounds } from '@/domain/model/geometry';
import type { Person } from '@/domain/model/records';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import { getLinkStyle } from '@/theme/chartStyles';
import { LIGHT_PALETTE as palette } from '@/theme/palettes';

const BADGE_FONT_SIZE = 10;
const BADGE_INSET = 6;

/** The chart is laid out again, since its order and its lines would disclose births and adoptions. */
export function createFamilyDrawing(person: Person, privacy: PrintPrivacy): Drawing {
  const focusPerson = privacy.getPerson(person);
  const chart = layOutFamilyChart(focusPerson);
  const personCount = new Set(chart.nodes.map((node) => node.person)).size;
  return {
    title: !focusPerson.showsName
      ? i18n.t('print:page.family')
      : i18n.t('print:page.familyOf', { name: formatPersonName(focusPerson) }),
    subtitle: joinDetails([
      formatLifeSpan(focusPerson),
      i18n.t('personCount', { count: personCount }),
    ]),
    bounds: chart.bounds,
    minScale: MIN_BOX_SCALE,
    drawContent: () =>
      drawLinks(chart).concat(chart.nodes.flatMap((node) => drawNode(node, privacy))),
  };
}

function drawLinks({ links }: FamilyChart): Markup[] {
  const paths = createLinkPaths(links);
  return LINK_KINDS.map((kind) =>
    createElement('path', { d: paths[kind], ...getLinkStyle(kind, palette) }),
  );
}

function drawNode(node: FamilyNode, privacy: PrintPrivacy): Markup[] {
  const bounds = createBounds(node.center, NODE_SIZE);
  const box = drawPersonBox(privacy.getPerson(node.person), bounds, node.relation === null);
  if (node.occurrenceCount === 1) return box;
  const badge = createElement(
    'text',
    {
      x: bounds.right - BADGE_INSET,
      y: bounds.top + BADGE_INSET + BADGE_FONT_SIZE,
      textAnchor: 'end',
      fontSize: BADGE_FONT_SIZE,
      fontWeight: 700,
      fill: palette.primary,
    },
    [i18n.t('tree:node.occurrenceBadge', { count: node.occurrenceCount })],
  );
  return [...box, badge];
}

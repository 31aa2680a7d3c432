import { listParents } from '@/domain/analysis/person/listParents';
import { listShareableEvents } from '@/domain/analysis/person/listShareableEvents';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Pedigree, Person } from '@/domain/model/records';
import {
  getChildLinksInBirthOrder,
  getFamiliesInMarriageOrder,
  getPedigreeToParent,
  getSpouseInFamily,
} from '@/domain/model/relatives';
import { formatDateAndPlace } from '@/i18n/format/formatDateAndPlace';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

import { formatLifeEventTitle } from './formatLifeEventTitle';

/** Returns the plain text that Share and Copy summary send, without the user's note. */
export function formatPersonSummary(tree: FamilyTree, person: Person): string {
  const families = getFamiliesInMarriageOrder(person);
  const eventLines = listShareableEvents(tree, person).map((event) =>
    joinDetails([formatLifeEventTitle(person, event), formatDateAndPlace(event)]),
  );
  const parentLines = listParents(person).map(({ parent, pedigree }) =>
    formatRelative(parent, 'parent', pedigree),
  );
  const spouses = new Set(families.flatMap((family) => getSpouseInFamily(person, family) ?? []));
  const childLines = families
    .flatMap(getChildLinksInBirthOrder)
    .map((link) => formatRelative(link.child, 'child', getPedigreeToParent(link, person)));

  const paragraphs = [
    `${formatPersonName(person)}\n${formatLifeSpan(person)}`.trim(),
    formatList(i18n.t('person:sections.lifeEvents'), eventLines),
    formatList(i18n.t('person:sections.parents'), parentLines),
    formatList(i18n.t('person:sections.spouses'), [...spouses].map(formatPersonName)),
    formatList(i18n.t('person:sections.children'), childLines),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

export function appendUserNote(summary: string, userNote: string): string {
  return `${summary}\n\n${i18n.t('person:share.noteHeading')}\n${userNote}`;
}

function formatRelative(relative: Person, role: 'parent' | 'child', pedigree: Pedigree): string {
  const name = formatPersonName(relative);
  if (pedigree === 'birth') return name;
  const roleLabel = i18n.t(`person:roles.${role}.${pedigree}.${relative.sex}`);
  return joinDetails([name, roleLabel]);
}

function formatList(heading: string, lines: readonly string[]): string {
  return lines.length === 0 ? '' : [heading].concat(lines).join('\n• ');
}

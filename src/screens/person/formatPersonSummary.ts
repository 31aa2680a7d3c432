import { listRelativeGroups, type Relative } from '@/domain/analysis/person/listRelativeGroups';
import { listShareableEvents } from '@/domain/analysis/person/listShareableEvents';
import { removeContactDetails } from '@/domain/analysis/privacy/contactDetails';
import { getSpouseKinship } from '@/domain/analysis/relationship/kinship';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { getCoupleStatus } from '@/domain/model/unions';
import { formatDateAndPlace } from '@/i18n/format/formatDateAndPlace';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

import { formatLifeEventTitle } from './formatLifeEventTitle';
import { formatRelativeRole } from './formatRelatives';

/** Returns the plain text that Share and Copy summary send, without the user's note. */
export function formatPersonSummary(tree: FamilyTree, person: Person): string {
  const events = listShareableEvents(tree, person);
  const lifeSpan = formatLifeSpan({
    ...person,
    events: events.filter(({ owner }) => owner === person),
  });
  const eventLines = events.map((event) =>
    joinDetails([formatLifeEventTitle(person, event), formatDateAndPlace(event)]),
  );
  const relatives = listRelativeGroups(person).flatMap((group) => group.relatives);
  const hasPartner = relatives.some(
    (relative) =>
      relative.role === 'spouse' && !getCoupleStatus(person, relative.person).isMarriage,
  );

  /** A spouse of two family records is listed once. */
  function formatRelatives(role: Relative['role']): string[] {
    const entries = relatives
      .filter((relative) => relative.role === role)
      .map((relative) => [relative.person, formatRelative(person, relative)] as const);
    return [...new Map(entries).values()];
  }

  const paragraphs = [
    `${formatPersonName(person)}\n${lifeSpan}`.trim(),
    formatBulletList(i18n.t('person:sections.lifeEvents'), eventLines),
    formatBulletList(i18n.t('person:sections.parents'), formatRelatives('parent')),
    formatBulletList(
      i18n.t(hasPartner ? 'person:sections.spousesAndPartners' : 'person:sections.spouses'),
      formatRelatives('spouse'),
    ),
    formatBulletList(i18n.t('person:sections.children'), formatRelatives('child')),
  ];
  // The events are scrubbed already, but a name can hold contact details too.
  return removeContactDetails(paragraphs.filter(Boolean).join('\n\n'));
}

export function appendUserNote(summary: string, userNote: string): string {
  return `${summary}\n\n${i18n.t('person:share.noteHeading')}\n${userNote}`;
}

/** Adds the role unless it is that of a birth parent, a birth child or a spouse. */
function formatRelative(subject: Person, relative: Relative): string {
  const name = formatPersonName(relative.person);
  const hasDefaultRole =
    'pedigree' in relative
      ? relative.pedigree === 'birth'
      : getSpouseKinship(subject, relative.person).term === 'spouse';
  return hasDefaultRole ? name : joinDetails([name, formatRelativeRole(subject, relative)]);
}

function formatBulletList(heading: string, lines: readonly string[]): string {
  return lines.length === 0 ? '' : [heading].concat(lines).join('\n• ');
}

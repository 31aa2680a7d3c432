import type { PersonEvidence } from '@/domain/analysis/evidence/readPersonEvidence';
import { getEventDate } from '@/domain/model/events';
import type { GedNode } from '@/domain/model/GedNode';
import type { Person } from '@/domain/model/records';
import { getSpouseInFamily } from '@/domain/model/relatives';

import { i18n } from '../i18n';
import { formatDateYear } from './formatDate';
import { formatEventTypeWithRank } from './formatEvent';
import { formatFamilyHeading } from './formatEvidence';
import { formatPersonName, joinDetails } from './formatText';

interface CitedFact {
  /** Such as "Marriage". */
  readonly label: string;
  /** Such as "Marriage · 1904 · John Smith". */
  readonly heading: string;
  readonly citationNodes: readonly GedNode[];
}

/** Returns everything of `person` that has citations: events, then records, then names. */
export function formatCitedFacts(person: Person, evidence: PersonEvidence): CitedFact[] {
  const events = evidence.citedEvents.map(({ event, citationNodes }) => {
    const label = formatEventTypeWithRank(event);
    const spouse = event.owner.kind === 'family' ? getSpouseInFamily(person, event.owner) : null;
    const year = formatDateYear(getEventDate(event));
    const heading = joinDetails([label, year, spouse && formatPersonName(spouse)]);
    return { label, heading, citationNodes };
  });
  const records = evidence.records.map(({ record, citationNodes }) => {
    const label =
      record.kind === 'person'
        ? i18n.t('sources:evidence.personHeading')
        : formatFamilyHeading(person, record);
    return { label, heading: label, citationNodes };
  });
  const names = evidence.names.map(({ text, citationNodes }) => ({
    label: i18n.t('sources:source.nameSubject'),
    heading: i18n.t('sources:evidence.nameHeading', { name: text }),
    citationNodes,
  }));
  return [...events, ...records, ...names].filter(({ citationNodes }) => citationNodes.length > 0);
}

import { findCitationNodes } from '@/domain/analysis/evidence/findCitationNodes';
import type { EventEvidence } from '@/domain/analysis/evidence/readEventEvidence';
import type { PersonEvidence } from '@/domain/analysis/evidence/readPersonEvidence';
import type { GedNode } from '@/domain/model/GedNode';
import type { Family, Person } from '@/domain/model/records';
import { getSpouseInFamily } from '@/domain/model/relatives';
import { formatPersonName } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

import type { EvidenceRow } from './EvidenceList';

export function buildEventRows({ versions }: EventEvidence): EvidenceRow[] {
  return versions.flatMap((version, index): EvidenceRow[] => {
    const factRow: EvidenceRow = { kind: 'fact', version };
    if (versions.length === 1) {
      return [
        factRow,
        ...buildCitationRows(i18n.t('sources:evidence.citations'), version.citationNodes),
      ];
    }
    const number = index + 1;
    const title = i18n.t('sources:evidence.version', { number });
    const detail = index === 0 ? i18n.t('sources:evidence.preferred') : undefined;
    const citationsTitle = i18n.t('sources:evidence.versionCitations', { number });
    return [
      { kind: 'heading', title, detail },
      factRow,
      ...buildCitationRows(citationsTitle, version.citationNodes),
    ];
  });
}

export function buildPersonRows(person: Person, evidence: PersonEvidence): EvidenceRow[] {
  const nameRows = evidence.names.flatMap(({ text, node }) => {
    const citationNodes = findCitationNodes(node);
    const title = i18n.t('sources:evidence.nameHeading', { name: text });
    return citationNodes.length > 0 ? buildCitationRows(title, citationNodes) : [];
  });
  const recordRows = evidence.recordCitations.flatMap(({ record, citationNodes }) =>
    buildCitationRows(formatRecordHeading(person, record), citationNodes),
  );
  return [...recordRows, ...nameRows];
}

function buildCitationRows(title: string, nodes: readonly GedNode[]): EvidenceRow[] {
  if (nodes.length === 0) return [{ kind: 'heading', title }, { kind: 'uncited' }];
  const detail = i18n.t('sources:citationCount', { count: nodes.length });
  const citationRows = nodes.map((node): EvidenceRow => ({ kind: 'citation', node }));
  return [{ kind: 'heading', title, detail }, ...citationRows];
}

function formatRecordHeading(person: Person, record: Person | Family): string {
  if (record.kind === 'person') return i18n.t('sources:evidence.personHeading');
  const spouse = getSpouseInFamily(person, record);
  if (!spouse) return i18n.t('sources:evidence.familyHeading');
  return i18n.t('sources:evidence.familyHeadingWithSpouse', { name: formatPersonName(spouse) });
}

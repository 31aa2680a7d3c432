import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { AssociationRow } from '@/components/evidence/AssociationRow';
import { CitationCount } from '@/components/evidence/CitationCount';
import { ListRow } from '@/components/ListRow';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import { TaskResult } from '@/components/TaskResult';
import { useExpandableList } from '@/components/useExpandableList';
import { findCitationNodes } from '@/domain/analysis/evidence/findCitationNodes';
import {
  readPersonEvidence,
  type PersonEvidence,
} from '@/domain/analysis/evidence/readPersonEvidence';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { formatNameKind } from '@/i18n/format/formatEvidence';

const INITIAL_ROW_COUNT = 6;

interface PersonEvidenceSectionsProps {
  readonly tree: FamilyTree;
  readonly person: Person;
}

interface EvidenceSectionProps {
  readonly xref: string;
  readonly evidence: PersonEvidence;
}

/** The sections of Person details for names, associated people, sources and the raw record. */
export function PersonEvidenceSections({ tree, person }: PersonEvidenceSectionsProps): ReactNode {
  const { t } = useTranslation('sources');
  const state = useChunkedTask(useCallback(() => readPersonEvidence(tree, person), [tree, person]));
  return (
    <TaskResult state={state} progressLabel={t('reading')}>
      {(evidence) => (
        <>
          <NamesSection xref={person.xref} evidence={evidence} />
          <AssociatesSection evidence={evidence} />
          <SourcesSection xref={person.xref} evidence={evidence} />
        </>
      )}
    </TaskResult>
  );
}

function NamesSection({ xref, evidence: { names } }: EvidenceSectionProps): ReactNode {
  const { t } = useTranslation('sources');
  const navigation = useAppNavigation();
  const { visibleItems, showMoreButton } = useExpandableList(names, INITIAL_ROW_COUNT);
  const rows = visibleItems.map((name) => ({ name, count: findCitationNodes(name.node).length }));
  // The header already shows a single name that has no citation.
  if (rows.length <= 1 && !rows[0]?.count) return null;
  return (
    <Section title={t('person.names')}>
      <RowGroup>
        {rows.map(({ name, count }, index) => (
          <ListRow
            key={index}
            title={name.text}
            subtitle={formatNameKind(name)}
            trailing={<CitationCount count={count} />}
            onPress={count > 0 ? () => navigation.push('Evidence', { xref }) : undefined}
          />
        ))}
        {showMoreButton}
      </RowGroup>
    </Section>
  );
}

function AssociatesSection({ evidence }: Pick<EvidenceSectionProps, 'evidence'>): ReactNode {
  const { t } = useTranslation('sources');
  const { associations } = evidence;
  const { visibleItems, showMoreButton } = useExpandableList(associations, INITIAL_ROW_COUNT);
  if (associations.length === 0) return null;
  return (
    <Section title={t('person.associates')}>
      <RowGroup>
        {visibleItems.map((association, index) => (
          <AssociationRow key={index} association={association} event={association.event} />
        ))}
        {showMoreButton}
      </RowGroup>
    </Section>
  );
}

function SourcesSection({ xref, evidence }: EvidenceSectionProps): ReactNode {
  const { t } = useTranslation('sources');
  const navigation = useAppNavigation();
  const count =
    evidence.recordCitations.flatMap(({ citationNodes }) => citationNodes).length +
    evidence.names.flatMap(({ node }) => findCitationNodes(node)).length;
  return (
    <Section title={t('person.sources')}>
      <RowGroup>
        <MenuRow
          icon="book-outline"
          title={t('person.citations')}
          subtitle={t(count > 0 ? 'person.citationsHint' : 'person.noCitations')}
          trailing={<CitationCount count={count} />}
          onPress={() => navigation.push('Evidence', { xref })}
        />
        <MenuRow
          icon="code-slash-outline"
          title={t('rawRecord.title')}
          subtitle={t('person.rawRecordHint')}
          onPress={() => navigation.push('RawRecord', { xref })}
        />
      </RowGroup>
    </Section>
  );
}

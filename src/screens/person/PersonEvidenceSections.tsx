import { memo, useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { AssociationList } from '@/components/evidence/AssociationList';
import { CitationCount } from '@/components/evidence/CitationCount';
import { FieldList } from '@/components/evidence/FieldList';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import { TaskResult } from '@/components/TaskResult';
import { useExpandableList } from '@/components/useExpandableList';
import { associationIndex } from '@/domain/analysis/evidence/associationIndex';
import {
  readPersonEvidence,
  type PersonEvidence,
} from '@/domain/analysis/evidence/readPersonEvidence';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { useTreeIndex } from '@/hooks/useTreeIndex';

import { FileNotesSection } from './FileNotesSection';
import {
  formatAssociationSections,
  formatDetailGroups,
  formatNames,
  formatNotes,
  type DetailGroup,
} from './formatPersonEvidence';
import { NamesSection } from './NamesSection';

const INITIAL_GROUP_COUNT = 4;

interface PersonEvidenceSectionsProps {
  readonly tree: FamilyTree;
  readonly person: Person;
}

/** The sections of Person details that follow the relatives and come from the file. */
export const PersonEvidenceSections = memo(function PersonEvidenceSections({
  tree,
  person,
}: PersonEvidenceSectionsProps): ReactNode {
  const { t } = useTranslation('sources');
  const navigation = useAppNavigation();
  const state = useChunkedTask(useCallback(() => readPersonEvidence(tree, person), [tree, person]));

  function openCitations(): void {
    navigation.push('Evidence', { xref: person.xref });
  }

  return (
    <>
      <AssociationSections tree={tree} person={person} />
      <TaskResult state={state} progressLabel={t('reading')}>
        {(evidence) => (
          <>
            <FileNotesSection
              tree={tree}
              notes={formatNotes(person, evidence)}
              onOpenCitations={openCitations}
            />
            <NamesSection names={formatNames(evidence)} onOpenCitations={openCitations} />
            <MoreDetailsSection groups={formatDetailGroups(person, evidence)} />
            <SourcesSection
              xref={person.xref}
              evidence={evidence}
              onOpenCitations={openCitations}
            />
          </>
        )}
      </TaskResult>
    </>
  );
});

function AssociationSections({ tree, person }: PersonEvidenceSectionsProps): ReactNode {
  const { t } = useTranslation('sources');
  const state = useTreeIndex(associationIndex, tree);
  return (
    <TaskResult state={state} progressLabel={t('person.findingAssociates')}>
      {(index) =>
        formatAssociationSections(person, index).map(({ title, people }) => (
          <Section key={title} title={title}>
            <AssociationList people={people} />
          </Section>
        ))
      }
    </TaskResult>
  );
}

function MoreDetailsSection({ groups }: { readonly groups: readonly DetailGroup[] }): ReactNode {
  const { t } = useTranslation('sources');
  const { visibleItems, showMoreButton } = useExpandableList(groups, INITIAL_GROUP_COUNT);
  if (groups.length === 0) return null;
  return (
    <Section title={t('moreDetails')}>
      <RowGroup>
        {visibleItems.map(({ title, fields }, index) => (
          <FieldList key={index} title={title} fields={fields} />
        ))}
        {showMoreButton}
      </RowGroup>
    </Section>
  );
}

interface SourcesSectionProps {
  readonly xref: string;
  readonly evidence: PersonEvidence;
  readonly onOpenCitations: () => void;
}

function SourcesSection({ xref, evidence, onOpenCitations }: SourcesSectionProps): ReactNode {
  const { t } = useTranslation('sources');
  const navigation = useAppNavigation();
  const holders = [...evidence.records, ...evidence.names];
  const count = holders.flatMap(({ citationNodes }) => citationNodes).length;
  return (
    <Section title={t('person.sources')}>
      <RowGroup>
        <MenuRow
          icon="book-outline"
          title={t('person.citations')}
          subtitle={t(count > 0 ? 'person.citationsHint' : 'person.noCitations')}
          trailing={<CitationCount count={count} />}
          onPress={onOpenCitations}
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

import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card, RowGroup } from '@/components/Card';
import { CitationCount } from '@/components/evidence/CitationCount';
import { ListRow } from '@/components/ListRow';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import { useExpandableList } from '@/components/useExpandableList';
import { readCitation } from '@/domain/analysis/evidence/readCitation';
import type { PersonEvidence } from '@/domain/analysis/evidence/readPersonEvidence';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { formatCitationTitle } from '@/i18n/format/formatEvidence';

import { formatCitedSources, type CitedSource } from './formatCitedSources';

const INITIAL_SOURCE_COUNT = 10;

interface SourcesSectionProps {
  readonly tree: FamilyTree;
  readonly person: Person;
  readonly evidence: PersonEvidence;
  /** Without `sourceKey`, it opens the citations of all sources. */
  readonly onOpenCitations: (sourceKey?: string) => void;
}

/** One row for each source that is cited anywhere in the records of `person`. */
export function SourcesSection({
  tree,
  person,
  evidence,
  onOpenCitations,
}: SourcesSectionProps): ReactNode {
  const { t } = useTranslation('sources');
  const sources = useMemo(() => formatCitedSources(person, evidence), [person, evidence]);
  const { visibleItems, showMoreButton } = useExpandableList(sources, INITIAL_SOURCE_COUNT);
  if (sources.length === 0) {
    return (
      <Section title={t('person.sources')}>
        <Card>
          <AppText>{t('person.noCitations')}</AppText>
        </Card>
      </Section>
    );
  }
  const count = sources.reduce((sum, { citationCount }) => sum + citationCount, 0);
  return (
    <Section title={t('person.sources')} detail={t('citationCount', { count })}>
      <RowGroup>
        {visibleItems.map((source) => (
          <SourceRow
            key={source.sourceKey}
            tree={tree}
            source={source}
            onPress={() => onOpenCitations(source.sourceKey)}
          />
        ))}
        {showMoreButton}
        {sources.length > 1 && (
          <ListRow
            title={t('person.citations')}
            titleColor="primary"
            onPress={() => onOpenCitations()}
          />
        )}
      </RowGroup>
    </Section>
  );
}

interface SourceRowProps {
  readonly tree: FamilyTree;
  readonly source: CitedSource;
  readonly onPress: () => void;
}

function SourceRow({ tree, source, onPress }: SourceRowProps): ReactNode {
  const { firstCitationNode, citationCount, facts } = source;
  const citation = useMemo(() => readCitation(tree, firstCitationNode), [tree, firstCitationNode]);
  const isInline = citation.source === null && citation.description !== '';
  return (
    <MenuRow
      icon="book-outline"
      title={isInline ? citation.description : formatCitationTitle(citation)}
      subtitle={facts}
      trailing={citationCount > 1 && <CitationCount count={citationCount} />}
      onPress={onPress}
    />
  );
}

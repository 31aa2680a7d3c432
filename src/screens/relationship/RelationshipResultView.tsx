import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { TaskResult } from '@/components/TaskResult';
import { formatDistinctNames } from '@/i18n/format/formatNames';
import { formatPersonName } from '@/i18n/format/formatText';

import { formatNoBloodRelationship } from './formatNoBloodRelationship';
import { PathDiagram } from './PathDiagram';
import type { PersonPair, Position } from './PersonPairCard';
import { RelationshipChoices } from './RelationshipChoices';
import { RelationshipSummary } from './RelationshipSummary';
import type { RelationshipSearch } from './useRelationshipSearch';

interface RelationshipResultViewProps {
  readonly pair: PersonPair;
  readonly search: RelationshipSearch;
  readonly onChoose: (position: Position) => void;
}

export function RelationshipResultView({
  pair: { first, second },
  search,
  onChoose,
}: RelationshipResultViewProps): ReactNode {
  const { t } = useTranslation('relationship');
  const chooseAction = { label: t('chooseAnother'), onPress: () => onChoose('second') };
  if (!first || !second) {
    return (
      <EmptyState
        icon="git-compare-outline"
        title={t('intro.title')}
        message={t('intro.message')}
      />
    );
  }
  if (first === second) {
    return (
      <EmptyState
        icon="person-outline"
        title={t('samePerson.title')}
        message={t('samePerson.message', { name: formatPersonName(first) })}
        action={chooseAction}
      />
    );
  }

  const { state, relationships, selectedRelationship, selectRelationship } = search;
  const [mainRelationship] = relationships;
  return (
    <TaskResult state={state} progressLabel={t('searching')}>
      {(result) =>
        mainRelationship && selectedRelationship ? (
          <>
            <RelationshipSummary result={result} mainRelationship={mainRelationship} />
            {relationships.length > 1 && (
              <RelationshipChoices
                relationships={relationships}
                selectedRelationship={selectedRelationship}
                onSelect={selectRelationship}
              />
            )}
            <PathDiagram relationship={selectedRelationship} />
          </>
        ) : (
          <EmptyState
            icon="unlink-outline"
            title={formatNoBloodRelationship(result)}
            message={t('unrelated.message', formatDistinctNames(first, second))}
            action={chooseAction}
          />
        )
      }
    </TaskResult>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { ProgressCard } from '@/components/ProgressCard';
import { RetryBanner } from '@/components/RetryBanner';
import { Section } from '@/components/Section';
import type { FileProblemGroup } from '@/domain/analysis/fileProblems/fileProblemIndex';
import type { TaskState } from '@/hooks/useAsyncTask';

interface ProblemCheckStatusProps {
  readonly check: TaskState<readonly FileProblemGroup[]>;
}

/** The title above the problem rows, with the progress, failure or empty state of `check`. */
export function ProblemCheckStatus({ check }: ProblemCheckStatusProps): ReactNode {
  const { t } = useTranslation(['fileDetails', 'common']);
  return (
    <Section title={t('problems.title')}>
      {check.status === 'running' && (
        <ProgressCard label={t('problems.checking')} progress={check.progress} />
      )}
      {check.status === 'failed' && (
        <RetryBanner message={t('common:taskFailed.message')} onRetry={check.retry} />
      )}
      {check.status === 'done' && check.result.length === 0 && (
        <RowGroup>
          <MenuRow
            accessible
            icon="checkmark-circle-outline"
            iconColor="success"
            title={t('problems.noneTitle')}
            subtitle={t('problems.noneMessage')}
          />
        </RowGroup>
      )}
    </Section>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskState } from '@/hooks/useAsyncTask';

import { AppButton } from './AppButton';
import { EmptyState } from './EmptyState';
import { ProgressState } from './ProgressState';

interface TaskResultProps<Result> {
  readonly state: TaskState<Result>;
  readonly progressLabel: string;
  /** Adds a Cancel button below the progress bar. */
  readonly onCancel?: () => void;
  readonly children: (result: Result) => ReactNode;
}

/** Renders a task's progress, its failure with a retry button, or `children` with its result. */
export function TaskResult<Result>({
  state,
  progressLabel,
  onCancel,
  children,
}: TaskResultProps<Result>): ReactNode {
  const { t } = useTranslation();
  switch (state.status) {
    case 'running':
      // A task that ends before its first progress report shows no progress at all.
      return (
        state.progress > 0 && (
          <ProgressState label={progressLabel} progress={state.progress}>
            {onCancel && (
              <AppButton mode="outlined" label={t('actions.cancel')} onPress={onCancel} />
            )}
          </ProgressState>
        )
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          iconColor="error"
          title={t('taskFailed.title')}
          message={t('taskFailed.message')}
          action={{ label: t('actions.retry'), onPress: state.retry }}
        />
      );
    case 'done':
      return children(state.result);
  }
}

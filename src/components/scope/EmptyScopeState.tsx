import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EVERYONE, type PersonScope } from '@/domain/analysis/scope/PersonScope';

import { EmptyState } from '../EmptyState';

interface EmptyScopeStateProps {
  readonly onChange: (scope: PersonScope) => void;
}

/** Replaces a list that a scope has emptied, and offers to show everyone. */
export function EmptyScopeState({ onChange }: EmptyScopeStateProps): ReactNode {
  const { t } = useTranslation('people');
  return (
    <EmptyState
      icon="git-branch-outline"
      title={t('scope.empty.title')}
      message={t('scope.empty.message')}
      action={{ label: t('scope.empty.action'), onPress: () => onChange(EVERYONE) }}
    />
  );
}

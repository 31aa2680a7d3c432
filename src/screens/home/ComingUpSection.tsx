import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/Section';
import { findUpcomingAnniversaries } from '@/domain/analysis/anniversaries/findAnniversaries';
import type { ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePersonScope, useScopedTask } from '@/hooks/usePersonScope';
import { useTodayKey } from '@/hooks/useTodayKey';
import { formatUpcomingAnniversary } from '@/i18n/format/formatAnniversary';

import { AnniversaryCard } from './AnniversaryCard';

const SEARCH_OPTIONS = { skipsToday: true, maxCount: 2 };

export function ComingUpSection({ tree }: { readonly tree: FamilyTree }): ReactNode {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const todayKey = useTodayKey();
  const task = useScopedTask(
    tree,
    usePersonScope(tree).membersIndex,
    useCallback(
      (members: ScopeMembers) => findUpcomingAnniversaries(tree, members, todayKey, SEARCH_OPTIONS),
      [tree, todayKey],
    ),
  );
  const isEmpty = task.status === 'done' && task.result.length === 0;
  const action = {
    label: t('comingUp.seeAll'),
    accessibilityLabel: t('comingUp.seeAllLabel'),
    onPress: () => navigation.push('ComingUp'),
  };
  return (
    <Section title={t('comingUp.title')} action={isEmpty ? undefined : action}>
      <AnniversaryCard
        task={task}
        formatText={(anniversary) => formatUpcomingAnniversary(anniversary, todayKey)}
        emptyMessage={t('empty.message')}
      />
    </Section>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { Section } from '@/components/Section';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { splitDateKey } from '@/domain/model/GedDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTodayAnniversaries } from '@/hooks/useTodayAnniversaries';
import { useTodayKey } from '@/hooks/useTodayKey';
import { formatTodayAnniversary } from '@/i18n/format/formatAnniversary';
import { formatDayAndMonth } from '@/i18n/format/formatDate';

import { AnniversaryCard, MAX_CARD_ROW_COUNT } from './AnniversaryCard';

export function TodayInHistorySection({ tree }: { readonly tree: FamilyTree }): ReactNode {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const todayKey = useTodayKey();
  const task = useTodayAnniversaries(tree);
  const count = task.status === 'done' ? task.result.length : 0;
  const seeAllButton = count > MAX_CARD_ROW_COUNT && (
    <AppButton
      mode="text"
      label={t('seeAll', { count })}
      onPress={() => navigation.push('TodayInHistory')}
    />
  );
  return (
    <Section title={t('title')} detail={formatDayAndMonth(splitDateKey(todayKey))}>
      <AnniversaryCard
        task={task}
        formatText={formatTodayAnniversary}
        emptyMessage={t('nothingToday')}
        footer={seeAllButton}
      />
    </Section>
  );
}

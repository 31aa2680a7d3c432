import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { AnniversaryRow } from '@/components/events/AnniversaryRow';
import { useEventPersonChooser } from '@/components/events/useEventPersonChooser';
import { MenuRow } from '@/components/MenuRow';
import { ProgressCard } from '@/components/ProgressCard';
import { Section } from '@/components/Section';
import type { Anniversaries } from '@/domain/analysis/anniversaries/findNextAnniversaries';
import { getEventId } from '@/domain/model/events';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { splitDateKey } from '@/domain/model/GedDate';
import { useAnniversaries } from '@/hooks/useAnniversaries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTodayKey } from '@/hooks/useTodayKey';
import { formatNextAnniversaryNotice } from '@/i18n/format/formatAnniversary';
import { formatDayAndMonth } from '@/i18n/format/formatDate';
import { CARD_PADDING } from '@/theme/metrics';

const MAX_VISIBLE_EVENT_COUNT = 3;

interface TodayInHistoryCardProps {
  readonly tree: FamilyTree;
}

export function TodayInHistoryCard({ tree }: TodayInHistoryCardProps): ReactNode {
  const { t } = useTranslation('today');
  const todayKey = useTodayKey();
  return (
    <Section title={t('title')} detail={formatDayAndMonth(splitDateKey(todayKey))}>
      <CardContent tree={tree} />
    </Section>
  );
}

function CardContent({ tree }: TodayInHistoryCardProps): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const searchTask = useAnniversaries(tree);
  if (searchTask.status === 'running') {
    return <ProgressCard label={t('searching')} progress={searchTask.progress} />;
  }
  if (searchTask.status === 'failed') {
    return (
      <RowGroup>
        <MenuRow
          icon="alert-circle-outline"
          iconColor="error"
          title={t('common:taskFailed.title')}
          subtitle={t('common:actions.retry')}
          onPress={searchTask.retry}
        />
      </RowGroup>
    );
  }
  if (searchTask.result === null) {
    return (
      <RowGroup>
        <MenuRow icon="calendar-outline" title={t('empty.title')} subtitle={t('empty.message')} />
      </RowGroup>
    );
  }
  return <AnniversaryPreview anniversaries={searchTask.result} />;
}

function AnniversaryPreview({
  anniversaries,
}: {
  readonly anniversaries: Anniversaries;
}): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const navigation = useAppNavigation();
  const { openEventPerson, chooserDialog } = useEventPersonChooser();
  const { events, daysAhead } = anniversaries;
  return (
    <>
      <RowGroup>
        {daysAhead > 0 && (
          <AppText style={styles.notice}>{formatNextAnniversaryNotice(anniversaries)}</AppText>
        )}
        {events.slice(0, MAX_VISIBLE_EVENT_COUNT).map((event) => (
          <AnniversaryRow
            key={getEventId(event)}
            event={event}
            anniversaries={anniversaries}
            onPress={openEventPerson}
          />
        ))}
        {events.length > MAX_VISIBLE_EVENT_COUNT && (
          <AppButton
            mode="text"
            label={t('seeAll', { count: events.length })}
            onPress={() => navigation.push('TodayInHistory')}
          />
        )}
      </RowGroup>
      {chooserDialog}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
});

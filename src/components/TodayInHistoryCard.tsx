import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Anniversaries } from '@/domain/analysis/anniversaries/findNextAnniversaries';
import { getEventId } from '@/domain/model/events';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { splitDateKey } from '@/domain/model/GedDate';
import { useAnniversaries } from '@/hooks/useAnniversaries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEventPersonChooser } from '@/hooks/useEventPersonChooser';
import { useTodayKey } from '@/hooks/useTodayKey';
import { formatNextAnniversaryNotice } from '@/i18n/format/formatAnniversary';
import { formatDayAndMonth } from '@/i18n/format/formatDate';
import { CARD_PADDING } from '@/theme/metrics';

import { AnniversaryRow } from './AnniversaryRow';
import { AppText } from './AppText';
import { Card, RowGroup } from './Card';
import { ListRow } from './ListRow';
import { MenuRow } from './MenuRow';
import { ProgressBar } from './ProgressBar';
import { Section } from './Section';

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
  const search = useAnniversaries(tree);
  if (search.status === 'running') {
    return (
      <Card style={styles.progressCard}>
        <AppText>{t('searching')}</AppText>
        <ProgressBar progress={search.progress} label={t('searching')} />
      </Card>
    );
  }
  if (search.status === 'failed') {
    return (
      <RowGroup>
        <MenuRow
          icon="alert-circle-outline"
          iconColor="error"
          title={t('common:taskFailed.title')}
          subtitle={t('common:actions.retry')}
          onPress={search.retry}
        />
      </RowGroup>
    );
  }
  if (search.result === null) {
    return (
      <RowGroup>
        <MenuRow icon="calendar-outline" title={t('empty.title')} subtitle={t('empty.message')} />
      </RowGroup>
    );
  }
  return <AnniversaryPreview anniversaries={search.result} />;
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
          <ListRow
            title={t('seeAll')}
            titleColor="primary"
            trailing={
              <AppText variant="caption">
                {t('common:eventCount', { count: events.length })}
              </AppText>
            }
            onPress={() => navigation.push('TodayInHistory')}
          />
        )}
      </RowGroup>
      {chooserDialog}
    </>
  );
}

const styles = StyleSheet.create({
  progressCard: { gap: 12 },
  notice: { paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { AnniversaryRow } from '@/components/events/AnniversaryRow';
import { useEventPersonChooser } from '@/components/events/useEventPersonChooser';
import { RequireFile } from '@/components/file/RequireFile';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import type { Anniversaries } from '@/domain/analysis/anniversaries/findNextAnniversaries';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { splitDateKey } from '@/domain/model/GedDate';
import { useAnniversaries } from '@/hooks/useAnniversaries';
import { formatNextAnniversaryNotice } from '@/i18n/format/formatAnniversary';
import { formatDayAndMonth } from '@/i18n/format/formatDate';

export function TodayInHistoryScreen(): ReactNode {
  const { t } = useTranslation('today');
  return (
    <Screen title={t('title')}>
      <RequireFile>{({ tree }) => <AnniversarySearch tree={tree} />}</RequireFile>
    </Screen>
  );
}

function AnniversarySearch({ tree }: { readonly tree: FamilyTree }): ReactNode {
  const { t } = useTranslation('today');
  const searchTask = useAnniversaries(tree);
  return (
    <TaskResult state={searchTask} progressLabel={t('searching')}>
      {(anniversaries) =>
        anniversaries ? (
          <AnniversaryList anniversaries={anniversaries} />
        ) : (
          <EmptyState
            icon="calendar-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )
      }
    </TaskResult>
  );
}

function AnniversaryList({ anniversaries }: { readonly anniversaries: Anniversaries }): ReactNode {
  const { t } = useTranslation();
  const { openEventPerson, chooserDialog } = useEventPersonChooser();
  const { events, dateKey, daysAhead } = anniversaries;
  const header = (
    <View style={styles.header}>
      <AppText variant="title" color="primary" role="heading">
        {formatDayAndMonth(splitDateKey(dateKey))}
      </AppText>
      <AppText>
        {daysAhead === 0
          ? t('eventCount', { count: events.length })
          : formatNextAnniversaryNotice(anniversaries)}
      </AppText>
    </View>
  );
  return (
    <>
      <PagedList
        data={events}
        header={header}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === events.length - 1}>
            <AnniversaryRow event={item} anniversaries={anniversaries} onPress={openEventPerson} />
          </CardSegment>
        )}
      />
      {chooserDialog}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 16 },
});

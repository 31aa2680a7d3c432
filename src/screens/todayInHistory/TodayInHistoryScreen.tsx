import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/Card';
import { AnniversaryRow } from '@/components/events/AnniversaryRow';
import { useEventPersonChooser } from '@/components/events/useEventPersonChooser';
import { RequireFile } from '@/components/file/RequireFile';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { splitDateKey } from '@/domain/model/GedDate';
import { useTodayAnniversaries } from '@/hooks/useTodayAnniversaries';
import { useTodayKey } from '@/hooks/useTodayKey';
import { formatTodayAnniversary } from '@/i18n/format/formatAnniversary';
import { formatDayAndMonth } from '@/i18n/format/formatDate';

export function TodayInHistoryScreen(): ReactNode {
  const { t } = useTranslation('today');
  return (
    <Screen title={t('title')}>
      <RequireFile>{({ tree }) => <AnniversaryList tree={tree} />}</RequireFile>
    </Screen>
  );
}

function AnniversaryList({ tree }: { readonly tree: FamilyTree }): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const todayKey = useTodayKey();
  const task = useTodayAnniversaries(tree);
  const { openEventPerson, chooserDialog } = useEventPersonChooser();

  function renderHeader(count: number): ReactNode {
    return (
      <View style={styles.header}>
        <AppText variant="title" color="primary" role="heading">
          {formatDayAndMonth(splitDateKey(todayKey))}
        </AppText>
        <AppText>{count > 0 ? t('common:eventCount', { count }) : t('nothingToday')}</AppText>
      </View>
    );
  }

  return (
    <>
      <TaskResult state={task} progressLabel={t('searching')}>
        {(anniversaries) => (
          <PagedList
            data={anniversaries}
            header={renderHeader(anniversaries.length)}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === anniversaries.length - 1}>
                <AnniversaryRow
                  anniversary={item}
                  text={formatTodayAnniversary(item)}
                  onPress={openEventPerson}
                />
              </CardSegment>
            )}
          />
        )}
      </TaskResult>
      {chooserDialog}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 16 },
});

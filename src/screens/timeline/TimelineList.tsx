import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EventListRow } from '@/components/events/EventListRow';
import { useEventPersonChooser } from '@/components/events/useEventPersonChooser';
import { PagedList } from '@/components/PagedList';
import { buildHistogram } from '@/domain/analysis/timeline/buildHistogram';
import {
  isDecadeRow,
  type Timeline,
  type Decade,
  type TimelineRow,
} from '@/domain/analysis/timeline/buildTimeline';
import { formatDecadeOrCentury } from '@/i18n/format/formatYearRange';
import { SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { Histogram } from './Histogram';
import { useTimelinePosition } from './useTimelinePosition';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60, minimumViewTime: 50 };

export function TimelineList({ timeline }: { readonly timeline: Timeline }): ReactNode {
  const { rows, decades } = timeline;
  const bins = useMemo(() => buildHistogram(decades), [decades]);
  const { listRef, currentYear, jumpToYear, trackVisibleRows } = useTimelinePosition(timeline);
  const { openEventPerson, chooserDialog } = useEventPersonChooser();

  const renderRow = useCallback<ListRenderItem<TimelineRow>>(
    ({ item, index }) =>
      isDecadeRow(item) ? (
        <DecadeHeader decade={item} />
      ) : (
        <View style={styles.eventRow}>
          <EventListRow
            event={item}
            isFirst={isCardBoundary(rows[index - 1])}
            isLast={isCardBoundary(rows[index + 1])}
            onPress={openEventPerson}
          />
        </View>
      ),
    [rows, openEventPerson],
  );

  return (
    <>
      {bins.length > 1 && <Histogram bins={bins} currentYear={currentYear} onSelect={jumpToYear} />}
      <PagedList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        isStickyHeader={isDecadeRow}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={trackVisibleRows}
        contentContainerStyle={styles.listContent}
      />
      {chooserDialog}
    </>
  );
}

function isCardBoundary(row: TimelineRow | undefined): boolean {
  return row === undefined || isDecadeRow(row);
}

function DecadeHeader({ decade }: { readonly decade: Decade }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.header, { backgroundColor: palette.background }]}>
      <AppText variant="heading" color="primary" role="heading">
        {formatDecadeOrCentury(decade)}
      </AppText>
      <AppText variant="caption">{t('eventCount', { count: decade.eventCount })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // A sticky header is drawn outside the content container, so each row has the margin itself.
  listContent: { paddingHorizontal: 0 },
  eventRow: { paddingHorizontal: SCREEN_MARGIN },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 8,
  },
});

import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/Card';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { AnniversaryRow } from '@/components/events/AnniversaryRow';
import { useEventPersonChooser } from '@/components/events/useEventPersonChooser';
import { Icon } from '@/components/Icon';
import { PagedList, type PagedListRef } from '@/components/PagedList';
import { Touchable } from '@/components/Touchable';
import { formatUpcomingAnniversary } from '@/i18n/format/formatAnniversary';
import { formatMonthAndYear } from '@/i18n/format/formatDate';
import { MIN_TOUCH_TARGET_SIZE, SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { isMonth, type Month, type MonthRow, type MonthRows } from './buildMonthRows';

interface MonthListProps extends MonthRows {
  readonly todayKey: number;
}

export function MonthList({ rows, months, todayKey }: MonthListProps): ReactNode {
  const { t } = useTranslation('today');
  const listRef = useRef<PagedListRef>(null);
  const [pressedMonth, setPressedMonth] = useState<Month | null>(null);
  const { openEventPerson, chooserDialog } = useEventPersonChooser();

  const renderRow = useCallback<ListRenderItem<MonthRow>>(
    ({ item, index }) =>
      isMonth(item) ? (
        <MonthHeader month={item} onPress={() => setPressedMonth(item)} />
      ) : (
        <View style={styles.row}>
          <CardSegment
            isFirst={isCardBoundary(rows[index - 1])}
            isLast={isCardBoundary(rows[index + 1])}
          >
            <AnniversaryRow
              anniversary={item}
              text={formatUpcomingAnniversary(item, todayKey)}
              onPress={openEventPerson}
            />
          </CardSegment>
        </View>
      ),
    [rows, todayKey, openEventPerson],
  );

  function jumpToMonth(rowIndex: string): void {
    setPressedMonth(null);
    listRef.current?.jumpToIndex(Number(rowIndex));
  }

  return (
    <>
      <PagedList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        isStickyHeader={isMonth}
        contentContainerStyle={styles.listContent}
      />
      {pressedMonth && (
        <ChoiceSheet
          title={t('comingUp.chooseMonth')}
          choices={months.map((month) => ({
            value: String(month.rowIndex),
            icon: 'calendar-outline',
            title: formatMonth(month),
          }))}
          value={String(pressedMonth.rowIndex)}
          onSelect={jumpToMonth}
          onDismiss={() => setPressedMonth(null)}
        />
      )}
      {chooserDialog}
    </>
  );
}

function isCardBoundary(row: MonthRow | undefined): boolean {
  return row === undefined || isMonth(row);
}

function formatMonth({ year, month }: Month): string {
  return formatMonthAndYear(month, year);
}

interface MonthHeaderProps {
  readonly month: Month;
  readonly onPress: () => void;
}

function MonthHeader({ month, onPress }: MonthHeaderProps): ReactNode {
  const { t } = useTranslation('today');
  return (
    <Touchable
      accessibilityHint={t('comingUp.chooseMonth')}
      onPress={onPress}
      style={[styles.header, { backgroundColor: usePalette().background }]}
    >
      <AppText variant="heading" color="primary" style={styles.title}>
        {formatMonth(month)}
      </AppText>
      <Icon name="chevron-down" size={16} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A sticky header is drawn outside the content container, so each row has the margin itself.
  listContent: { paddingHorizontal: 0 },
  row: { paddingHorizontal: SCREEN_MARGIN },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 6,
  },
  title: { flexShrink: 1 },
});

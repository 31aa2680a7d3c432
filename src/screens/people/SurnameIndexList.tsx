import type { ListRenderItem, ViewToken } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/Card';
import { PagedList, type PagedListRef } from '@/components/PagedList';
import type { SurnameList, SurnameListRow } from '@/domain/analysis/surnames/buildSurnameList';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { IndexBar } from './IndexBar';
import { InitialHeader, SurnameRow } from './SurnameRows';

/** `minimumViewTime` excludes the rows that a jump only passes. */
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 };

interface SurnameIndexListProps {
  readonly list: SurnameList;
  /** The folded words to highlight in each surname. */
  readonly words: readonly string[];
  readonly onSelect: (surname: string) => void;
}

export function SurnameIndexList({
  list: { rows, headers },
  words,
  onSelect,
}: SurnameIndexListProps): ReactNode {
  const listRef = useRef<PagedListRef>(null);
  const [currentInitial, setCurrentInitial] = useState('');
  const initials = useMemo(() => headers.map((header) => header.initial), [headers]);

  const renderRow = useCallback<ListRenderItem<SurnameListRow>>(
    ({ item: row, index }) => {
      if (row.kind === 'header') return <InitialHeader initial={row.initial} />;
      const isLast = rows[index + 1]?.kind !== 'surname';
      return (
        <CardSegment
          isFirst={rows[index - 1]?.kind === 'header'}
          isLast={isLast}
          style={[styles.segment, isLast && styles.lastSegment]}
        >
          <SurnameRow entry={row} words={words} onSelect={onSelect} />
        </CardSegment>
      );
    },
    [rows, words, onSelect],
  );

  const trackTopRow = useCallback(
    ({ viewableItems: [topRow] }: { viewableItems: ViewToken<SurnameListRow>[] }) => {
      if (topRow?.item) setCurrentInitial(topRow.item.initial);
    },
    [],
  );

  function jumpToSection(sectionIndex: number): void {
    const header = headers[sectionIndex];
    if (!header) return;
    setCurrentInitial(header.initial);
    listRef.current?.jumpToIndex(header.rowIndex);
  }

  return (
    <View style={styles.container}>
      <PagedList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        isStickyHeader={isHeader}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={trackTopRow}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {initials.length > 1 && (
        <IndexBar
          initials={initials}
          currentIndex={Math.max(0, initials.indexOf(currentInitial))}
          onSelect={jumpToSection}
        />
      )}
    </View>
  );
}

function isHeader(row: SurnameListRow): boolean {
  return row.kind === 'header';
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // A sticky header ignores the list's padding, so each row has its own margins.
  content: { paddingHorizontal: 0 },
  segment: { marginLeft: SCREEN_MARGIN, marginRight: 36 },
  lastSegment: { marginBottom: 8 },
});

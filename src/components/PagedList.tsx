import type { FlashListProps, FlashListRef, ListRenderItem } from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsFirstRender } from '@/hooks/useIsFirstRender';

import { AppButton } from './AppButton';
import { VirtualList } from './VirtualList';

/** Layout coordinates are 32-bit floats, which cannot address every pixel of a much longer list. */
const PAGE_SIZE = 5000;

/**
 * FlashList positions every row from the heights that it has measured so far. With a whole page in
 * its first render, that render is slow, and the first jump renders several wrong positions.
 */
const FIRST_RENDER_PAGE_SIZE = 100;

/** By default FlashList fills the screen two rows at a time, with a commit and a layout for each. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };

/** A page that a jump opens starts this many rows before the target, to allow scrolling back. */
const ROWS_BEFORE_JUMP_TARGET = 200;

/** Indices in `data` of the page's first row, and of the row to show when the page opens. */
const FIRST_PAGE = { startIndex: 0, scrollIndex: 0 };

export interface PagedListRef {
  /** Scrolls the row at `index` of `data` to the top, changing the page if necessary. */
  readonly jumpToIndex: (index: number) => void;
}

type PassedListProps =
  | 'contentContainerStyle'
  | 'onViewableItemsChanged'
  | 'showsVerticalScrollIndicator'
  | 'viewabilityConfig';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, PassedListProps> {
  readonly ref?: Ref<PagedListRef>;
  readonly data: readonly Item[];
  /** Receives the row's index in `data`, whichever page is shown. */
  readonly renderItem: ListRenderItem<Item>;
  /** Shown above the first page. */
  readonly header?: ReactNode;
  /** Shown below the last page. */
  readonly footer?: ReactNode;
  readonly isStickyHeader?: (item: Item) => boolean;
  /** The list returns to its first row when this value changes. Defaults to `data`. */
  readonly resetKey?: unknown;
}

/** A `VirtualList` of at most `PAGE_SIZE` rows, with buttons to the previous and the next page. */
export function PagedList<Item>({
  ref,
  data,
  renderItem,
  header,
  footer,
  isStickyHeader,
  resetKey = data,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation('people');
  const listRef = useRef<FlashListRef<Item>>(null);
  const [page, setPage] = useState({ resetKey, ...FIRST_PAGE });
  const { startIndex, scrollIndex } = page;
  const isPageValid = page.resetKey === resetKey && startIndex < data.length;
  if (!isPageValid && scrollIndex > 0) setPage({ resetKey, ...FIRST_PAGE });
  const isFirstRender = useIsFirstRender() && scrollIndex === 0;
  const pageSize = isFirstRender ? FIRST_RENDER_PAGE_SIZE : PAGE_SIZE;
  const endIndex = Math.min(startIndex + pageSize, data.length);

  const rows = useMemo(() => data.slice(startIndex, endIndex), [data, startIndex, endIndex]);
  const stickyHeaderIndices = useMemo(() => {
    const indices =
      isStickyHeader && rows.flatMap((row, index) => (isStickyHeader(row) ? index : []));
    // A sticky first row would cover the button to the previous page.
    return startIndex > 0 ? indices?.filter((index) => index > 0) : indices;
  }, [rows, isStickyHeader, startIndex]);
  const renderRow = useCallback<ListRenderItem<Item>>(
    (info) => renderItem({ ...info, index: startIndex + info.index }),
    [renderItem, startIndex],
  );

  useLayoutEffect(() => {
    if (scrollIndex === startIndex) listRef.current?.scrollToTop({ animated: false });
    else void listRef.current?.scrollToIndex({ index: scrollIndex - startIndex, animated: false });
  }, [resetKey, startIndex, scrollIndex]);

  function openPageAt(index: number, precedingRowCount: number): void {
    setPage({ resetKey, startIndex: Math.max(0, index - precedingRowCount), scrollIndex: index });
  }

  useImperativeHandle(ref, () => ({
    jumpToIndex(index) {
      if (index < startIndex || index >= endIndex) openPageAt(index, ROWS_BEFORE_JUMP_TARGET);
      else void listRef.current?.scrollToIndex({ index: index - startIndex, animated: false });
    },
  }));

  const previousCount = Math.min(PAGE_SIZE, startIndex);
  const nextCount = Math.min(PAGE_SIZE, data.length - endIndex);
  const previousButton = previousCount > 0 && (
    <AppButton
      mode="outlined"
      icon="arrow-up"
      label={t('pages.previous', { count: previousCount })}
      onPress={() => openPageAt(startIndex - 1, previousCount - 1)}
      style={styles.button}
    />
  );
  const nextButton = nextCount > 0 && (
    <AppButton
      mode="outlined"
      icon="arrow-down"
      label={t('pages.next', { count: nextCount })}
      onPress={() => openPageAt(endIndex, 0)}
      style={styles.button}
    />
  );

  return (
    <VirtualList<Item>
      ref={listRef}
      data={rows}
      overrideProps={OVERRIDE_PROPS}
      renderItem={renderRow}
      getItemType={isStickyHeader && ((row) => (isStickyHeader(row) ? 'header' : 'row'))}
      stickyHeaderIndices={stickyHeaderIndices}
      ListHeaderComponent={<>{previousButton || header}</>}
      ListFooterComponent={<>{nextButton || footer}</>}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginVertical: 12 },
});

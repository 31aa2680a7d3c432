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

import { AppButton } from './AppButton';
import { VirtualList } from './VirtualList';

/** Layout coordinates are 32-bit floats, which cannot address every pixel of a much longer list. */
export const PAGE_SIZE = 5000;

export interface PagedListRef {
  /** Scrolls the row at `index` of `data` to the top, changing the page if necessary. */
  readonly jumpToIndex: (index: number) => void;
}

type PassedListProps =
  | 'contentContainerStyle'
  | 'ItemSeparatorComponent'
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
  isStickyHeader,
  resetKey = data,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation('people');
  const listRef = useRef<FlashListRef<Item>>(null);
  const [page, setPage] = useState({ resetKey, startIndex: 0 });
  const isPageValid = page.resetKey === resetKey && page.startIndex < data.length;
  if (!isPageValid && page.startIndex > 0) setPage({ resetKey, startIndex: 0 });
  const { startIndex } = page;
  const endIndex = Math.min(startIndex + PAGE_SIZE, data.length);

  const rows = useMemo(() => data.slice(startIndex, endIndex), [data, startIndex, endIndex]);
  const stickyHeaderIndices = useMemo(
    () => isStickyHeader && rows.flatMap((row, index) => (isStickyHeader(row) ? [index] : [])),
    [rows, isStickyHeader],
  );
  const renderRow = useCallback<ListRenderItem<Item>>(
    (info) => renderItem({ ...info, index: startIndex + info.index }),
    [renderItem, startIndex],
  );

  useLayoutEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [resetKey, startIndex]);

  function showPageAt(index: number): void {
    setPage({ resetKey, startIndex: index });
  }

  useImperativeHandle(ref, () => ({
    jumpToIndex(index) {
      if (index < startIndex || index >= endIndex) showPageAt(index);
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
      onPress={() => showPageAt(startIndex - previousCount)}
      style={styles.button}
    />
  );
  const nextButton = nextCount > 0 && (
    <AppButton
      mode="outlined"
      icon="arrow-down"
      label={t('pages.next', { count: nextCount })}
      onPress={() => showPageAt(endIndex)}
      style={styles.button}
    />
  );

  return (
    <VirtualList<Item>
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      getItemType={isStickyHeader && ((row) => (isStickyHeader(row) ? 'header' : 'row'))}
      stickyHeaderIndices={stickyHeaderIndices}
      ListHeaderComponent={<>{previousButton || header}</>}
      ListFooterComponent={<>{nextButton}</>}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: 12 },
});

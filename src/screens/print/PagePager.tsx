import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import type { Size } from '@/domain/model/geometry';
import type { Page, PageSet } from '@/printing/Page';
import type { OpenFile } from '@/stores/OpenFile';
import { MIN_TOUCH_TARGET_SIZE, SCREEN_MARGIN } from '@/theme/metrics';

import { PagePreview } from './PagePreview';

const CENTIMETERS_PER_POINT = 2.54 / 72;
/** Space for the shadow above and below a page. */
const VERTICAL_PADDING = 16;
/** Pages outside this window are unmounted, but for the initial one. That bounds their bitmaps. */
const WINDOW_PAGE_COUNT = 3;

interface PagePagerProps {
  readonly pageSet: PageSet;
  readonly isPoster: boolean;
  readonly file: OpenFile;
  /** The space for one page with its margins. */
  readonly slotSize: Size;
}

/** The pages side by side, above their count or the controls that turn them. */
export function PagePager({ pageSet, isPoster, file, slotSize }: PagePagerProps): ReactNode {
  const { t } = useTranslation('print');
  const { pages, size, isTiled, startPageIndex = 0 } = pageSet;
  const listRef = useRef<FlatList<Page>>(null);
  const [index, setIndex] = useState(startPageIndex);
  const count = pages.length;
  const scale = Math.min(
    (slotSize.width - 2 * SCREEN_MARGIN) / size.width,
    (slotSize.height - 2 * VERTICAL_PADDING) / size.height,
  );

  function showPage(pageIndex: number): void {
    setIndex(pageIndex);
    listRef.current?.scrollToIndex({ index: pageIndex, animated: false });
  }

  function formatCaption(): string {
    if (count > 1)
      return t(isTiled ? 'page.sheetLabel' : 'page.pageLabel', { number: index + 1, count });
    if (!isPoster) return t('preview.onePage');
    return t('preview.poster', {
      width: Math.round(size.width * CENTIMETERS_PER_POINT),
      height: Math.round(size.height * CENTIMETERS_PER_POINT),
    });
  }

  return (
    <>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        data={pages}
        initialScrollIndex={startPageIndex}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={WINDOW_PAGE_COUNT}
        getItemLayout={(_, itemIndex) => ({
          index: itemIndex,
          length: slotSize.width,
          offset: slotSize.width * itemIndex,
        })}
        onScroll={({ nativeEvent }) => {
          const scrolledIndex = Math.round(nativeEvent.contentOffset.x / slotSize.width);
          setIndex(Math.max(0, Math.min(scrolledIndex, count - 1)));
        }}
        renderItem={({ item, index: itemIndex }) => (
          <View style={[styles.slot, slotSize]}>
            <PagePreview
              page={item}
              pageSize={size}
              scale={scale}
              file={file}
              label={t('preview.label', { number: itemIndex + 1, count })}
            />
          </View>
        )}
        style={[styles.list, slotSize]}
      />
      <View style={styles.controls}>
        {count > 1 && (
          <IconButton
            icon="chevron-back"
            label={t('preview.previous')}
            disabled={index === 0}
            onPress={() => showPage(index - 1)}
          />
        )}
        <AppText color="onSurfaceVariant" align="center" aria-live="polite" style={styles.caption}>
          {formatCaption()}
        </AppText>
        {count > 1 && (
          <IconButton
            icon="chevron-forward"
            label={t('preview.next')}
            disabled={index === count - 1}
            onPress={() => showPage(index + 1)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  slot: { alignItems: 'center', justifyContent: 'center' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    marginTop: -8,
  },
  caption: { flexShrink: 1, minWidth: 130 },
});

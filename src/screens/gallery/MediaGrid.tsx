import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MediaTile } from '@/components/photos/MediaTile';
import { MediaViewer, type ViewerSelection } from '@/components/photos/MediaViewer';
import { VirtualList } from '@/components/VirtualList';
import type { MediaReference } from '@/domain/analysis/photos/readMediaLink';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useControlScale } from '@/hooks/useControlScale';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/theme/metrics';

const PREFERRED_CELL_WIDTH = 112;
const CELL_PADDING = 4;
const LIST_PADDING = SCREEN_MARGIN - CELL_PADDING;

interface MediaGridProps {
  readonly tree: FamilyTree;
  /** Stored media only. */
  readonly items: readonly MediaReference[];
  readonly header: ReactNode;
  readonly emptyState?: ReactElement;
  /** The grid returns to its first row when this value changes. */
  readonly resetKey?: unknown;
}

export function MediaGrid({
  tree,
  items,
  header,
  emptyState,
  resetKey,
}: MediaGridProps): ReactNode {
  const listRef = useRef<FlashListRef<MediaReference>>(null);
  const [selection, setSelection] = useState<ViewerSelection | null>(null);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [listWidth, setListWidth] = useState(Math.min(windowWidth, MAX_CONTENT_WIDTH));
  const gridWidth = listWidth - 2 * LIST_PADDING;
  const cellWidth = PREFERRED_CELL_WIDTH * useControlScale();
  const columnCount = Math.max(Math.round(gridWidth / cellWidth), 1);
  const tileSize = gridWidth / columnCount - 2 * CELL_PADDING;
  const captionLineCount = fontScale > 1 ? 2 : 1;

  useLayoutEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [resetKey]);

  const renderTile = useCallback<ListRenderItem<MediaReference>>(
    ({ item, index }) => (
      <View style={styles.cell}>
        <MediaTile
          media={item}
          size={tileSize}
          captionLineCount={captionLineCount}
          onPress={() => setSelection({ items, index })}
        />
      </View>
    ),
    [items, tileSize, captionLineCount],
  );

  return (
    <View style={styles.grid} onLayout={(event) => setListWidth(event.nativeEvent.layout.width)}>
      <VirtualList
        ref={listRef}
        data={items}
        numColumns={columnCount}
        renderItem={renderTile}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={emptyState}
      />
      {selection && (
        <MediaViewer tree={tree} selection={selection} onDismiss={() => setSelection(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  list: { paddingHorizontal: LIST_PADDING },
  header: { gap: 12, paddingHorizontal: CELL_PADDING, paddingTop: 6 },
  cell: { paddingHorizontal: CELL_PADDING, paddingTop: 12 },
});

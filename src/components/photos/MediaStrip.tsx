import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { MediaReference } from '@/domain/analysis/photos/readMediaLink';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { CARD_PADDING } from '@/theme/metrics';

import { useExpandableList } from '../useExpandableList';
import { MediaTile } from './MediaTile';
import { MediaViewer, type ViewerSelection } from './MediaViewer';
import { useOpenDocument } from './useOpenDocument';

const TILE_SIZE = 88;
const INITIAL_TILE_COUNT = 8;

interface MediaStripProps {
  readonly tree: FamilyTree;
  /** Stored media only. */
  readonly items: readonly MediaReference[];
}

/** A scrolling row of thumbnails inside a card. A document opens in the system viewer at once. */
export function MediaStrip({ tree, items }: MediaStripProps): ReactNode {
  const openDocument = useOpenDocument();
  const [selection, setSelection] = useState<ViewerSelection | null>(null);
  const { visibleItems, showMoreButton } = useExpandableList(items, INITIAL_TILE_COUNT);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {visibleItems.map((media, index) => (
          <MediaTile
            key={index}
            media={media}
            size={TILE_SIZE}
            captionLineCount={2}
            onPress={() =>
              media.isImage ? setSelection({ items, index }) : void openDocument(media)
            }
          />
        ))}
        {showMoreButton && <View style={styles.showMore}>{showMoreButton}</View>}
      </ScrollView>
      {selection && (
        <MediaViewer tree={tree} selection={selection} onDismiss={() => setSelection(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, padding: CARD_PADDING },
  showMore: { justifyContent: 'center', height: TILE_SIZE },
});

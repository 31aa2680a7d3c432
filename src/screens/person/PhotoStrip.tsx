import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PhotoTile } from '@/components/photos/PhotoTile';
import type { Photo } from '@/domain/analysis/photos/readPersonPhotos';
import { CARD_PADDING } from '@/theme/metrics';

const TILE_SIZE = 88;
const MAX_TILE_COUNT = 8;

interface PhotoStripProps {
  readonly photos: readonly Photo[];
  readonly onSelect: (index: number) => void;
}

/** A scrolling row of the first photos, or a single photo beside its caption. */
export function PhotoStrip({ photos, onSelect }: PhotoStripProps): ReactNode {
  const tiles = photos
    .slice(0, MAX_TILE_COUNT)
    .map((photo, index) => (
      <PhotoTile
        key={index}
        photo={photo}
        index={index}
        size={TILE_SIZE}
        onPress={() => onSelect(index)}
      />
    ));
  if (photos.length > 1) {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {tiles}
      </ScrollView>
    );
  }
  return (
    <View style={styles.row}>
      {tiles}
      <AppText numberOfLines={4} style={styles.caption}>
        {photos[0]?.caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: CARD_PADDING },
  caption: { flex: 1 },
});

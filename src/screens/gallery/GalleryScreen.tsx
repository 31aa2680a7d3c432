import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { RequirePerson } from '@/components/file/RequirePerson';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Screen } from '@/components/Screen';
import { VirtualList } from '@/components/VirtualList';
import type { Person } from '@/domain/model/records';
import { usePersonPhotos } from '@/hooks/usePersonPhotos';
import { formatPersonName } from '@/i18n/format/formatText';
import type { RootScreenProps } from '@/navigation/routes';
import { useMediaStore } from '@/stores/StoresContext';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/theme/metrics';

import { UnavailablePhotos } from './UnavailablePhotos';

const PREFERRED_CELL_WIDTH = 180;
const CELL_PADDING = 6;
const LIST_PADDING = SCREEN_MARGIN - CELL_PADDING;

export function GalleryScreen({ route }: RootScreenProps<'Gallery'>): ReactNode {
  const { t } = useTranslation('photos');
  const hasFileImages = useMediaStore(({ catalog }) => catalog.size > 0);
  return (
    <Screen title={t('title')}>
      <RequirePerson xref={route.params.xref}>
        {(person) => <Gallery person={person} hasFileImages={hasFileImages} />}
      </RequirePerson>
    </Screen>
  );
}

interface GalleryProps {
  readonly person: Person;
  readonly hasFileImages: boolean;
}

function Gallery({ person, hasFileImages }: GalleryProps): ReactNode {
  const { t } = useTranslation('photos');
  const { photos, unavailablePhotos } = usePersonPhotos(person);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const windowWidth = useWindowDimensions().width;
  const [listWidth, setListWidth] = useState(Math.min(windowWidth, MAX_CONTENT_WIDTH));
  const gridWidth = listWidth - 2 * LIST_PADDING;
  const columnCount = Math.max(Math.round(gridWidth / PREFERRED_CELL_WIDTH), 1);

  const header = (
    <View style={[styles.cell, styles.header]}>
      <AppText variant="title" numberOfLines={3}>
        {formatPersonName(person)}
      </AppText>
      {!hasFileImages && <Banner icon="images-outline" message={t('gallery.plainFile')} />}
    </View>
  );
  return (
    <View style={styles.gallery} onLayout={(event) => setListWidth(event.nativeEvent.layout.width)}>
      <VirtualList
        data={photos}
        numColumns={columnCount}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <View style={styles.cell}>
            <PhotoTile
              photo={item}
              index={index}
              size={gridWidth / columnCount - 2 * CELL_PADDING}
              hasCaption
              onPress={() => setViewedIndex(index)}
            />
          </View>
        )}
        ListFooterComponent={<UnavailablePhotos references={unavailablePhotos} />}
        ListFooterComponentStyle={styles.cell}
      />
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onDismiss={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1 },
  list: { paddingHorizontal: LIST_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: 20 },
  header: { gap: 16 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MediaReference } from '@/domain/analysis/photos/readMediaLink';
import type { Size } from '@/domain/model/geometry';
import { useMediaUri } from '@/hooks/useMedia';
import { formatFileType, formatMediaTitle } from '@/i18n/format/formatMedia';

import { EmptyState } from '../EmptyState';
import { DocumentThumbnail } from './DocumentThumbnail';
import { PhotoImage } from './PhotoImage';

/**
 * An image is decoded at this multiple of the viewport, to stay sharp under zoom. Decoding it
 * at full size instead would exceed Android's bitmap limit for a large scan.
 */
const OVERSAMPLING_FACTOR = 2;
const DOCUMENT_SIZE_RATIO = 0.65;

interface MediaPageProps {
  readonly media: MediaReference;
  readonly viewport: Size;
}

/** What the viewer shows of one image or document. */
export function MediaPage({ media, viewport }: MediaPageProps): ReactNode {
  const { t } = useTranslation('photos');
  const uri = useMediaUri(media);
  // Android rejects the font size of 0 that a thumbnail would have before the first layout.
  if (viewport.width === 0) return null;
  if (!media.isImage || uri === null) {
    return (
      <DocumentThumbnail
        title={formatMediaTitle(media)}
        fileType={formatFileType(media)}
        size={Math.min(viewport.width, viewport.height) * DOCUMENT_SIZE_RATIO}
      />
    );
  }
  return (
    <View style={styles.oversampled}>
      <PhotoImage
        photo={{ uri, crop: media.crop }}
        size={{
          width: viewport.width * OVERSAMPLING_FACTOR,
          height: viewport.height * OVERSAMPLING_FACTOR,
        }}
        fit="contain"
        fallback={
          <View style={[styles.fallback, viewport]}>
            <EmptyState
              icon="image-outline"
              title={t('cannotShow.title')}
              message={t('cannotShow.message')}
            />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  oversampled: { transform: [{ scale: 1 / OVERSAMPLING_FACTOR }] },
  fallback: { transform: [{ scale: OVERSAMPLING_FACTOR }] },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { MediaReference } from '@/domain/analysis/photos/readMediaLink';
import { useMediaUri } from '@/hooks/useMedia';
import { formatFileType, formatMediaTitle } from '@/i18n/format/formatMedia';
import { applyOpacity } from '@/theme/colors';
import { CARD_RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { DocumentThumbnail } from './DocumentThumbnail';
import { PhotoImage } from './PhotoImage';

const PRESSED_OVERLAY_OPACITY = 0.3;

interface MediaTileProps {
  readonly media: MediaReference;
  readonly size: number;
  readonly captionLineCount: number;
  readonly onPress: () => void;
}

/** A square thumbnail above its title. */
export function MediaTile({ media, size, captionLineCount, onPress }: MediaTileProps): ReactNode {
  const { t } = useTranslation('photos');
  const palette = usePalette();
  const pressedColor = applyOpacity(palette.background, PRESSED_OVERLAY_OPACITY);
  const uri = useMediaUri(media);
  const title = formatMediaTitle(media);
  return (
    <View style={[styles.tile, { width: size }]}>
      {media.isImage && uri !== null ? (
        <View style={[styles.image, { backgroundColor: palette.surfaceVariant }]}>
          <PhotoImage
            photo={{ uri, crop: media.crop }}
            size={{ width: size, height: size }}
            fallback={<Icon name="image-outline" size={32} color="caption" />}
          />
        </View>
      ) : (
        <DocumentThumbnail title={title} fileType={formatFileType(media)} size={size} />
      )}
      <AppText aria-hidden variant="caption" numberOfLines={captionLineCount}>
        {title}
      </AppText>
      {/* The button covers the tile, because its label is not all the text that a drawn page has. */}
      <Pressable
        role="button"
        aria-label={media.isImage ? title : t('documentLabel', { title })}
        onPress={onPress}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          pressed && { backgroundColor: pressedColor },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 4 },
  image: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Photo } from '@/domain/analysis/photos/readPersonPhotos';
import { CARD_RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PhotoImage } from './PhotoImage';

interface PhotoTileProps {
  readonly photo: Photo;
  readonly index: number;
  readonly size: number;
  readonly hasCaption?: boolean;
  readonly onPress: () => void;
}

export function PhotoTile({
  photo,
  index,
  size,
  hasCaption = false,
  onPress,
}: PhotoTileProps): ReactNode {
  const { t } = useTranslation('photos');
  const backgroundColor = usePalette().surfaceVariant;
  const label = photo.caption ?? t('untitledPhoto', { number: index + 1 });
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, { width: size }, pressed && styles.pressed]}
    >
      <View style={[styles.image, { backgroundColor }]}>
        <PhotoImage
          photo={photo}
          size={{ width: size, height: size }}
          fallback={<Icon name="image-outline" size={32} color="caption" />}
        />
      </View>
      {hasCaption && (
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 8 },
  pressed: { opacity: 0.7 },
  image: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
});

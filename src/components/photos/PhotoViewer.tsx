import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Photo } from '@/domain/analysis/photos/readPersonPhotos';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { FullScreenModal } from '../FullScreenModal';
import { IconButton } from '../IconButton';
import { PhotoImage } from './PhotoImage';
import { usePhotoZoom } from './usePhotoZoom';

const ZOOM_STEP = 2;
/**
 * The photo is decoded at this multiple of the viewport, to stay sharp under zoom. Decoding it
 * at full size instead would exceed Android's bitmap limit for a large scan.
 */
const OVERSAMPLING_FACTOR = 2;

interface PhotoViewerProps {
  readonly photos: readonly Photo[];
  readonly initialIndex: number;
  readonly onDismiss: () => void;
}

export function PhotoViewer({ photos, initialIndex, onDismiss }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation('photos');
  const [index, setIndex] = useState(initialIndex);
  const [isCropApplied, setIsCropApplied] = useState(true);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const { gesture, animatedStyle, zoomBy, resetZoom } = usePhotoZoom(viewport, moveIndex);
  const photo = photos[index];

  function moveIndex(offset: number): void {
    if (!photos[index + offset]) return;
    setIndex(index + offset);
    setIsCropApplied(true);
  }

  function showAdjacentPhoto(offset: number): void {
    resetZoom();
    moveIndex(offset);
  }

  function toggleCrop(): void {
    resetZoom();
    setIsCropApplied(!isCropApplied);
  }

  function measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setViewport({ width: layout.width, height: layout.height });
  }

  if (!photo) return null;
  return (
    <FullScreenModal
      title={t('viewer.position', { number: index + 1, count: photos.length })}
      onDismiss={onDismiss}
    >
      <GestureDetector gesture={gesture}>
        <View style={styles.viewport} onLayout={measureViewport}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.centered, animatedStyle]}>
            <View style={styles.oversampled}>
              <PhotoImage
                photo={isCropApplied ? photo : { ...photo, crop: null }}
                size={{
                  width: viewport.width * OVERSAMPLING_FACTOR,
                  height: viewport.height * OVERSAMPLING_FACTOR,
                }}
                fit="contain"
                fallback={
                  <View style={[styles.fallback, viewport]}>
                    <EmptyState icon="image-outline" title={t('cannotShow')} />
                  </View>
                }
              />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.footer}>
        {photo.caption !== null && (
          <AppText color="onSurface" align="center" numberOfLines={4} aria-live="polite">
            {photo.caption}
          </AppText>
        )}
        {photo.crop && (
          <AppButton
            mode="text"
            label={t(isCropApplied ? 'viewer.showWhole' : 'viewer.showCropped')}
            onPress={toggleCrop}
          />
        )}
        <View style={styles.controls}>
          <IconButton
            icon="chevron-back"
            label={t('viewer.previous')}
            disabled={index === 0}
            onPress={() => showAdjacentPhoto(-1)}
          />
          <IconButton
            icon="remove"
            label={t('viewer.zoomOut')}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton icon="add" label={t('viewer.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
          <IconButton
            icon="chevron-forward"
            label={t('viewer.next')}
            disabled={index === photos.length - 1}
            onPress={() => showAdjacentPhoto(1)}
          />
        </View>
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  oversampled: { transform: [{ scale: 1 / OVERSAMPLING_FACTOR }] },
  fallback: { transform: [{ scale: OVERSAMPLING_FACTOR }] },
  footer: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
});

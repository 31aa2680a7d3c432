import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { MediaReference } from '@/domain/analysis/photos/readMediaLink';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { AppButton } from '../AppButton';
import { FullScreenModal } from '../FullScreenModal';
import { IconButton } from '../IconButton';
import { MediaCaption, type LinkedScreen } from './MediaCaption';
import { MediaPage } from './MediaPage';
import { useOpenDocument } from './useOpenDocument';
import { usePhotoZoom } from './usePhotoZoom';

const ZOOM_STEP = 2;

/** It holds its own list, so that an import that adds media does not change the page. */
export interface ViewerSelection {
  readonly items: readonly MediaReference[];
  readonly index: number;
}

interface MediaViewerProps {
  readonly tree: FamilyTree;
  readonly selection: ViewerSelection;
  readonly onDismiss: () => void;
}

export function MediaViewer({ tree, selection, onDismiss }: MediaViewerProps): ReactNode {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  const openDocument = useOpenDocument();
  const isLandscape = useIsLandscape();
  const [index, setIndex] = useState(selection.index);
  const [isCropApplied, setIsCropApplied] = useState(true);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const { gesture, animatedStyle, zoomBy, resetZoom } = usePhotoZoom(viewport, moveIndex);
  const { items } = selection;
  const media = items[index];

  function moveIndex(offset: number): void {
    if (!items[index + offset]) return;
    setIndex(index + offset);
    setIsCropApplied(true);
  }

  function showAdjacentItem(offset: number): void {
    resetZoom();
    moveIndex(offset);
  }

  function toggleCrop(): void {
    resetZoom();
    setIsCropApplied(!isCropApplied);
  }

  function openScreen(screen: LinkedScreen, xref: string): void {
    onDismiss();
    navigation.push(screen, { xref });
  }

  function measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setViewport({ width: layout.width, height: layout.height });
  }

  if (!media) return null;
  const openInSystemViewer = (): void => void openDocument(media);
  return (
    <FullScreenModal
      title={t('viewer.position', { number: index + 1, totalCount: items.length })}
      actions={
        media.isImage && (
          <IconButton
            icon="open-outline"
            label={t('viewer.openElsewhere')}
            onPress={openInSystemViewer}
          />
        )
      }
      onDismiss={onDismiss}
    >
      <View style={[styles.content, isLandscape && styles.landscape]}>
        <GestureDetector gesture={gesture}>
          <View style={styles.viewport} onLayout={measureViewport}>
            <Animated.View style={[StyleSheet.absoluteFill, styles.centered, animatedStyle]}>
              <MediaPage
                media={isCropApplied ? media : { ...media, crop: null }}
                viewport={viewport}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
          <MediaCaption key={index} tree={tree} media={media} onOpenScreen={openScreen}>
            {media.crop && (
              <AppButton
                mode="outlined"
                label={t(isCropApplied ? 'viewer.showWhole' : 'viewer.showCropped')}
                onPress={toggleCrop}
              />
            )}
          </MediaCaption>
          <View style={styles.controls}>
            <IconButton
              icon="chevron-back"
              label={t('viewer.previous')}
              disabled={index === 0}
              onPress={() => showAdjacentItem(-1)}
            />
            {media.isImage ? (
              <>
                <IconButton
                  icon="remove"
                  label={t('viewer.zoomOut')}
                  onPress={() => zoomBy(1 / ZOOM_STEP)}
                />
                <IconButton
                  icon="add"
                  label={t('viewer.zoomIn')}
                  onPress={() => zoomBy(ZOOM_STEP)}
                />
              </>
            ) : (
              <AppButton
                label={t('viewer.openDocument')}
                onPress={openInSystemViewer}
                style={styles.openButton}
              />
            )}
            <IconButton
              icon="chevron-forward"
              label={t('viewer.next')}
              disabled={index === items.length - 1}
              onPress={() => showAdjacentItem(1)}
            />
          </View>
        </View>
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  landscape: { flexDirection: 'row' },
  viewport: { flex: 1, overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  bottomPanel: { maxHeight: '45%' },
  sidePanel: { justifyContent: 'space-between', width: '42%' },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN - 12,
    paddingVertical: 12,
  },
  openButton: { flex: 1 },
});

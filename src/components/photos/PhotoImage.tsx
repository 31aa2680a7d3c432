import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { Image as NativeImage, StyleSheet, View } from 'react-native';

import { computeCropLayout, COVER_TOP_RATIO, type ImageFit } from '@/domain/analysis/photos/crop';
import type { Photo } from '@/domain/analysis/photos/readPortraits';
import type { Size } from '@/domain/model/geometry';

import { limitDecodedSize } from './limitDecodedSize';

const COVER_POSITION = { top: `${COVER_TOP_RATIO * 100}%`, left: '50%' };

interface PhotoImageProps {
  readonly photo: Photo;
  readonly size: Size;
  readonly fit?: ImageFit;
  /** Replaces an image that cannot be decoded. */
  readonly fallback: ReactNode;
}

export function PhotoImage(props: PhotoImageProps): ReactNode {
  // The key resets the state when a list recycles the component for another image.
  return <CroppedImage key={props.photo.uri} {...props} />;
}

function CroppedImage({
  photo: { uri, crop },
  size,
  fit = 'cover',
  fallback,
}: PhotoImageProps): ReactNode {
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    // CROP is in original pixels, but on Android expo-image reports the downsampled size.
    if (crop)
      NativeImage.getSize(
        uri,
        (width, height) => setImageSize({ width, height }),
        () => setHasFailed(true),
      );
  }, [crop, uri]);

  if (hasFailed) return <View style={[styles.frame, size]}>{fallback}</View>;
  if (crop && !imageSize) return <View style={size} />;
  const layout = crop && imageSize && computeCropLayout(crop, imageSize, size, fit);
  return (
    <View style={[styles.frame, size]}>
      <View style={[styles.region, layout?.regionSize]}>
        <Image
          testID="photo"
          source={{ uri }}
          accessibilityLabel=""
          contentFit={fit}
          contentPosition={fit === 'cover' ? COVER_POSITION : 'center'}
          // A disk cache would keep copies of the photos after their file is deleted.
          cachePolicy="memory"
          onError={() => setHasFailed(true)}
          // Without it, iOS decodes the whole image and only then scales it down.
          enforceEarlyResizing
          style={layout ? limitDecodedSize(layout.imageRectangle, imageSize, size) : size}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  region: { overflow: 'hidden', pointerEvents: 'none' },
});

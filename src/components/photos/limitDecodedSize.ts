import { PixelRatio, type ImageStyle } from 'react-native';

import type { Rectangle } from '@/domain/analysis/photos/crop';
import type { Size } from '@/domain/model/geometry';

/** 8 MB as a bitmap. A frame with more pixels than this may decode as many as it has. */
const THUMBNAIL_PIXEL_LIMIT = 2_000_000;

/**
 * An image is decoded at the size of its view, and the view of a small crop is many times its
 * frame. Returns a style that covers `imageRectangle` with a smaller view, scaled up by a transform.
 */
export function limitDecodedSize(
  imageRectangle: Rectangle,
  imageSize: Size,
  frameSize: Size,
): ImageStyle {
  const pixelLimit = Math.max(THUMBNAIL_PIXEL_LIMIT, countScreenPixels(frameSize));
  const scale = Math.sqrt(countScreenPixels(imageRectangle) / pixelLimit);
  if (scale <= 1 || imageSize.width * imageSize.height <= pixelLimit) return imageRectangle;
  const width = imageRectangle.width / scale;
  const height = imageRectangle.height / scale;
  return {
    // A transform scales about the center of the view.
    left: imageRectangle.left + (imageRectangle.width - width) / 2,
    top: imageRectangle.top + (imageRectangle.height - height) / 2,
    width,
    height,
    transform: [{ scale }],
  };
}

function countScreenPixels({ width, height }: Size): number {
  return width * height * PixelRatio.get() ** 2;
}

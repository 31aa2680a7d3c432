import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native';

import { computePortraitRegion } from '@/domain/analysis/photos/crop';
import type { Photo } from '@/domain/analysis/photos/readPortraits';

/** Limits the bitmap of a large scan to 16 MB. */
const DECODE_LIMITS = { maxWidth: 2048, maxHeight: 2048 };
const JPEG_QUALITY = 0.85;
/** JPEG would turn the transparent parts of these formats black. */
const TRANSPARENT_FORMAT = /\.(png|gif|webp)$/i;

/** The new image holds neither the rest of a group photo nor the original's metadata. */
export async function renderPortrait(
  { uri, crop }: Pick<Photo, 'uri' | 'crop'>,
  sidePixels: number,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri, DECODE_LIMITS);
  const decodedImage = await context.renderAsync();
  // CROP is in the pixels of the original, which decoding may have scaled down.
  const region = computePortraitRegion(crop, crop ? await Image.getSize(uri) : decodedImage);
  const portrait = await context
    .crop({
      originX: Math.floor(region.left * decodedImage.width),
      originY: Math.floor(region.top * decodedImage.height),
      width: Math.floor(region.width * decodedImage.width),
      height: Math.floor(region.height * decodedImage.height),
    })
    .resize({ width: sidePixels, height: sidePixels })
    .renderAsync();
  const format = TRANSPARENT_FORMAT.test(uri) ? SaveFormat.PNG : SaveFormat.JPEG;
  const result = await portrait.saveAsync({
    format,
    compress: JPEG_QUALITY,
    base64: true,
  });
  for (const nativeObject of [context, decodedImage, portrait]) nativeObject.release();
  new File(result.uri).delete();
  return `data:image/${format};base64,${result.base64}`;
}

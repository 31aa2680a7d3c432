import { getChildValue, type GedNode } from '../../model/GedNode';
import type { Size } from '../../model/geometry';

/** A region of an image in pixels. A null `width` or `height` reaches the image's edge. */
export interface Crop {
  readonly left: number;
  readonly top: number;
  readonly width: number | null;
  readonly height: number | null;
}

export type ImageFit = 'cover' | 'contain';

export interface Rectangle extends Size {
  readonly left: number;
  readonly top: number;
}

interface CropLayout {
  /** The size at which the cropped region is displayed. */
  readonly regionSize: Size;
  /** The whole image, relative to the displayed region. */
  readonly imageRectangle: Rectangle;
}

/** A face is usually near the top of a portrait, so covering trims only this fraction from there. */
export const COVER_TOP_RATIO = 0.15;

const WHOLE_IMAGE: Crop = { left: 0, top: 0, width: null, height: null };

export function readCrop(cropNode: GedNode): Crop {
  return {
    left: readPositiveInteger(cropNode, 'LEFT') ?? 0,
    top: readPositiveInteger(cropNode, 'TOP') ?? 0,
    width: readPositiveInteger(cropNode, 'WIDTH'),
    height: readPositiveInteger(cropNode, 'HEIGHT'),
  };
}

/** Scales the region that `crop` selects, so that it covers `frameSize` or fits inside it. */
export function computeCropLayout(
  crop: Crop,
  imageSize: Size,
  frameSize: Size,
  fit: ImageFit,
): CropLayout {
  const region = clipToImage(crop, imageSize);
  const selectScale = fit === 'cover' ? Math.max : Math.min;
  const scale = selectScale(frameSize.width / region.width, frameSize.height / region.height);
  return {
    regionSize: { width: region.width * scale, height: region.height * scale },
    imageRectangle: {
      left: -region.left * scale,
      top: -region.top * scale,
      width: imageSize.width * scale,
      height: imageSize.height * scale,
    },
  };
}

/** Returns the square that a portrait shows, as fractions of the image's width and height. */
export function computePortraitRegion(crop: Crop | null, imageSize: Size): Rectangle {
  const region = clipToImage(crop ?? WHOLE_IMAGE, imageSize);
  const side = Math.min(region.width, region.height);
  return {
    left: (region.left + (region.width - side) / 2) / imageSize.width,
    top: (region.top + (region.height - side) * (crop ? 0.5 : COVER_TOP_RATIO)) / imageSize.height,
    width: side / imageSize.width,
    height: side / imageSize.height,
  };
}

/** A crop that is entirely outside the image selects the whole image. */
function clipToImage(crop: Crop, imageSize: Size): Rectangle {
  const width = Math.min(crop.width ?? Infinity, imageSize.width - crop.left);
  const height = Math.min(crop.height ?? Infinity, imageSize.height - crop.top);
  return width > 0 && height > 0 ? { ...crop, width, height } : { left: 0, top: 0, ...imageSize };
}

function readPositiveInteger(node: GedNode, tag: string): number | null {
  const value = Number(getChildValue(node, tag));
  return Number.isInteger(value) && value > 0 ? value : null;
}

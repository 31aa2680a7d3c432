import { readPersonPhotos, type Photo } from '@/domain/analysis/photos/readPersonPhotos';
import type { Point } from '@/domain/model/geometry';
import type { OpenFile } from '@/stores/OpenFile';

import type { Layer, PortraitShape } from '../Page';

interface PortraitPhoto {
  readonly shape: PortraitShape;
  readonly photo: Photo;
  /** Both are in points of the page. */
  readonly center: Point;
  readonly diameter: number;
}

/** Returns the portraits of `layer` that have a photo which a page may show. */
export function listPortraitPhotos(
  { shapes, scale, offset }: Layer,
  { tree, images }: Pick<OpenFile, 'tree' | 'images'>,
): PortraitPhoto[] {
  if (images.size === 0) return [];
  return shapes.flatMap((shape) => {
    if (shape.kind !== 'portrait' || !shape.person.showsPortrait) return [];
    const photo = readPersonPhotos(tree, shape.person, images).avatar;
    const center = { x: shape.center.x * scale + offset.x, y: shape.center.y * scale + offset.y };
    return photo ? { shape, photo, center, diameter: shape.diameter * scale } : [];
  });
}

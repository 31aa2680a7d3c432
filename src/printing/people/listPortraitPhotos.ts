import type { MediaCatalog } from '@/domain/analysis/photos/mediaCatalog';
import {
  findStoredPhotos,
  readPortraits,
  type Photo,
} from '@/domain/analysis/photos/readPortraits';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Point } from '@/domain/model/geometry';

import type { Layer, PortraitShape } from '../Page';

export interface PhotoSource {
  readonly tree: FamilyTree;
  readonly catalog: MediaCatalog;
}

interface PortraitPhoto {
  readonly shape: PortraitShape;
  /** The first that can be decoded is shown. */
  readonly photos: readonly Photo[];
  /** Both are in points of the page. */
  readonly center: Point;
  readonly diameter: number;
}

/** Returns the portraits of `layer` that have a photo which a page may show. */
export function listPortraitPhotos(
  { shapes, scale, offset }: Layer,
  { tree, catalog }: PhotoSource,
): PortraitPhoto[] {
  if (catalog.size === 0) return [];
  return shapes.flatMap((shape) => {
    if (shape.kind !== 'portrait' || !shape.person.showsPortrait) return [];
    const photos = findStoredPhotos(catalog, readPortraits(tree, shape.person));
    const center = { x: shape.center.x * scale + offset.x, y: shape.center.y * scale + offset.y };
    return photos.length > 0 ? { shape, photos, center, diameter: shape.diameter * scale } : [];
  });
}

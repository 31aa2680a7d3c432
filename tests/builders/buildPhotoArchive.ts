import { strToU8, zipSync } from 'fflate';

import { buildGedcomText, type TreeSpec } from './buildGedcomText';

/** Builds a GEDZIP. Each image holds its own path, which gives it a distinct, predictable hash. */
export function buildPhotoArchive(spec: TreeSpec, imagePaths: string[] = []) {
  return zipSync({
    'gedcom.ged': strToU8(buildGedcomText(spec)),
    ...Object.fromEntries(imagePaths.map((path) => [path, strToU8(path)])),
  });
}

import { strToU8, zipSync } from 'fflate';

import { buildGedcomText, type TreeSpec } from './buildGedcomText';

/** Builds a GEDZIP with one entry for each of `textsByPath`. */
export function buildMediaArchive(spec: TreeSpec, textsByPath: Record<string, string>) {
  const entries = Object.entries({ 'gedcom.ged': buildGedcomText(spec), ...textsByPath });
  return zipSync(Object.fromEntries(entries.map(([path, text]) => [path, strToU8(text)])));
}

/** Each image holds its own path, which gives it a distinct, predictable hash. */
export function buildPhotoArchive(spec: TreeSpec, imagePaths: string[] = []) {
  return buildMediaArchive(spec, Object.fromEntries(imagePaths.map((path) => [path, path])));
}

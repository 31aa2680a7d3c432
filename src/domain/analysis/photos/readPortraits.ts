import type { Crop } from './crop';
import { PRIMARY_LINK_TAG } from './findMediaLinks';
import { findMediaUri, type MediaCatalog } from './mediaCatalog';
import { readMediaLink, resolveMediaLink, type MediaReference } from './readMediaLink';
import { readRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import { findChildren, getChildValue, type GedNode } from '../../model/GedNode';
import type { Person } from '../../model/records';

/** GEDCOM has no tag for the primary photo; these are the extensions that programs write. */
const PRIMARY_FLAG_TAGS = ['_PRIM', '_PRIMARY', '_PREF'];

export interface Photo {
  /** The URI of the stored image, never one from the GEDCOM file. */
  readonly uri: string;
  readonly crop: Crop | null;
}

/**
 * Returns the images that may stand for `person`, the primary one first. Those of their events,
 * families and citations never qualify, since they can show someone else.
 */
export function readPortraits(tree: FamilyTree, person: Person): MediaReference[] {
  return listOwnLinks(tree, readRecord(tree, person))
    .flatMap((link) => readMediaLink(tree, link))
    .filter(({ isImage }) => isImage);
}

/** Returns those of `images` that `catalog` holds. */
export function findStoredPhotos(
  catalog: MediaCatalog,
  images: readonly MediaReference[],
): Photo[] {
  return images.flatMap(({ filePath, crop }) => {
    const uri = findMediaUri(catalog, filePath);
    return uri === null ? [] : { uri, crop };
  });
}

/** Returns the multimedia links directly under `record`, with the primary ones first. */
export function listOwnLinks(tree: FamilyTree, record: GedNode): GedNode[] {
  const links = findChildren(record, 'OBJE');
  const designatedLinks = findChildren(record, PRIMARY_LINK_TAG).map(
    (primaryLink) => links.find(({ pointer }) => pointer === primaryLink.pointer) ?? primaryLink,
  );
  const flaggedLinks = links.filter(hasPrimaryFlag);
  const linksToFlaggedMedia = links.filter((link) => hasPrimaryFlag(resolveMediaLink(tree, link)));
  return [...new Set([...designatedLinks, ...flaggedLinks, ...linksToFlaggedMedia, ...links])];
}

function hasPrimaryFlag(node: GedNode): boolean {
  return PRIMARY_FLAG_TAGS.some((tag) => getChildValue(node, tag)?.toUpperCase() === 'Y');
}

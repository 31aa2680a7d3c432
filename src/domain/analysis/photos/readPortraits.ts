import type { Crop } from './crop';
import { findMediaLinks, PRIMARY_LINK_TAG } from './findMediaLinks';
import { findMediaUri, type MediaCatalog } from './mediaCatalog';
import { readMediaLink, resolveMediaLink, type MediaReference } from './readMediaLink';
import { readRecord, resolveNode } from '../../gedcom/readRecord';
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
 * families and citations never qualify, since they can show someone else. A scan of a document
 * qualifies only when it is marked primary.
 */
export function readPortraits(tree: FamilyTree, person: Person): MediaReference[] {
  const record = readRecord(tree, person);
  const primaryLinks = listPrimaryLinks(tree, record);
  const otherLinks = findChildren(record, 'OBJE').filter((link) => !primaryLinks.includes(link));
  const evidencePointers = otherLinks.length > 0 ? listEvidencePointers(tree, record) : [];
  const photos = otherLinks.flatMap((link) => {
    const inferredKind = evidencePointers.includes(link.pointer ?? '') ? 'document' : 'photo';
    return readMediaLink(tree, link).filter(
      ({ statedKind }) => (statedKind ?? inferredKind) === 'photo',
    );
  });
  const primaryMedia = primaryLinks.flatMap((link) => readMediaLink(tree, link));
  return [...primaryMedia, ...photos].filter(({ isImage }) => isImage);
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
  return [...new Set([...listPrimaryLinks(tree, record), ...findChildren(record, 'OBJE')])];
}

/** Returns the multimedia records that the citations in `record` and their sources link. */
function listEvidencePointers(tree: FamilyTree, record: GedNode): string[] {
  const citations = [record, ...record.children].flatMap((node) => findChildren(node, 'SOUR'));
  const citationsBySource = new Map(citations.map((citation) => [citation.pointer, citation]));
  const sources = [...citationsBySource.values()].flatMap((node) => resolveNode(tree, node) ?? []);
  return findMediaLinks([...citations, ...sources]).flatMap(({ node }) => node.pointer ?? []);
}

function listPrimaryLinks(tree: FamilyTree, record: GedNode): GedNode[] {
  const links = findChildren(record, 'OBJE');
  const designatedLinks = findChildren(record, PRIMARY_LINK_TAG).map(
    (primaryLink) => links.find(({ pointer }) => pointer === primaryLink.pointer) ?? primaryLink,
  );
  const flaggedLinks = links.filter(hasPrimaryFlag);
  const linksToFlaggedMedia = links.filter((link) => hasPrimaryFlag(resolveMediaLink(tree, link)));
  return [...new Set([...designatedLinks, ...flaggedLinks, ...linksToFlaggedMedia])];
}

function hasPrimaryFlag(node: GedNode): boolean {
  return PRIMARY_FLAG_TAGS.some((tag) => getChildValue(node, tag)?.toUpperCase() === 'Y');
}

import { readCrop, type Crop } from './crop';
import { findMediaUri, getImageExtension, type MediaCatalog } from './mediaCatalog';
import { readRecord, resolveNode } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import { findChild, findChildren, getChildValue, type GedNode } from '../../model/GedNode';
import type { Person } from '../../model/records';

/** GEDCOM has no tag for the primary photo; these are the extensions that programs write. */
const PRIMARY_FLAG_TAGS = ['_PRIM', '_PRIMARY', '_PREF'];
const PRIMARY_LINK_TAG = '_PHOTO';
const IMAGE_FORMAT = /^(image\/(?!svg)|(jpe?g|png|gif|bmp|tiff?|webp)$)/i;

/** An image that the GEDCOM file refers to. */
export interface PhotoReference {
  readonly filePath: string;
  readonly caption: string | null;
  readonly crop: Crop | null;
}

export interface Photo extends PhotoReference {
  /** The URI of the extracted image, never one from the GEDCOM file. */
  readonly uri: string;
}

export interface PersonPhotos {
  /** The primary photo, else the person's first one. The images of events never qualify. */
  readonly avatar: Photo | null;
  /** The primary photo, the person's other ones, then those of their events. */
  readonly photos: readonly Photo[];
  /** The references that are remote or that the archive lacks. */
  readonly unavailablePhotos: readonly PhotoReference[];
}

export function readPersonPhotos(
  tree: FamilyTree,
  person: Person,
  catalog: MediaCatalog,
): PersonPhotos {
  const record = readRecord(tree, person);
  const eventLinks = person.events.flatMap(({ nodeIndex }) => {
    const eventNode = record.children[nodeIndex];
    return eventNode ? findChildren(eventNode, 'OBJE') : [];
  });
  const ownLinks = listOwnLinks(tree, record);
  const [avatar = null] = resolveLinks(tree, ownLinks, catalog).photos;
  return { avatar, ...resolveLinks(tree, [...ownLinks, ...eventLinks], catalog) };
}

/** Returns the multimedia links of `record`, with the primary ones first. */
function listOwnLinks(tree: FamilyTree, record: GedNode): GedNode[] {
  const links = findChildren(record, 'OBJE');
  const designatedLinks = findChildren(record, PRIMARY_LINK_TAG).map(
    (primaryLink) => links.find(({ pointer }) => pointer === primaryLink.pointer) ?? primaryLink,
  );
  const flaggedLinks = links.filter(hasPrimaryFlag);
  const linksToFlaggedMedia = links.filter((link) => hasPrimaryFlag(readMedia(tree, link)));
  return [...new Set([...designatedLinks, ...flaggedLinks, ...linksToFlaggedMedia, ...links])];
}

function hasPrimaryFlag(node: GedNode): boolean {
  return PRIMARY_FLAG_TAGS.some((tag) => getChildValue(node, tag)?.toUpperCase() === 'Y');
}

function resolveLinks(
  tree: FamilyTree,
  links: readonly GedNode[],
  catalog: MediaCatalog,
): Omit<PersonPhotos, 'avatar'> {
  const photos: Photo[] = [];
  const unavailablePhotos: PhotoReference[] = [];
  const visitedKeys = new Set<string>();
  for (const reference of links.flatMap((link) => readReferences(tree, link))) {
    const key = JSON.stringify(reference);
    if (visitedKeys.has(key)) continue;
    visitedKeys.add(key);
    const uri = findMediaUri(catalog, reference.filePath);
    if (uri === null) unavailablePhotos.push(reference);
    else photos.push({ ...reference, uri });
  }
  return { photos, unavailablePhotos };
}

function readReferences(tree: FamilyTree, link: GedNode): PhotoReference[] {
  const media = readMedia(tree, link);
  const cropNode = findChild(link, 'CROP');
  return findChildren(media, 'FILE')
    .filter((file) => isImageFile(file, media))
    .map((file, index) => ({
      filePath: file.value.trim(),
      caption:
        getChildValue(link, 'TITL') ?? getChildValue(file, 'TITL') ?? getChildValue(media, 'TITL'),
      // GEDCOM 7 applies CROP to the first image of a record with several files.
      crop: cropNode && index === 0 ? readCrop(cropNode) : null,
    }));
}

/** A link either points to a multimedia record or holds its substructures itself. */
function readMedia(tree: FamilyTree, link: GedNode): GedNode {
  return resolveNode(tree, link) ?? link;
}

function isImageFile(file: GedNode, media: GedNode): boolean {
  const format = getChildValue(file, 'FORM') ?? getChildValue(media, 'FORM') ?? '';
  return getImageExtension(file.value.trim()) !== null || IMAGE_FORMAT.test(format);
}

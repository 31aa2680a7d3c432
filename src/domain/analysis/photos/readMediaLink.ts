import { readCrop, type Crop } from './crop';
import { isDocumentTitle } from './isDocumentTitle';
import { getFileName, hasImageExtension } from './mediaCatalog';
import { convertToPlainText } from '../../gedcom/convertToPlainText';
import { resolveNode } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import { findChild, findChildren, getChildValue, type GedNode } from '../../model/GedNode';

const IMAGE_FORMAT = /^(image\/(?!svg)|(jpe?g|png|gif|bmp|tiff?|webp)$)/i;
/** Ancestry writes the medium as `_MTYPE`, beside a TYPE of "image" or "photo" even for a scan. */
const MEDIA_TYPE_TAGS = ['_MTYPE', 'MEDI', 'TYPE', '_TYPE'];
const PHOTO_TYPE = /^(photo|portrait|tombstone|headstone|painting)/i;
const DOCUMENT_TYPE =
  /^(book|card|census|certificate|document|fiche|film|magazine|manuscript|map|newspaper)/i;
const DATE_TAGS = ['DATE', '_DATE'];
const TIME_OF_DAY = /\d:\d\d/;

export type MediaKind = 'photo' | 'document';

/** One FILE of a multimedia link or record. */
export interface MediaReference {
  readonly filePath: string;
  readonly caption: string | null;
  readonly dateText: string | null;
  readonly crop: Crop | null;
  readonly isImage: boolean;
  /** Null for an image whose media type, title and file name state neither. */
  readonly statedKind: MediaKind | null;
}

/** Reads the files of `link`, which is an OBJE structure or record. */
export function readMediaLink(tree: FamilyTree, link: GedNode): MediaReference[] {
  const media = resolveMediaLink(tree, link);
  const cropNode = findChild(link, 'CROP');
  const files = findChildren(media, 'FILE').filter(({ value }) => value.trim() !== '');
  const firstImage = files.find((file) => isImageFile(file, media));
  return files.map((file) => {
    const isImage = isImageFile(file, media);
    const title = findFirstValue([link, file, media], ['TITL']);
    const dateText = findFirstValue([link, file, media], DATE_TAGS);
    return {
      filePath: file.value.trim(),
      caption: title && convertToPlainText(title),
      dateText: dateText !== null && isShownMediaDate(dateText) ? dateText : null,
      // GEDCOM 7 applies CROP to the first image of a record with several files.
      crop: cropNode && file === firstImage ? readCrop(cropNode) : null,
      isImage,
      statedKind: isImage ? readStatedKind(file, media, title) : 'document',
    };
  });
}

/** A link either points to a multimedia record or holds its substructures itself. */
export function resolveMediaLink(tree: FamilyTree, link: GedNode): GedNode {
  return resolveNode(tree, link) ?? link;
}

/** A date with a time of day is when the file was saved, not when the picture was taken. */
export function isShownMediaDate(dateText: string): boolean {
  return !TIME_OF_DAY.test(dateText);
}

function isImageFile(file: GedNode, media: GedNode): boolean {
  const format = findFirstValue([file, media], ['FORM']) ?? '';
  return hasImageExtension(file.value.trim()) || IMAGE_FORMAT.test(format);
}

function readStatedKind(file: GedNode, media: GedNode, title: string | null): MediaKind | null {
  const nodes = [file, media].flatMap((node) => [...findChildren(node, 'FORM'), node]);
  const mediaType = findFirstValue(nodes, MEDIA_TYPE_TAGS) ?? '';
  if (PHOTO_TYPE.test(mediaType)) return 'photo';
  const isDocument =
    DOCUMENT_TYPE.test(mediaType) ||
    isDocumentTitle(`${title ?? ''} ${getFileName(file.value.trim())}`);
  return isDocument ? 'document' : null;
}

function findFirstValue(nodes: readonly GedNode[], tags: readonly string[]): string | null {
  for (const node of nodes) {
    for (const tag of tags) {
      const value = getChildValue(node, tag);
      if (value !== null) return value;
    }
  }
  return null;
}

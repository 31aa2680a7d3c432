import { findMediaUri, type MediaCatalog } from './mediaCatalog';
import { isShownMediaDate } from './readMediaLink';
import type { Detail } from '../evidence/readDetails';

/**
 * Removes the details that hold no more than a stored file and its title, which a thumbnail shows.
 * A link to a missing file stays, because no other part of the screen has its text.
 */
export function omitShownMedia(details: readonly Detail[], catalog: MediaCatalog): Detail[] {
  return details.filter((detail) => !isShownMedia(detail, catalog));
}

function isShownMedia({ label, text, qualifiers }: Detail, catalog: MediaCatalog): boolean {
  if (label !== 'media') return false;
  const titleCount = qualifiers.filter(({ tag }) => tag === 'TITL').length + (text ? 1 : 0);
  const fileLines = qualifiers.filter(({ tag }) => tag === 'FILE');
  const otherLines = qualifiers.filter(({ tag }) => tag !== 'TITL' && tag !== 'FILE');
  return (
    titleCount <= 1 &&
    otherLines.every((line) => line.label === 'date' && isShownMediaDate(line.text)) &&
    fileLines.length > 0 &&
    fileLines.every((line) => findMediaUri(catalog, line.text) !== null)
  );
}

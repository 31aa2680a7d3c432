import { useMemo } from 'react';

import type { Detail } from '@/domain/analysis/evidence/readDetails';
import { findMediaUri } from '@/domain/analysis/photos/mediaCatalog';
import { omitShownMedia } from '@/domain/analysis/photos/omitShownMedia';
import { readPersonMedia } from '@/domain/analysis/photos/readLinkedMedia';
import type { MediaReference } from '@/domain/analysis/photos/readMediaLink';
import {
  findStoredPhotos,
  readPortraits,
  type Photo,
} from '@/domain/analysis/photos/readPortraits';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { useMediaStore, useOpenFileStore } from '@/stores/StoresContext';

export function useMediaUri({ filePath }: MediaReference): string | null {
  return useMediaStore(({ catalog }) => findMediaUri(catalog, filePath));
}

/** Returns those of the memoised `references` whose file is stored. */
export function useStoredMedia<Media extends MediaReference>(
  references: readonly Media[],
): readonly Media[] {
  const catalog = useMediaStore((state) => state.catalog);
  return useMemo(
    () => references.filter(({ filePath }) => findMediaUri(catalog, filePath) !== null),
    [catalog, references],
  );
}

/** Returns `details` without the media links that a `MediaStrip` beside them shows in full. */
export function useDetailsBesideMedia(details: readonly Detail[]): readonly Detail[] {
  return omitShownMedia(
    details,
    useMediaStore((state) => state.catalog),
  );
}

/** Returns the stored media of `person`, their events, their families and their citations. */
export function usePersonMedia(person: Person): readonly MediaReference[] {
  const tree = useTreeWithMedia(person);
  return useStoredMedia(useMemo(() => (tree ? readPersonMedia(tree, person) : []), [tree, person]));
}

/** Returns the stored portraits of `person`, the primary one first. */
export function usePortraits(person: Person): readonly Photo[] {
  const tree = useTreeWithMedia(person);
  const portraits = useMemo(() => (tree ? readPortraits(tree, person) : []), [tree, person]);
  // The catalog changes throughout an import, which must not render the avatars without a photo.
  const catalog = useMediaStore((state) => (portraits.length > 0 ? state.catalog : null));
  return useMemo(() => (catalog ? findStoredPhotos(catalog, portraits) : []), [catalog, portraits]);
}

/** Null while no media are stored, so that list rows read no records. */
function useTreeWithMedia(person: Person): FamilyTree | null {
  const hasMedia = useMediaStore(({ catalog }) => catalog.size > 0);
  const tree = useOpenFileStore(({ openFile }) => openFile?.tree);
  // During a file switch, `person` can still belong to the previous tree.
  return hasMedia && tree?.people[person.index] === person ? tree : null;
}

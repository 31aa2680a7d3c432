import { useMemo } from 'react';

import type { MediaCatalog } from '@/domain/analysis/photos/mediaCatalog';
import {
  readPersonPhotos,
  type PersonPhotos,
  type Photo,
} from '@/domain/analysis/photos/readPersonPhotos';
import type { Person } from '@/domain/model/records';
import type { OpenFile } from '@/stores/OpenFile';
import { useMediaStore, useOpenFileStore } from '@/stores/StoresContext';

const NO_PHOTOS: PersonPhotos = { avatar: null, photos: [], unavailablePhotos: [] };

export function usePersonPhotos(person: Person): PersonPhotos {
  const openFile = useOpenFileStore((state) => state.openFile);
  const catalog = useMediaStore((state) => state.catalog);
  return useMemo(() => readPhotos(openFile, person, catalog), [openFile, person, catalog]);
}

/** Reads no record when the file has no media, because every list row calls it. */
export function useAvatarPhoto(person: Person): Photo | null {
  const catalog = useMediaStore((state) => state.catalog);
  const fileWithMedia = useOpenFileStore(({ openFile }) => (catalog.size > 0 ? openFile : null));
  return useMemo(
    () => readPhotos(fileWithMedia, person, catalog).avatar,
    [fileWithMedia, person, catalog],
  );
}

function readPhotos(
  openFile: OpenFile | null,
  person: Person,
  catalog: MediaCatalog,
): PersonPhotos {
  // During a file switch, `person` can still belong to the previous tree.
  if (openFile?.tree.people[person.index] !== person) return NO_PHOTOS;
  return readPersonPhotos(openFile.tree, person, catalog);
}

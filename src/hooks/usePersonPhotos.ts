import { useMemo } from 'react';

import {
  readPersonPhotos,
  type PersonPhotos,
  type Photo,
} from '@/domain/analysis/photos/readPersonPhotos';
import type { Person } from '@/domain/model/records';
import type { OpenFile } from '@/stores/OpenFile';
import { useOpenFileStore } from '@/stores/StoresContext';

const NO_PHOTOS: PersonPhotos = { avatar: null, photos: [], unavailablePhotos: [] };

export function usePersonPhotos(person: Person): PersonPhotos {
  const openFile = useOpenFileStore((state) => state.openFile);
  return useMemo(() => readPhotos(openFile, person), [openFile, person]);
}

/** Reads no record when the file has no images, because every list row calls it. */
export function useAvatarPhoto(person: Person): Photo | null {
  const fileWithImages = useOpenFileStore(({ openFile }) =>
    openFile?.images.size ? openFile : null,
  );
  return useMemo(() => readPhotos(fileWithImages, person).avatar, [fileWithImages, person]);
}

function readPhotos(openFile: OpenFile | null, person: Person): PersonPhotos {
  // During a file switch, `person` can still belong to the previous tree.
  if (openFile?.tree.people[person.index] !== person) return NO_PHOTOS;
  return readPersonPhotos(openFile.tree, person, openFile.images);
}

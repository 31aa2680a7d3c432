import type { Person } from '@/domain/model/records';
import { useFileAnnotations, useOpenFileStore, useStores } from '@/stores/StoresContext';

interface BookmarkControl {
  readonly isBookmarked: boolean;
  readonly toggleBookmark: () => void;
}

/** Re-renders its component only when the bookmark of `person`, in the open file, changes. */
export function useBookmark(person: Person): BookmarkControl {
  const { annotations } = useStores();
  const file = useOpenFileStore((state) => state.openFile);
  const isBookmarked = useFileAnnotations(({ bookmarkedXrefs }) =>
    bookmarkedXrefs.has(person.xref),
  );

  function toggleBookmark(): void {
    if (file) void annotations.getState().toggleBookmark(file, person);
  }

  return { isBookmarked, toggleBookmark };
}

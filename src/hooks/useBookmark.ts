import type { Person } from '@/domain/model/records';
import { getPersonRecordId } from '@/storage/recordIds';
import { useBookmarksStore, useOpenFileStore, useStores } from '@/stores/StoresContext';

interface BookmarkControl {
  readonly isBookmarked: boolean;
  readonly toggleBookmark: () => void;
}

/** Re-renders its component only when the bookmark of `person`, in the open file, changes. */
export function useBookmark(person: Person): BookmarkControl {
  const { bookmarks } = useStores();
  const file = useOpenFileStore((state) => state.openFile);
  const isBookmarked = useBookmarksStore(
    ({ records }) => file !== null && records.has(getPersonRecordId(file.fileHash, person.xref)),
  );

  function toggleBookmark(): void {
    if (file) void bookmarks.getState().toggleBookmark(file, person);
  }

  return { isBookmarked, toggleBookmark };
}

import type { Person } from '@/domain/model/records';
import { getPersonRecordId } from '@/storage/recordIds';
import { useNotesStore, useOpenFileStore } from '@/stores/StoresContext';

/** Returns the user's note on `person` in the open file, or an empty string. */
export function useUserNoteText(person: Person): string {
  const fileHash = useOpenFileStore((state) => state.openFile?.fileHash ?? '');
  const id = getPersonRecordId(fileHash, person.xref);
  return useNotesStore(({ records }) => records.get(id)?.text ?? '');
}

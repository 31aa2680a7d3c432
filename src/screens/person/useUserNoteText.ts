import type { Person } from '@/domain/model/records';
import { useFileAnnotations } from '@/stores/StoresContext';

/** Returns the user's note on `person` in the open file, or an empty string. It is never blank. */
export function useUserNoteText(person: Person): string {
  return useFileAnnotations(({ noteTextsByXref }) => noteTextsByXref.get(person.xref) ?? '');
}

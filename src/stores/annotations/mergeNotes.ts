import type { UserNote } from '@/storage/schemas';

/** Returns a note with the text of both. Merging the same `added` again changes nothing. */
export function mergeNotes(existing: UserNote, added: UserNote): UserNote {
  if (existing.text.includes(added.text)) return existing;
  if (added.text.includes(existing.text)) return added;
  return { ...added, text: `${existing.text}\n\n${added.text}` };
}

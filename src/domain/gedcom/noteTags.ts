/** GEDCOM 7 writes a shared note, and a pointer to one, as SNOTE. */
export const NOTE_TAGS: readonly string[] = ['NOTE', 'SNOTE'];

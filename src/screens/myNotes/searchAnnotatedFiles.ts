import { forEachInBatches, scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import { foldText } from '@/domain/text/foldText';
import type { AnnotatedFile, AnnotatedPerson } from '@/stores/annotations/groupAnnotationsByFile';

/** Small, because the first search folds up to 5,000 characters for each person. */
const BATCH_SIZE = 10;

const searchKeys = new WeakMap<AnnotatedPerson, string>();

export function hasNoteOrBookmark(person: AnnotatedPerson): boolean {
  return person.noteText !== '' || person.isBookmarked;
}

/** Keeps the notes and bookmarks whose name or text contains all of the folded `words`. */
export function* searchAnnotatedFiles(
  files: readonly AnnotatedFile[],
  words: readonly string[],
): ChunkedTask<AnnotatedFile[]> {
  const matchingFiles: AnnotatedFile[] = [];
  for (const [index, file] of files.entries()) {
    const people: AnnotatedPerson[] = [];
    const filtering = forEachInBatches(
      file.people.filter(hasNoteOrBookmark),
      (person) => {
        if (words.every((word) => getSearchKey(person).includes(word))) people.push(person);
      },
      BATCH_SIZE,
    );
    yield* scaleProgress(filtering, index / files.length, (index + 1) / files.length);
    if (people.length > 0) matchingFiles.push({ ...file, people });
  }
  return matchingFiles;
}

function getSearchKey(person: AnnotatedPerson): string {
  const key =
    searchKeys.get(person) ?? foldText(`${person.fingerprint.fullName} ${person.noteText}`);
  searchKeys.set(person, key);
  return key;
}

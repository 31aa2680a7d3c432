import type { PersonFingerprint } from '@/domain/analysis/matching/PersonFingerprint';
import type {
  Annotation,
  Annotations,
  DismissedDuplicate,
  PersonAnnotation,
} from '@/storage/schemas';

export interface AnnotatedPerson {
  readonly fileHash: string;
  readonly xref: string;
  readonly fingerprint: PersonFingerprint;
  /** Empty when the person has no note. */
  readonly noteText: string;
  readonly isBookmarked: boolean;
  readonly isHomePerson: boolean;
  readonly lastEditTime: number;
}

export interface AnnotatedFile {
  readonly fileHash: string;
  readonly fileName: string;
  /** The most recently edited first. */
  readonly people: readonly AnnotatedPerson[];
  readonly dismissedDuplicates: readonly DismissedDuplicate[];
}

export interface AnnotationCounts {
  readonly noteCount: number;
  readonly bookmarkCount: number;
}

interface FileGroup extends Pick<AnnotatedFile, 'fileHash' | 'fileName'> {
  readonly peopleByXref: Map<string, AnnotatedPerson>;
  readonly dismissedDuplicates: DismissedDuplicate[];
}

/** Returns the files that have annotations, with the most recently edited one first. */
export function groupAnnotationsByFile(annotations: Annotations): AnnotatedFile[] {
  const groupsByHash = new Map<string, FileGroup>();

  function getGroup({ fileHash, fileName }: Annotation): FileGroup {
    const group = groupsByHash.get(fileHash) ?? {
      fileHash,
      fileName,
      peopleByXref: new Map(),
      dismissedDuplicates: [],
    };
    groupsByHash.set(fileHash, group);
    return group;
  }

  function updatePerson(
    annotation: PersonAnnotation,
    editedAt: string,
    fields: Partial<AnnotatedPerson>,
  ): void {
    const { peopleByXref } = getGroup(annotation);
    const person = peopleByXref.get(annotation.xref) ?? createAnnotatedPerson(annotation);
    const lastEditTime = Math.max(person.lastEditTime, Date.parse(editedAt));
    peopleByXref.set(person.xref, { ...person, ...fields, lastEditTime });
  }

  const { notes, bookmarks, homePeople, dismissedDuplicates } = annotations;
  for (const note of notes) updatePerson(note, note.updatedAt, { noteText: note.text });
  for (const bookmark of bookmarks)
    updatePerson(bookmark, bookmark.createdAt, { isBookmarked: true });
  for (const home of homePeople) updatePerson(home, home.createdAt, { isHomePerson: true });
  for (const pair of dismissedDuplicates) getGroup(pair).dismissedDuplicates.push(pair);

  return [...groupsByHash.values()]
    .map(({ peopleByXref, ...file }) => ({
      ...file,
      people: [...peopleByXref.values()].sort(compareRecency),
    }))
    .sort((first, second) => compareRecency(first.people[0], second.people[0]));
}

export function countAnnotations(people: readonly AnnotatedPerson[]): AnnotationCounts {
  return {
    noteCount: people.filter((person) => person.noteText !== '').length,
    bookmarkCount: people.filter((person) => person.isBookmarked).length,
  };
}

function createAnnotatedPerson({ fileHash, xref, fingerprint }: PersonAnnotation): AnnotatedPerson {
  return {
    fileHash,
    xref,
    fingerprint,
    noteText: '',
    isBookmarked: false,
    isHomePerson: false,
    lastEditTime: 0,
  };
}

function compareRecency(first?: AnnotatedPerson, second?: AnnotatedPerson): number {
  return (second?.lastEditTime ?? 0) - (first?.lastEditTime ?? 0);
}

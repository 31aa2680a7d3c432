import { appendToGroup } from '@/domain/appendToGroup';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import type { AnnotatedPerson } from '@/storage/schemas';

import { compareUpdateTimes, hasNoteOrBookmark, listLinkedFileKeys } from './annotatedPerson';
import { getAnnotationIndex, type PersonRecords } from './annotationIndex';

const BATCH_SIZE = 100;

/** The exports of one tree: files that are connected through people who have a link in both. */
export interface AnnotatedTree {
  readonly fileKeys: readonly string[];
  /** Those with a note or a bookmark, the most recently edited first. */
  readonly people: readonly AnnotatedPerson[];
}

/** Returns the trees that have a note or a bookmark, the most recently edited first. */
export function* groupByTree(records: PersonRecords): ChunkedTask<AnnotatedTree[]> {
  const { annotatedPeople } = getAnnotationIndex(records);
  const treesByFileKey = new Map<string, Set<string>>();
  const connecting = forEachInBatches(
    annotatedPeople,
    (person) => connectFiles(treesByFileKey, listLinkedFileKeys(person)),
    BATCH_SIZE,
  );
  yield* scaleProgress(connecting, 0, 0.5);

  const peopleByTree = new Map<Set<string>, AnnotatedPerson[]>();
  function addToTree(person: AnnotatedPerson): void {
    const tree = treesByFileKey.get(listLinkedFileKeys(person)[0] ?? '');
    if (tree) appendToGroup(peopleByTree, tree, person);
  }
  const people = annotatedPeople.filter(hasNoteOrBookmark).sort(compareRecency);
  yield* scaleProgress(forEachInBatches(people, addToTree, BATCH_SIZE), 0.5, 1);
  return [...peopleByTree].map(([fileKeys, people]) => ({ fileKeys: [...fileKeys], people }));
}

/** Makes `fileKeys`, and all files that are connected to them, share one set. */
function connectFiles(treesByFileKey: Map<string, Set<string>>, fileKeys: readonly string[]): void {
  const tree = treesByFileKey.get(fileKeys[0] ?? '') ?? new Set<string>();
  for (const fileKey of fileKeys) {
    if (tree.has(fileKey)) continue;
    for (const connectedKey of treesByFileKey.get(fileKey) ?? [fileKey]) {
      tree.add(connectedKey);
      treesByFileKey.set(connectedKey, tree);
    }
  }
}

function compareRecency(first: AnnotatedPerson, second: AnnotatedPerson): number {
  return compareUpdateTimes(getLastEdit(second), getLastEdit(first));
}

function getLastEdit({ note, bookmark }: AnnotatedPerson): AnnotatedPerson['note' | 'bookmark'] {
  return compareUpdateTimes(note, bookmark) >= 0 ? note : bookmark;
}

import type { Person } from '@/domain/model/records';
import type { ChunkedTask } from '@/domain/task/ChunkedTask';
import { runChunkedTask } from '@/domain/task/runChunkedTask';
import type { Clock } from '@/services/Services';
import { getPersonRecordId } from '@/storage/recordIds';
import type { Annotations } from '@/storage/schemas';

import { addAnnotations } from '../annotations/annotationStores';
import {
  createDismissedDuplicate,
  createHomePersonAnnotation,
  createPersonAnnotation,
} from '../annotations/createAnnotation';
import type { Stores } from '../createStores';
import type { OpenFile } from '../OpenFile';
import type { CarryOverItem, CarryOverPlan } from './planCarryOver';

interface CarryOverContext {
  readonly stores: Stores;
  readonly clock: Clock;
  readonly openFile: OpenFile;
}

/** Copies the missing annotations of `plan` to the open file. Resolves to whether they are saved. */
export async function applyCarryOver(
  { stores, clock, openFile }: CarryOverContext,
  plan: CarryOverPlan,
): Promise<boolean> {
  const copying = createCopies(openFile, plan, clock.getCurrentDate().toISOString());
  const copies = await runChunkedTask(copying);
  // Deleting all app data closes the file, and the copies must not outlast the deletion.
  if (stores.openFile.getState().openFile === null) return false;
  return addAnnotations(stores, copies);
}

/** Copies one item to the `target` that the user chose, and remembers the choice. */
export async function assignItem(
  context: CarryOverContext,
  item: CarryOverItem,
  target: Person,
): Promise<boolean> {
  const { stores, openFile } = context;
  const areCopiesSaved = await applyCarryOver(context, {
    items: [{ ...item, target }],
    missingPairs: [],
  });
  const { records, updatePreferences } = stores.filePreferences.getState();
  const assignedXrefs = {
    ...records.get(openFile.fileHash)?.assignedXrefs,
    [getPersonRecordId(item.source.fileHash, item.source.xref)]: target.xref,
  };
  return (await updatePreferences(openFile.fileHash, { assignedXrefs })) && areCopiesSaved;
}

function* createCopies(
  file: OpenFile,
  { items, missingPairs }: CarryOverPlan,
  timestamp: string,
): ChunkedTask<Annotations> {
  const copies: Annotations = { notes: [], bookmarks: [], dismissedDuplicates: [], homePeople: [] };
  for (const [index, { target, missing }] of items.entries()) {
    if (!target) continue;
    const annotation = createPersonAnnotation(file, target);
    if (missing.noteText !== '')
      copies.notes.push({ ...annotation, text: missing.noteText, updatedAt: timestamp });
    if (missing.isBookmarked) copies.bookmarks.push({ ...annotation, createdAt: timestamp });
    if (missing.isHomePerson)
      copies.homePeople.push({ ...createHomePersonAnnotation(file, target), createdAt: timestamp });
    yield index / items.length;
  }
  for (const [personA, personB] of missingPairs) {
    copies.dismissedDuplicates.push(createDismissedDuplicate(file, personA, personB));
    yield 1;
  }
  return copies;
}

import type { Backup } from '@/storage/backupFile';
import type { StoredPlaceChoice } from '@/storage/schemas';

import { selectChosenEncoding } from '../createFilePreferencesStore';
import type { Stores } from '../createStores';
import type { PersonRecords } from './annotationIndex';
import { collapseCopies } from './collapseCopies';
import { countAddedAnnotations, type AnnotationCounts } from './countAnnotations';
import { previewEdit, type Draft } from './createDraft';
import { restorePeople, type DeletedAnnotationPolicy } from './restorePeople';
import { selectRestoredChoices } from './restorePlaceChoices';

export interface RestoreReport {
  readonly added: AnnotationCounts;
  /** What the backup has and the user has since deleted. `restoreDeleted` would add it. */
  readonly omitted: AnnotationCounts;
  readonly isSaved: boolean;
}

/** Merges `backup` into the loaded stores. Repeating it completes an interrupted restore. */
export async function restoreBackup(
  stores: Stores,
  backup: Backup,
  policy: DeletedAnnotationPolicy = 'keepDeleted',
): Promise<RestoreReport> {
  // The files come first, so that a restored note is never without the name of its file.
  const areFilesSaved = await restoreFiles(stores, backup);
  const getRecords = (): PersonRecords => stores.annotations.getState().records;
  const recordsBefore = getRecords();
  const { applyEdit } = stores.annotations.getState();
  const selectChoices = (choicePolicy: DeletedAnnotationPolicy): StoredPlaceChoice[] =>
    selectRestoredChoices(
      stores.placeChoices.getState().records,
      backup.placeChoices ?? [],
      choicePolicy,
    );
  const addedChoices = selectChoices(policy);
  const writes = [
    stores.placeChoices.getState().putRecords(addedChoices),
    applyEdit((draft) => restorePeople(draft, backup.people, policy)),
    applyEdit(collapseCopies),
  ];
  const restoreAll = (draft: Draft): void => restorePeople(draft, backup.people, 'restoreDeleted');
  const added = countAddedAnnotations(recordsBefore, getRecords());
  const omitted = countAddedAnnotations(getRecords(), previewEdit(getRecords(), restoreAll));
  const isSaved = (await Promise.all(writes)).every(Boolean) && areFilesSaved;
  return {
    added: addChoiceCount(added, addedChoices),
    omitted: addChoiceCount(omitted, selectChoices('restoreDeleted')),
    isSaved,
  };
}

/** Applies a restored encoding to the open file, and repeats the carry-over offer of every file. */
export async function applyRestoredState(stores: Stores): Promise<void> {
  await stores.carryOver.getState().reopenOffers();

  const { openFile, reopenWithEncoding } = stores.openFile.getState();
  if (!openFile) return;
  const encoding = selectChosenEncoding(stores.filePreferences.getState(), openFile.fileHash);
  if (encoding && encoding !== openFile.tree.encoding) await reopenWithEncoding(encoding);
  else await stores.carryOver.getState().checkOpenFile();
}

function addChoiceCount(
  counts: AnnotationCounts,
  choices: readonly StoredPlaceChoice[],
): AnnotationCounts {
  return choices.length > 0 ? { ...counts, placeChoiceCount: choices.length } : counts;
}

async function restoreFiles(
  { knownFiles, filePreferences }: Stores,
  { files, chosenEncodings }: Backup,
): Promise<boolean> {
  const storedFiles = knownFiles.getState().records;
  const preferences = filePreferences.getState().records;
  const changedPreferences = chosenEncodings.flatMap(({ fileHash, encoding }) => {
    const stored = preferences.get(fileHash);
    const hasChoice = stored?.chosenEncoding !== undefined;
    return hasChoice ? [] : [{ ...stored, id: fileHash, chosenEncoding: encoding }];
  });
  const results = await Promise.all([
    knownFiles.getState().putRecords(files.filter(({ id }) => !storedFiles.has(id))),
    filePreferences.getState().putRecords(changedPreferences),
  ]);
  return results.every(Boolean);
}

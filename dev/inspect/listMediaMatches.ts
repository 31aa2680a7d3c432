import { matchMediaPaths } from '@/domain/analysis/photos/matchMediaPaths';
import { mediaReferenceIndex } from '@/domain/analysis/photos/mediaReferenceIndex';
import { getBaseDirectory, type ArchiveListing } from '@/domain/gedcom/archive/extractGedcom';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

interface MediaMatch {
  readonly reference: string;
  readonly entryName: string | null;
}

export function listMediaMatches(tree: FamilyTree, archive: ArchiveListing | null): MediaMatch[] {
  const references = runTaskToCompletion(mediaReferenceIndex.load(tree));
  const matches =
    archive &&
    runTaskToCompletion(
      matchMediaPaths(references, archive.otherEntries, getBaseDirectory(archive)),
    );
  return references.map((reference) => ({
    reference,
    entryName: matches?.get(reference)?.path ?? null,
  }));
}

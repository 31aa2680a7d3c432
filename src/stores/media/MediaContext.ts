import { matchMediaPaths, type MediaCandidate } from '@/domain/analysis/photos/matchMediaPaths';
import { mediaReferenceIndex } from '@/domain/analysis/photos/mediaReferenceIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { runChunkedTask } from '@/domain/task/runChunkedTask';
import type { FileService } from '@/services/FileService';

/** The tree whose media are read or imported. */
export interface MediaContext {
  readonly files: FileService;
  readonly fileHash: string;
  readonly tree: FamilyTree;
  readonly signal: AbortSignal;
}

export function loadReferences({ tree, signal }: MediaContext): Promise<readonly string[]> {
  return runChunkedTask(mediaReferenceIndex.load(tree), { signal });
}

/** Returns the tree's FILE values that each candidate matches, without the candidates that have none. */
export async function matchReferences<Candidate extends MediaCandidate>(
  context: MediaContext,
  candidates: readonly Candidate[],
  baseDirectory?: string,
): Promise<Map<Candidate, string[]>> {
  const referencesByCandidate = new Map<Candidate, string[]>();
  if (candidates.length === 0) return referencesByCandidate;
  const matching = matchMediaPaths(await loadReferences(context), candidates, baseDirectory);
  for (const [reference, candidate] of await runChunkedTask(matching, { signal: context.signal })) {
    const references = referencesByCandidate.get(candidate) ?? [];
    references.push(reference);
    referencesByCandidate.set(candidate, references);
  }
  return referencesByCandidate;
}

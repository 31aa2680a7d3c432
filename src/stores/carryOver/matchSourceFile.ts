import { matchFingerprints } from '@/domain/analysis/matching/matchFingerprints';
import { indexPeopleByPreviousXref, matchVersions } from '@/domain/analysis/matching/matchVersions';
import type { PersonFingerprint } from '@/domain/analysis/matching/PersonFingerprint';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import { runChunkedTask, type RunOptions } from '@/domain/task/runChunkedTask';
import type { Services } from '@/services/Services';

import { getAnnotations } from '../annotations/annotationStores';
import type { Stores } from '../createStores';
import { runOnRecentTree } from './runOnRecentTree';

interface SourceMatch {
  /** The people of the tree, keyed by their xrefs in the source file. */
  readonly peopleBySourceXref: ReadonlyMap<string, Person>;
  /** Whether the tree shares most people with the source, or any annotated one if that is gone. */
  readonly isRelated: boolean;
}

interface MatchRequest extends RunOptions {
  readonly sourceFileHash: string;
  readonly tree: FamilyTree;
}

/** The offer and the screen that follows it need the same match, which parses the source file. */
const lastMatches = new WeakMap<FamilyTree, SourceMatch & { readonly sourceFileHash: string }>();

/** Matches from the source file itself, or from the stored fingerprints when it is gone. */
export async function matchSourceFile(
  stores: Stores,
  services: Services,
  { sourceFileHash, tree, ...runOptions }: MatchRequest,
): Promise<SourceMatch> {
  const lastMatch = lastMatches.get(tree);
  if (lastMatch?.sourceFileHash === sourceFileHash) return lastMatch;

  const match = await runOnRecentTree(stores, services, {
    ...runOptions,
    fileHash: sourceFileHash,
    createTask: (sourceTree) => matchTrees(sourceTree, tree),
  });
  if (match) {
    lastMatches.set(tree, { ...match, sourceFileHash });
    return match;
  }

  const matching = matchFingerprints(collectFingerprints(stores, sourceFileHash), tree);
  const peopleBySourceXref = await runChunkedTask(matching, runOptions);
  return { peopleBySourceXref, isRelated: peopleBySourceXref.size > 0 };
}

function* matchTrees(sourceTree: FamilyTree, tree: FamilyTree): ChunkedTask<SourceMatch> {
  const versionMatch = yield* scaleProgress(matchVersions(sourceTree, tree), 0, 0.95);
  const peopleBySourceXref = yield* scaleProgress(indexPeopleByPreviousXref(versionMatch), 0.95, 1);
  return { peopleBySourceXref, isRelated: versionMatch.isSameTree };
}

function collectFingerprints(stores: Stores, fileHash: string): Map<string, PersonFingerprint> {
  const { notes, bookmarks, homePeople, dismissedDuplicates } = getAnnotations(stores);
  const fingerprintsByXref = new Map<string, PersonFingerprint>();
  for (const pair of dismissedDuplicates) {
    if (pair.fileHash !== fileHash) continue;
    fingerprintsByXref.set(pair.xrefA, pair.fingerprintA).set(pair.xrefB, pair.fingerprintB);
  }
  for (const record of [...homePeople, ...bookmarks, ...notes]) {
    if (record.fileHash === fileHash) fingerprintsByXref.set(record.xref, record.fingerprint);
  }
  return fingerprintsByXref;
}

import { matchIdentities } from './matchIdentities';
import {
  identityIndex,
  readIdentities,
  type FileIdentities,
  type RecordIdentity,
} from './readIdentities';
import type { ChunkedFile } from '../../gedcom/scanChunks';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

export interface VersionMatch {
  readonly previous: FileIdentities;
  readonly current: readonly RecordIdentity[];
  /** From identities of `previous` to those of `current`. */
  readonly matches: ReadonlyMap<RecordIdentity, RecordIdentity>;
  /** Whether most people of the smaller file are matched. */
  readonly isSameTree: boolean;
}

/** Matches the people of another file with those of `tree`, without building its tree. */
export function* matchVersions(
  previousFile: ChunkedFile,
  tree: FamilyTree,
): ChunkedTask<VersionMatch> {
  const current = yield* scaleProgress(identityIndex.load(tree), 0, 0.35);
  const previous = yield* scaleProgress(readIdentities(previousFile), 0.35, 0.7);
  const matches = yield* scaleProgress(matchIdentities(previous.identities, current), 0.7, 1);
  const smallerCount = Math.min(previous.identities.length, current.length);
  return { previous, current, matches, isSameTree: matches.size > smallerCount / 2 };
}

/** Returns the matched people of `tree`, keyed by their xrefs in the previous file. */
export function* indexPeopleByPreviousXref(
  { previous, matches }: VersionMatch,
  tree: FamilyTree,
): ChunkedTask<Map<string, Person>> {
  const peopleByXref = new Map<string, Person>();
  yield* forEachInBatches(previous.identities, (source) => {
    const target = matches.get(source);
    const person = target && tree.people[target.index];
    const ownsXref = previous.identitiesByXref.get(source.xref) === source;
    if (person && ownsXref) peopleByXref.set(source.xref, person);
  });
  return peopleByXref;
}

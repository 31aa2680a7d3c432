import { createFingerprint } from '@/domain/analysis/matching/createFingerprint';
import { matchFingerprints } from '@/domain/analysis/matching/matchFingerprints';
import { matchTrees } from '@/domain/analysis/matching/matchTrees';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

import type { TreeSpec } from '../builders/buildGedcomText';
import { buildTree, getPerson } from '../builders/buildTree';

/** Returns the xref in `current` of the person with the id `old` in `previous`. */
type FindMatch = (previous: TreeSpec, current: TreeSpec) => string | null;

export const findMatchWithFile: FindMatch = (previous, current) => {
  const tree = buildTree(previous);
  const { source } = runTaskToCompletion(matchTrees(tree, buildTree(current)));
  return source.getCounterpart(getPerson(tree, 'old'))?.xref ?? null;
};

const findMatchFromFingerprint: FindMatch = (previous, current) => {
  const tree = buildTree(previous);
  const fingerprints = new Map([['old', createFingerprint(tree, getPerson(tree, 'old'))]]);
  const matches = runTaskToCompletion(matchFingerprints(fingerprints, buildTree(current)));
  return matches.get('old')?.xref ?? null;
};

/** The two entry points of the matcher, for `describe.each`. */
export const MATCHERS: [string, FindMatch][] = [
  ['with the previous file', findMatchWithFile],
  ['from a stored fingerprint', findMatchFromFingerprint],
];

import assert from 'node:assert/strict';

import { compareVersions } from '@/domain/analysis/changes/compareVersions';
import { createFingerprint } from '@/domain/analysis/matching/createFingerprint';
import { matchFingerprints } from '@/domain/analysis/matching/matchFingerprints';
import { indexPeopleByPreviousXref, matchVersions } from '@/domain/analysis/matching/matchVersions';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

/** A file that is compared with itself has no changes, and matches nobody to someone else. */
export function checkSelfComparison(tree: FamilyTree) {
  for (const [xref, person] of matchWithFile(tree, tree)) assert.equal(person.xref, xref);
  const { added, removed, changed } = runTaskToCompletion(compareVersions(tree, tree));
  assert.deepEqual([added.length, removed.length, changed.length], [0, 0, 0]);
}

/** `trees` are exports of one family whose names are unique. Everyone matches in every direction. */
export function checkCarryOverBetweenExports(trees: readonly FamilyTree[]) {
  for (const source of trees) {
    for (const target of trees.filter((tree) => tree !== source)) {
      for (const matches of [matchWithFile(source, target), matchWithoutFile(source, target)]) {
        assert.deepEqual(
          source.people.map(({ xref }) => matches.get(xref)?.fullName),
          source.people.map(({ fullName }) => fullName),
        );
      }
    }
  }
}

function matchWithFile(source: FamilyTree, target: FamilyTree) {
  const versionMatch = runTaskToCompletion(matchVersions(source, target));
  return runTaskToCompletion(indexPeopleByPreviousXref(versionMatch));
}

function matchWithoutFile(source: FamilyTree, target: FamilyTree) {
  const fingerprints = new Map(
    source.people.map((person) => [person.xref, createFingerprint(source, person)]),
  );
  return runTaskToCompletion(matchFingerprints(fingerprints, target));
}

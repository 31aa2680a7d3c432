import assert from 'node:assert/strict';

import { listChanges } from '@/domain/analysis/changes/listChanges';
import { createFingerprint } from '@/domain/analysis/matching/createFingerprint';
import { createSignature } from '@/domain/analysis/matching/createSignature';
import { matchFingerprints } from '@/domain/analysis/matching/matchFingerprints';
import { matchTrees } from '@/domain/analysis/matching/matchTrees';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

import { createNewerExport, type ExportEdits } from './createNewerExport';

const MIN_MATCH_RATIO = 0.95;
/** Smaller files are mostly syntax tests, whose people have no name, date or relative. */
const MIN_MEASURED_PERSON_COUNT = 10;

const RENUMBERING: ExportEdits = { seed: 1, editRate: 0, removalRate: 0 };
const LATER_EXPORTS: readonly ExportEdits[] = [
  { seed: 2, editRate: 0.1, removalRate: 0.05 },
  { seed: 3, editRate: 0.1, removalRate: 0.3 },
];

type Matcher = (target: FamilyTree) => (person: Person) => Person | undefined;

/**
 * Matches `tree` with shuffled exports without UIDs, with its file and from its fingerprints. No
 * match may be wrong. Returns the matched shares for the file's result line.
 */
export function checkMatching(tree: FamilyTree) {
  const matchers = createMatchers(tree);
  const ratiosByExport = [RENUMBERING, ...LATER_EXPORTS].flatMap((edits) => {
    if (edits !== RENUMBERING && tree.people.length < MIN_MEASURED_PERSON_COUNT) return [];
    const newer = createNewerExport(tree, edits);
    const counts = matchers.map((matchWith) => {
      const getMatch = matchWith(newer.tree);
      return tree.people.filter((person) => {
        const match = getMatch(person);
        assert.ok(!match || newer.getOriginal(match) === person, `Wrong match for ${person.xref}`);
        return match;
      }).length;
    });
    if (edits === RENUMBERING) {
      assertMostMatched(tree, Math.min(...counts));
      assertNoChanges(tree, newer.tree);
    }
    return counts.map((count) => ((100 * count) / newer.tree.people.length).toFixed(1)).join('/');
  });
  return `matched % ${ratiosByExport.join(', ')}`;
}

/** `trees` are exports of one family whose names are unique. Everyone matches in every direction. */
export function checkCarryOverBetweenExports(trees: readonly FamilyTree[]) {
  for (const source of trees) {
    for (const target of trees.filter((tree) => tree !== source)) {
      for (const matchWith of createMatchers(source)) {
        assert.deepEqual(
          source.people.map(matchWith(target)).map((match) => match?.fullName),
          source.people.map(({ fullName }) => fullName),
        );
      }
    }
  }
}

/** Nobody of `tree` matches anyone of `unrelatedTree`. */
export function checkUnrelatedTree(tree: FamilyTree, unrelatedTree: FamilyTree) {
  for (const matchWith of createMatchers(unrelatedTree)) {
    assert.deepEqual(
      unrelatedTree.people.filter(matchWith(tree)).map(({ xref }) => xref),
      [],
    );
  }
}

function createMatchers(source: FamilyTree): Matcher[] {
  const fingerprints = new Map(
    source.people.map((person) => [person.xref, createFingerprint(source, person)]),
  );
  return [
    (target) => runTaskToCompletion(matchTrees(source, target)).source.getCounterpart,
    (target) => {
      const matches = runTaskToCompletion(matchFingerprints(fingerprints, target));
      return ({ xref }) => matches.get(xref);
    },
  ];
}

/** Records with the same name, facts and relatives cannot be told apart, so they do not count. */
function assertMostMatched({ people }: FamilyTree, matchCount: number) {
  if (people.length < MIN_MEASURED_PERSON_COUNT) return;
  const counts = new Map<string, number>();
  for (const key of people.map(createSignature)) counts.set(key, (counts.get(key) ?? 0) + 1);
  const distinctCount = [...counts.values()].filter((count) => count === 1).length;
  assert.ok(
    matchCount >= distinctCount * MIN_MATCH_RATIO,
    `Matched ${matchCount} of ${distinctCount} distinct people`,
  );
}

function assertNoChanges(tree: FamilyTree, renumberedTree: FamilyTree) {
  // The order of the records decides which of three partners a family keeps.
  if (tree.warningCounts.extraPartner > 0) return;
  const match = runTaskToCompletion(matchTrees(tree, renumberedTree));
  const { added, removed, changed } = runTaskToCompletion(listChanges(match));
  assert.deepEqual([added.length, removed.length, changed.length], [0, 0, 0]);
}

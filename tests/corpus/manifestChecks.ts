import assert from 'node:assert/strict';

import type { FamilyTree } from '@/domain/model/FamilyTree';
import { findTextEncoding } from '@/domain/model/TextEncoding';

import type { ManifestEntry, RelationshipPair } from './manifest';
import {
  summarizeRelationship,
  getPersonByXref,
  summarizePerson,
} from '../../dev/inspect/commands';
import { loadTree } from '../../dev/inspect/loadTree';

/** Opens the file as a user would: a misstated encoding raises the notice and is then chosen. */
export function loadCorpusTree(filePath: string, entry: ManifestEntry) {
  const tree = loadTree(filePath);
  const actualEncoding = findTextEncoding(entry.actualEncoding ?? null);
  if (actualEncoding === null || actualEncoding === tree.encoding) return tree;
  assert.ok(
    tree.encodingNoticeCause,
    `Read as ${tree.encoding}, not ${actualEncoding}, without a notice`,
  );
  return loadTree(filePath, actualEncoding);
}

export function checkCounts(tree: FamilyTree, { personCount, familyCount }: ManifestEntry) {
  assert.deepEqual(
    { personCount: tree.people.length, familyCount: tree.families.length },
    { personCount, familyCount },
  );
}

export function checkSamples(tree: FamilyTree, { samples }: ManifestEntry) {
  for (const sample of samples) {
    const summary = summarizePerson(getPersonByXref(tree, sample.xref));
    assert.deepEqual(summary, { ...summary, ...sample });
  }
}

export function checkRelationshipPair(tree: FamilyTree, pair: RelationshipPair) {
  const { distanceA, distanceB } = summarizeRelationship(
    getPersonByXref(tree, pair.xrefA),
    getPersonByXref(tree, pair.xrefB),
  );
  const expectedDistances = pair.tiedDistances ?? [[pair.distanceA, pair.distanceB]];
  assert.ok(
    expectedDistances.some(
      ([expectedA, expectedB]) => distanceA === expectedA && distanceB === expectedB,
    ),
    `Distances of ${pair.xrefA}:${pair.xrefB} must be one of ${JSON.stringify(expectedDistances)}, got [${distanceA},${distanceB}]`,
  );
}

import * as fc from 'fast-check';

import { buildTree, getPerson } from '@tests/builders/buildTree';
import { createFamiliesArbitrary } from '@tests/builders/familyArbitraries';

import { findRelationships, getClosestRelationship } from './findRelationships';
import { getKinshipChain } from './getKinshipChain';
import { getHomeRelationshipIndex } from './homeRelationshipIndex';
import type { Relationship } from './Relationship';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function loadIndex(tree: FamilyTree, homePerson: Person) {
  return runTaskToCompletion(getHomeRelationshipIndex(homePerson.index).load(tree));
}

function getChain(relationship: Relationship | null) {
  return relationship && getKinshipChain(relationship);
}

function assertForEveryTree(checkTree: (tree: FamilyTree, homePerson: Person) => void) {
  const property = fc.property(createFamiliesArbitrary(40, 30), fc.nat(), (families, number) => {
    const tree = buildTree({ people: { p0: {} }, families });
    checkTree(tree, tree.people[number % tree.people.length] ?? getPerson(tree, 'p0'));
  });
  return fc.assert(property, { seed: 1837, numRuns: 150 });
}

test('names everyone as the calculator does', async () => {
  await assertForEveryTree((tree, homePerson) => {
    const { getRelationship } = loadIndex(tree, homePerson);

    const expectedChains = tree.people.map((person) =>
      getChain(getClosestRelationship(runTaskToCompletion(findRelationships(homePerson, person)))),
    );

    expect(tree.people.map(getRelationship).map(getChain)).toEqual(expectedChains);
  });
});

test('finds the same blood relatives as the calculator', async () => {
  await assertForEveryTree((tree, homePerson) => {
    const { isBloodRelative } = loadIndex(tree, homePerson);

    const expectedFlags = tree.people.map(
      (person) =>
        runTaskToCompletion(findRelationships(homePerson, person)).bloodRelationships.length > 0,
    );

    expect(tree.people.map(isBloodRelative)).toEqual(expectedFlags);
  });
});

test('ends a line at the generation limit of the calculator', () => {
  const families = Array.from({ length: 21 }, (_, index) => ({
    husband: `p${index}`,
    children: [`p${index + 1}`],
  }));
  const tree = buildTree({ families });

  const { isBloodRelative } = loadIndex(tree, getPerson(tree, 'p0'));

  expect(['p20', 'p21'].map((id) => isBloodRelative(getPerson(tree, id)))).toEqual([true, false]);
});

test('does not relate a person of another tree', () => {
  const spec = { families: [{ husband: 'father', children: ['me'] }] };
  const tree = buildTree(spec);

  const { getRelationship } = loadIndex(tree, getPerson(tree, 'me'));

  expect(getRelationship(getPerson(buildTree(spec), 'father'))).toBeNull();
});

import { buildTree } from '@tests/builders/buildTree';

import { compareTrees } from './compareTrees';
import { runTaskToCompletion } from '../../task/ChunkedTask';

/** Ada and her parents, and `strangers` who are in no other tree. */
function buildColeTree(birthPlace: string, children: string[], strangers: string[] = []) {
  return buildTree({
    people: {
      ...Object.fromEntries(strangers.map((id) => [id, {}])),
      ada: { birthDate: '2 MAY 1880', birthPlace, lines: [`1 OCCU Glover in ${birthPlace}`] },
    },
    families: [{ husband: 'Hugh', wife: 'Ivy', children, marriagePlace: birthPlace }],
  });
}

function collectReachableObjects(root: object) {
  const objects = new Set([root]);
  for (const object of objects) {
    for (const value of Object.values(object)) {
      if (typeof value === 'object' && value !== null) objects.add(value);
    }
  }
  return objects;
}

describe.each([
  ['changes', []],
  ['overlap', ['a', 'b', 'c', 'd', 'e']],
])('a comparison of kind %s', (kind, strangers) => {
  const otherTree = buildColeTree('Clun', ['ada', 'Ben'], strangers);
  const tree = buildColeTree(
    'Ludlow',
    ['ada'],
    strangers.map((id) => `${id}2`),
  );

  test(`results from ${strangers.length} people whom each tree has alone`, () => {
    expect(runTaskToCompletion(compareTrees(otherTree, tree)).kind).toBe(kind);
  });

  test('holds no person of the other tree, so that the tree can be released', () => {
    const objects = collectReachableObjects(runTaskToCompletion(compareTrees(otherTree, tree)));

    expect(otherTree.people.some((person) => objects.has(person))).toBe(false);
  });
});

import * as fc from 'fast-check';

import {
  buildFamiliesAtDistances,
  intermarriedTreeArbitrary,
  listRelationships,
  relatePeople,
} from '@tests/builders/buildRelationships';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { getClosestRelationship } from './findRelationships';
import {
  countLinks,
  isBloodRelationship,
  reverseRelationship,
  type Relationship,
  type RelationshipSide,
} from './Relationship';
import type { Family, Person } from '../../model/records';
import { getParentLinks, getPartners } from '../../model/relatives';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 500 };

function serializeSide({ person, spouse, line }: RelationshipSide) {
  return [person.xref, spouse?.xref, line.map((member) => [member.person.xref, member.pedigree])];
}

function serializeRelationship({ first, second, commonAncestors, isHalf }: Relationship) {
  return [
    serializeSide(first),
    serializeSide(second),
    commonAncestors.map(({ xref }) => xref),
    isHalf,
  ];
}

/** The oracle: a depth-first search that keeps the shortest distance to each blood ancestor. */
function measureDistances(
  ancestor: Person | Family,
  distance = 0,
  distances = new Map<Person | Family, number>(),
) {
  if (distance >= (distances.get(ancestor) ?? Infinity)) return distances;
  distances.set(ancestor, distance);
  if (ancestor.kind === 'family') return distances;
  for (const { parent, pedigree } of getParentLinks(ancestor)) {
    if (pedigree === 'birth') measureDistances(parent, distance + 1, distances);
  }
  for (const { family } of ancestor.familyAsChild) {
    if (getPartners(family).length === 0) measureDistances(family, distance + 1, distances);
  }
  return distances;
}

test('swapping the people reverses every relationship', async () => {
  await fc.assert(
    fc.property(intermarriedTreeArbitrary, (spec) => {
      const reversed = listRelationships(spec, 'first', 'second').map(reverseRelationship);
      const swapped = listRelationships(spec, 'second', 'first');

      expect(swapped.map(serializeRelationship)).toEqual(reversed.map(serializeRelationship));
    }),
    PROPERTY_OPTIONS,
  );
});

test('the shortest blood relationship is as short as an exhaustive search finds', async () => {
  await fc.assert(
    fc.property(intermarriedTreeArbitrary, (spec) => {
      const tree = buildTree(spec);
      const secondDistances = measureDistances(getPerson(tree, 'second'));
      const pathLengths = [...measureDistances(getPerson(tree, 'first'))].map(
        ([ancestor, distance]) => distance + (secondDistances.get(ancestor) ?? Infinity),
      );

      expect(Math.min(...relatePeople(spec).bloodRelationships.map(countLinks))).toBe(
        Math.min(...pathLengths),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('the link by marriage or adoption is never a blood relationship', async () => {
  await fc.assert(
    fc.property(intermarriedTreeArbitrary, (spec) => {
      const { nonBloodRelationship } = relatePeople(spec);

      expect(nonBloodRelationship !== null && isBloodRelationship(nonBloodRelationship)).toBe(
        false,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

describe('getClosestRelationship', () => {
  test('prefers a marriage to a longer blood relationship', () => {
    const result = relatePeople({
      families: [...buildFamiliesAtDistances(3, 3), { husband: 'first', wife: 'second' }],
    });

    expect(getClosestRelationship(result)).toBe(result.nonBloodRelationship);
  });

  test('prefers a blood relationship to a longer link by marriage', () => {
    const result = relatePeople({
      families: [
        { husband: 'father', children: ['first', 'second'] },
        { husband: 'grandfather', children: ['father', 'uncle'] },
        { husband: 'uncle', children: ['cousin'] },
        { husband: 'cousin', wife: 'second' },
      ],
    });

    expect(result.nonBloodRelationship).not.toBeNull();
    expect(getClosestRelationship(result)).toBe(result.bloodRelationships[0]);
  });
});

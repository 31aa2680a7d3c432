import * as fc from 'fast-check';

import type { FamilySpec, PersonSpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import { estimateLatestBirthYears } from './estimateLatestBirthYears';
import { getBirthDate } from '../../model/events';
import type { Person } from '../../model/records';
import { getChildren, getParents, getSpouses } from '../../model/relatives';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const GENERATION_COUNT = 6;
/** Even numbers are men and odd numbers are women. */
const GENERATION_SIZE = 6;
const PERSON_NUMBERS = [...Array(GENERATION_COUNT * GENERATION_SIZE).keys()];

/** A couple of one generation with children in the next, so that cousins often marry. */
const familyArbitrary: fc.Arbitrary<FamilySpec> = fc
  .record({
    firstNumber: fc.nat(GENERATION_COUNT - 2).map((generation) => generation * GENERATION_SIZE),
    husbandOffset: fc.constantFrom(0, 2, 4),
    wifeOffset: fc.constantFrom(1, 3, 5),
    childOffsets: fc.uniqueArray(fc.nat(GENERATION_SIZE - 1), { maxLength: 2 }),
  })
  .map(({ firstNumber, husbandOffset, wifeOffset, childOffsets }) => ({
    husband: `I${firstNumber + husbandOffset}`,
    wife: `I${firstNumber + wifeOffset}`,
    children: childOffsets.map((offset) => `I${firstNumber + GENERATION_SIZE + offset}`),
  }));

const treeSpecArbitrary: fc.Arbitrary<TreeSpec> = fc
  .record({
    recordOrder: fc.shuffledSubarray(PERSON_NUMBERS, { minLength: PERSON_NUMBERS.length }),
    datedNumbers: fc.subarray(PERSON_NUMBERS, { minLength: 1, maxLength: 4 }),
    families: fc.array(familyArbitrary, { minLength: 15, maxLength: 30 }),
  })
  .map(({ recordOrder, datedNumbers, families }) => ({
    people: Object.fromEntries(
      recordOrder.map((number) => [
        `I${number}`,
        buildPersonSpec(number, datedNumbers.includes(number)),
      ]),
    ),
    families,
  }));

function buildPersonSpec(number: number, isDated: boolean): PersonSpec {
  const birthYear = 1800 + 30 * Math.floor(number / GENERATION_SIZE);
  return { sex: number % 2 === 0 ? 'M' : 'F', birthDate: isDated ? `${birthYear}` : undefined };
}

/** Applies every rule to every person, once for each link that a path can have. */
function computeFixedPoint(people: readonly Person[]) {
  const years = people.map((person) => getBirthDate(person)?.year ?? Infinity);
  for (const person of people.flatMap(() => people)) {
    years[person.index] = Math.min(
      years[person.index],
      ...getChildren(person).map(({ index }) => years[index] - 12),
      ...getParents(person).map(({ index, sex }) => years[index] + (sex === 'F' ? 60 : 80)),
      ...getSpouses(person).map(({ index }) => years[index] + 50),
    );
  }
  return years;
}

test('reaches the fixed point of the rules on a consistent tree in any record order', async () => {
  const property = fc.property(treeSpecArbitrary, (spec) => {
    const tree = buildTree(spec);

    const latestYears = runTaskToCompletion(estimateLatestBirthYears(tree, tree.people));

    expect([...latestYears]).toEqual(computeFixedPoint(tree.people));
  });

  await fc.assert(property, { seed: 110, numRuns: 100 });
});

test('reaches the same fixed point when only one person is asked for', async () => {
  const property = fc.property(treeSpecArbitrary, (spec) => {
    const tree = buildTree(spec);

    const latestYears = tree.people.map(
      (person) => runTaskToCompletion(estimateLatestBirthYears(tree, [person]))[person.index],
    );

    expect(latestYears).toEqual(computeFixedPoint(tree.people));
  });

  await fc.assert(property, { seed: 110, numRuns: 100 });
});

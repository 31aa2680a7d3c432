import * as fc from 'fast-check';
import computeOracleSimilarity from 'talisman/metrics/jaro-winkler';

import type { PersonSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import type { DuplicatePair } from './DuplicatePair';
import { excludeDismissedPairs, findDuplicates, type ScanOptions } from './findDuplicates';
import { getCachedDuplicates, loadDuplicates } from './loadDuplicates';
import { normalizeName } from './MaskedName';
import { getBirthDate } from '../../model/events';
import type { Person } from '../../model/records';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import { isPlaceholderName } from '../../text/isPlaceholderName';

const ADA = { name: 'Ada /Cole/' };

const personArbitrary: fc.Arbitrary<PersonSpec> = fc.record({
  name: fc
    .tuple(
      fc.constantFrom('John', 'Jon', 'JOAN', 'Johann', 'Ann', 'Anne', 'Hanna', 'Анна', '?', ''),
      fc.constantFrom('Smith', 'Smyth', 'Šmit', 'Schmidt', 'Zmith', 'Cole', 'Kole', ''),
    )
    .map(([givenName, surname]) => `${givenName} /${surname}/`),
  sex: fc.constantFrom('M', 'F', 'U'),
  birthDate: fc.option(fc.integer({ min: 1850, max: 1858 }).map(String), { nil: undefined }),
  deathDate: fc.constantFrom('1900', '1901', '1930', undefined),
});
const peopleArbitrary = fc.array(personArbitrary, { minLength: 1, maxLength: 60, size: 'max' });

function buildTreeOfPeople(people: PersonSpec[]) {
  return buildTree({
    people: Object.fromEntries(people.map((spec, index) => [`I${index}`, spec])),
  });
}

function scanPeople(people: PersonSpec[], options?: ScanOptions) {
  return runTaskToCompletion(findDuplicates(buildTreeOfPeople(people), options));
}

function getPairKey({ first, second }: Pick<DuplicatePair, 'first' | 'second'>) {
  return `${first.index}:${second.index}`;
}

/** The candidate rule as specified, without grouping or pruning. */
function isCandidatePair(first: Person, second: Person) {
  const [firstYear, secondYear] = [first, second].map((person) => getBirthDate(person)?.year);
  return (
    !isPlaceholderName(first) &&
    !isPlaceholderName(second) &&
    normalizeName(first.surname)[0] === normalizeName(second.surname)[0] &&
    (first.sex === second.sex || first.sex === 'U' || second.sex === 'U') &&
    (!firstYear || !secondYear || Math.abs(firstYear - secondYear) <= 2) &&
    computeOracleSimilarity(normalizeName(first.fullName), normalizeName(second.fullName)) >= 0.88
  );
}

function listLiteralPairKeys(specs: PersonSpec[]) {
  const { people } = buildTreeOfPeople(specs);
  return people.flatMap((first) =>
    people
      .slice(first.index + 1)
      .filter((second) => isCandidatePair(first, second))
      .map((second) => getPairKey({ first, second })),
  );
}

describe('candidate rule', () => {
  test('pruning finds the same pairs as the literal rule', async () => {
    await fc.assert(
      fc.property(peopleArbitrary, (people) => {
        const { pairs, totalCount } = scanPeople(people);

        expect(pairs.map(getPairKey).sort()).toEqual(listLiteralPairKeys(people).sort());
        expect(totalCount).toBe(pairs.length);
      }),
      { seed: 6, numRuns: 150 },
    );
  });

  test('finds the same pairs as the literal rule in a block that spans several batches', async () => {
    const givenNameArbitrary = fc.string({
      unit: fc.constantFrom(...'abcdefghijkl'),
      minLength: 6,
      maxLength: 6,
    });
    const givenNames = await fc.sample(givenNameArbitrary, { seed: 7, numRuns: 450 });
    const people = givenNames.map((name) => ({ name }));

    expect(scanPeople(people).pairs.map(getPairKey).sort()).toEqual(
      listLiteralPairKeys(people).sort(),
    );
  });

  test.each<[string, PersonSpec, PersonSpec]>([
    ['birth years 2 apart', { ...ADA, birthDate: '1880' }, { ...ADA, birthDate: '1882' }],
    [
      'birth years 2 apart across the era boundary',
      { ...ADA, birthDate: '1 BC' },
      { ...ADA, birthDate: '1 JAN 0002' },
    ],
    ['a missing birth year', { ...ADA, birthDate: '1880' }, ADA],
    ['an unknown sex', { ...ADA, sex: 'F' }, ADA],
    ['no surnames', { name: 'Katherine' }, { name: 'Catherine' }],
  ])('accepts %s', (_, first, second) => {
    expect(scanPeople([first, second]).totalCount).toBe(1);
  });

  test.each<[string, PersonSpec, PersonSpec]>([
    ['birth years 3 apart', { ...ADA, birthDate: '1880' }, { ...ADA, birthDate: '1883' }],
    ['conflicting sexes', { ...ADA, sex: 'F' }, { ...ADA, sex: 'M' }],
    ['different surname initials', ADA, { name: 'Ada /Kole/' }],
    ['placeholder names', { name: '? /Cole/' }, { name: '? /Cole/' }],
    ['empty names', { name: null }, { name: null }],
  ])('rejects %s', (_, first, second) => {
    expect(scanPeople([first, second]).totalCount).toBe(0);
  });
});

describe('large results', () => {
  test('retains the same best pairs as an unlimited scan', async () => {
    await fc.assert(
      fc.property(peopleArbitrary, fc.integer({ min: 1, max: 20 }), (people, maxPairCount) => {
        const expectedKeys = scanPeople(people).pairs.slice(0, maxPairCount).map(getPairKey);

        expect(scanPeople(people, { maxPairCount }).pairs.map(getPairKey)).toEqual(expectedKeys);
      }),
      { seed: 8, numRuns: 100 },
    );
  });

  test('reports the dated pairs of every block before any undated pair', () => {
    const datedPerson = { name: 'Tam /Venn/', birthDate: '1880' };
    const partialKeys: string[][] = [];

    scanPeople([ADA, ADA, datedPerson, datedPerson], {
      onPartialResult: (getResult) => partialKeys.push(getResult().pairs.map(getPairKey)),
    });

    expect(partialKeys[0]).toEqual(['2:3']);
  });

  describe('50,000 people of one name', () => {
    const namesakes = Array.from({ length: 50_000 }, (_, index) => ({
      ...ADA,
      birthPlace: `Farm ${index}`,
    }));
    namesakes[40_000] = namesakes[7];
    const { pairs, totalCount } = scanPeople(namesakes);

    test('counts every pair', () => {
      expect(totalCount).toBe((50_000 * 49_999) / 2);
    });

    test('retains 2,000 pairs', () => {
      expect(pairs.length).toBe(2000);
    });

    test('ranks the two records with equal facts first', () => {
      expect(getPairKey(pairs[0])).toBe('7:40000');
    });
  });
});

describe('dismissed pairs', () => {
  test('keeps 2,000 pairs listed and reduces the total', () => {
    const result = runTaskToCompletion(loadDuplicates(buildTreeOfPeople(Array(100).fill(ADA)), 0));

    const { pairs, totalCount } = excludeDismissedPairs(result, (pair) => pair === result.pairs[0]);

    expect(pairs.map(getPairKey)).toEqual(result.pairs.slice(1, 2001).map(getPairKey));
    expect(totalCount).toBe(4949);
  });

  test('reduces the unlikely count for an unlikely pair', () => {
    const result = scanPeople([
      { ...ADA, deathDate: '1900' },
      { ...ADA, deathDate: '1950' },
    ]);

    expect([result.unlikelyCount, excludeDismissedPairs(result, () => true).unlikelyCount]).toEqual(
      [1, 0],
    );
  });
});

describe('cache', () => {
  test('holds nothing while the first scan is unfinished', () => {
    const tree = buildTreeOfPeople([ADA, ADA]);

    loadDuplicates(tree, 0).next();

    expect(getCachedDuplicates(tree)).toBeNull();
  });

  test('returns a finished scan in one step', () => {
    const tree = buildTreeOfPeople([ADA, ADA]);
    runTaskToCompletion(loadDuplicates(tree, 0));

    expect(loadDuplicates(tree, 1).next().done).toBe(true);
  });

  test('scans again when dismissals have used up the reserve', () => {
    const tree = buildTreeOfPeople(Array(100).fill(ADA));
    runTaskToCompletion(loadDuplicates(tree, 0));

    expect(runTaskToCompletion(loadDuplicates(tree, 900)).pairs.length).toBeGreaterThanOrEqual(
      2900,
    );
  });
});

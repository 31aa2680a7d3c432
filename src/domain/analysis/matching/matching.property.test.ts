import * as fc from 'fast-check';

import type { FamilySpec, PersonSpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { createFingerprint } from './createFingerprint';
import { matchFingerprints } from './matchFingerprints';
import { matchTrees } from './matchTrees';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const RUN_OPTIONS = { seed: 8, numRuns: 300 };
const ADDED_ID_OFFSET = 100;

/** Few names and relatives, so that most people have a namesake and many share a relative's name. */
const personArbitrary = fc.record({
  name: fc.constantFrom('Thomas /Howard/', 'Mary /Howard/', 'Ada /Cole/', 'Hugh /Cole/'),
  father: fc.option(fc.constantFrom('Henry', 'John', 'Philip', 'Edmund'), { freq: 3 }),
  spouse: fc.option(fc.constantFrom('Anne', 'Frances', 'Robin'), { freq: 2 }),
  birthPrecision: fc.constantFrom('day', 'year', 'none'),
  hasUid: fc.boolean(),
  edit: fc.constantFrom(
    'none',
    'none',
    'rename',
    'changeBirth',
    'deleteBirth',
    'addDeath',
    'remove',
    'addNamesake',
  ),
  newSortKey: fc.nat(),
});

const scenarioArbitrary = fc.record({
  people: fc.array(personArbitrary, { minLength: 2, maxLength: 30, size: 'max' }),
  uidMode: fc.constantFrom('absent', 'kept', 'regenerated'),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Scenario = ValueOf<typeof scenarioArbitrary>;

/** `id` is the ground truth: it appears in no file, except inside a UID. */
type ModelPerson = ValueOf<typeof personArbitrary> & {
  id: number;
  birthYear: number;
  deathDate?: string;
};

function applyEdit(person: ModelPerson): ModelPerson[] {
  switch (person.edit) {
    case 'none':
      return [person];
    case 'rename':
      return [{ ...person, name: `Sir ${person.name}` }];
    case 'changeBirth':
      return [{ ...person, birthYear: person.birthYear + 100 }];
    case 'deleteBirth':
      return [{ ...person, birthPrecision: 'none' }];
    case 'addDeath':
      return [{ ...person, deathDate: '4 JUN 1790' }];
    case 'remove':
      return [];
    case 'addNamesake':
      return [{ ...person, id: person.id + ADDED_ID_OFFSET }, person];
  }
}

/** Numbers the xrefs by index, as an exporting program does. */
function buildExport(
  people: ModelPerson[],
  uidPrefix: string | null,
  exportName: string,
): TreeSpec {
  const families: FamilySpec[] = [];
  const personSpecs: Record<string, PersonSpec> = { [exportName]: {} };
  for (const [index, person] of people.entries()) {
    const { id, name, birthYear, birthPrecision, deathDate, father, spouse, hasUid } = person;
    const birthDate = { day: `2 MAY ${birthYear}`, year: `${birthYear}`, none: undefined }[
      birthPrecision
    ];
    const lines = uidPrefix && hasUid ? [`1 _UID ${uidPrefix}${id}`] : [];
    personSpecs[`I${index}`] = { name, birthDate, deathDate, lines };
    if (father) families.push({ husband: father, children: [`I${index}`] });
    if (spouse) families.push({ husband: `I${index}`, wife: spouse });
  }
  return { people: personSpecs, families };
}

/** A removal and an added, undated copy leave the same file as the deletion of a date does. */
function isReentered({ people }: Scenario, id: number, matchedId: number) {
  const [person, added] = [people[id], people[matchedId - ADDED_ID_OFFSET]];
  const fields = ['name', 'father', 'spouse'] as const;
  const isUndatedCopy =
    added?.birthPrecision === 'none' && fields.every((name) => person[name] === added[name]);
  return person.edit === 'remove' && isUndatedCopy;
}

type Matcher = (people: Person[], previous: FamilyTree, tree: FamilyTree) => (Person | undefined)[];

const matchWithFile: Matcher = (people, previous, tree) =>
  people.map(runTaskToCompletion(matchTrees(previous, tree)).source.getCounterpart);

const matchFromFingerprints: Matcher = (people, previous, tree) => {
  const fingerprints = people.map((person) => [person.xref, createFingerprint(previous, person)]);
  const matches = runTaskToCompletion(matchFingerprints(new Map(fingerprints), tree));
  return people.map(({ xref }) => matches.get(xref));
};

describe.each([
  ['with the previous file', matchWithFile],
  ['from stored fingerprints', matchFromFingerprints],
])('matching %s', (_description, matchPeople) => {
  /** Returns the `id` of each person's match, at the index of the person's own `id`. */
  function listMatchedIds({ people, uidMode }: Scenario) {
    const oldPeople = people.map((person, id) => ({ ...person, id, birthYear: 1600 + id }));
    const newPeople = oldPeople
      .flatMap(applyEdit)
      .sort((first, second) => first.newSortKey - second.newSortKey);
    const [oldUidPrefix, newUidPrefix] = {
      absent: [null, null],
      kept: ['A', 'A'],
      regenerated: ['A', 'B'],
    }[uidMode];
    const previous = buildTree(buildExport(oldPeople, oldUidPrefix, 'old'));
    const tree = buildTree(buildExport(newPeople, newUidPrefix, 'new'));
    const idsByNewXref = new Map(newPeople.map(({ id }, index) => [`@I${index}@`, id]));
    const sources = oldPeople.map(({ id }) => getPerson(previous, `I${id}`));
    return matchPeople(sources, previous, tree).map(
      (match) => match && idsByNewXref.get(match.xref),
    );
  }

  test('never gives the wrong person', async () => {
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async (scenario) => {
        const wrongIds = listMatchedIds(scenario).filter(
          (id, ownId) => id !== undefined && id !== ownId && !isReentered(scenario, ownId, id),
        );

        expect(wrongIds).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });

  test('finds every remaining person whose UID is kept', async () => {
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async ({ people }) => {
        const expectedIds = people.flatMap(({ hasUid, edit }, id) =>
          hasUid && edit !== 'remove' ? [id] : [],
        );

        expect(listMatchedIds({ people, uidMode: 'kept' })).toEqual(
          expect.arrayContaining(expectedIds),
        );
      }),
      RUN_OPTIONS,
    );
  });
});

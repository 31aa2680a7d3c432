import * as fc from 'fast-check';

import type { FamilySpec, PersonSpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree, parseGedcomText } from '@tests/builders/buildTree';
import { exportTree, planTreeExport, readExportedRecords } from '@tests/support/exportGedcom';

import { BRANCH_SCOPES } from './selectBranch';
import { readNotes } from '../gedcom/readNotes';
import { readRecord } from '../gedcom/readRecord';
import { getEventDate } from '../model/events';
import type { FamilyTree } from '../model/FamilyTree';
import type { Family, Person } from '../model/records';
import { getParentLinks } from '../model/relatives';

const PARAMETERS = { seed: 551, numRuns: 100 };
const PERSON_COUNT = 8;

const textArbitrary = fc
  .array(fc.constantFrom('word', ' ', '\n', '\n0 TRLR', 'a@b', 'é', '王', '😀', 'x'.repeat(120)))
  .map((parts) => parts.join('').replaceAll('\n', '\n2 CONT '));
const dateArbitrary = fc.constantFrom(
  undefined,
  '1990',
  '3 MAR 1702',
  'ABT 1850',
  'BET 1800 AND 1810',
  'JULIAN 1 JAN 1700',
  '70 BCE',
  'vor 3. März 1702',
  '03/04/1902',
);
const idArbitrary = fc.nat(PERSON_COUNT - 1).map((index) => `I${index}`);

const personArbitrary: fc.Arbitrary<PersonSpec> = fc.record({
  name: fc.constantFrom(null, 'Ada /Cole/', '/王/ 秀英', 'Łusia /de Væßen/ III'),
  sex: fc.constantFrom(undefined, 'M', 'F', 'X'),
  birthDate: dateArbitrary,
  birthPlace: fc.constantFrom(undefined, 'Nîmes, France'),
  deathDate: dateArbitrary,
  lines: fc
    .tuple(textArbitrary, textArbitrary, idArbitrary, fc.constantFrom('@S1@', '@S9@'))
    .map(([occupation, note, associateId, sourceXref]) => [
      `1 OCCU ${occupation}`,
      `2 SOUR ${sourceXref}`,
      `1 NOTE ${note}`,
      `1 ASSO @${associateId}@`,
    ]),
});

const familyArbitrary: fc.Arbitrary<FamilySpec> = fc
  .tuple(
    fc.uniqueArray(idArbitrary, { minLength: 3, maxLength: 5 }),
    dateArbitrary,
    fc.constantFrom('Natural', 'Adopted', 'Step'),
  )
  .map(([[husband, wife, childId, ...children], marriageDate, pedigree]) => ({
    husband,
    wife,
    children,
    marriageDate,
    lines: [`1 CHIL @${childId}@`, `2 _FREL ${pedigree}`],
  }));

const treeSpecArbitrary: fc.Arbitrary<TreeSpec> = fc.record({
  version: fc.constantFrom('5.5.1', '7.0'),
  people: fc
    .array(personArbitrary, { minLength: PERSON_COUNT, maxLength: PERSON_COUNT })
    .map((people) => Object.fromEntries(people.map((person, index) => [`I${index}`, person]))),
  families: fc.array(familyArbitrary, { minLength: 2, maxLength: 5 }),
  recordLines: fc.constant(['0 @S1@ SOUR', '1 TITL Register']),
});

const optionsArbitrary = fc.record({
  scope: fc.constantFrom(...BRANCH_SCOPES),
  depth: fc.integer({ min: 1, max: 10 }),
  includesSpouses: fc.boolean(),
  hidesLivingPeople: fc.boolean(),
  includesDetails: fc.boolean(),
});

function describeRecord(tree: FamilyTree, record: Person | Family) {
  const events = record.events.map((event) => {
    const { type, value, place } = event;
    const date = getEventDate(event);
    return { type, value, place, date: date && { ...date, raw: null } };
  });
  return { events, notes: readNotes(tree, readRecord(tree, record)) };
}

function describeBranch(tree: FamilyTree, people: readonly Person[], families: readonly Family[]) {
  const describePerson = (person: Person) => ({
    ...describeRecord(tree, person),
    name: [person.givenName, person.surname, person.fullName],
    sex: person.sex,
    parents: getParentLinks(person)
      .filter(({ parent }) => people.includes(parent))
      .map(({ parent, pedigree }) => [parent.xref, pedigree]),
  });
  return {
    ...Object.fromEntries(people.map((person) => [person.xref, describePerson(person)])),
    ...Object.fromEntries(families.map((family) => [family.xref, describeRecord(tree, family)])),
  };
}

test('export then parse preserves people and facts', async () => {
  const property = fc.property(treeSpecArbitrary, optionsArbitrary, (spec, branchOptions) => {
    const tree = buildTree(spec);
    const options = { ...branchOptions, hidesLivingPeople: false };
    const { people, families } = planTreeExport(tree, options).branch;

    const reparsedTree = parseGedcomText(exportTree(tree, options));

    expect(describeBranch(reparsedTree, reparsedTree.people, reparsedTree.families)).toEqual(
      describeBranch(tree, [...people], [...families]),
    );
  });

  await fc.assert(property, PARAMETERS);
});

test('an independent reader finds as many people as the preview', async () => {
  const property = fc.property(treeSpecArbitrary, optionsArbitrary, (spec, options) => {
    const tree = buildTree(spec);

    const records = readExportedRecords(exportTree(tree, options));

    const expectedCount = planTreeExport(tree, options).branch.people.size;
    expect(records.filter(({ tag }) => tag === 'INDI')).toHaveLength(expectedCount);
  });

  await fc.assert(property, PARAMETERS);
});

test('every pointer of an export has its record', async () => {
  const property = fc.property(treeSpecArbitrary, optionsArbitrary, (spec, options) => {
    const text = exportTree(buildTree(spec), options);

    const xrefs = readExportedRecords(text).map(({ pointer }) => pointer);
    expect(xrefs).toEqual(expect.arrayContaining(text.match(/@\w+@$/gm)!));
  });

  await fc.assert(property, PARAMETERS);
});

test('a vendor event whose tag has no underscore keeps its type', () => {
  const tree = buildTree({ people: { tam: { lines: ['1 RACE Sámi'] } } });

  const exportedTree = parseGedcomText(exportTree(tree, { hidesLivingPeople: false }));

  expect(exportedTree.people[0]?.events).toMatchObject([{ type: 'RACE', value: 'Sámi' }]);
});

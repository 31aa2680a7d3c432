import * as fc from 'fast-check';

import type { FamilySpec, PersonSpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { launchStores, loadStores } from '@tests/support/launchStores';

import { applyCarryOver } from './applyCarryOver';
import { matchSourceFile } from './matchSourceFile';
import { needsDecision, planCarryOver, selectAutomaticPart } from './planCarryOver';
import { getAnnotations } from '../annotations/annotationStores';
import { groupAnnotationsByFile } from '../annotations/groupAnnotationsByFile';
import { selectFileRecords } from '../annotations/selectFileRecords';

const RUN_OPTIONS = { seed: 8, numRuns: 300 };

/** Few names and relatives, so that most people have a namesake and many share a relative's name. */
const personArbitrary = fc.record({
  name: fc.constantFrom('Thomas /Howard/', 'Mary /Howard/', 'Ada /Cole/', 'Hugh /Cole/'),
  father: fc.option(fc.constantFrom('Henry', 'John', 'Philip', 'Edmund'), { freq: 3 }),
  spouse: fc.option(fc.constantFrom('Anne', 'Frances', 'Robin'), { freq: 2 }),
  birthPrecision: fc.constantFrom('day', 'year', 'none'),
  hasUid: fc.boolean(),
  hasNote: fc.boolean(),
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
  isOldFileGone: fc.boolean(),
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
      return [{ ...person, id: person.id + 100 }, person];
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

/** Each note's text is the `id` of its person. */
async function runCarryOver({ people, uidMode, isOldFileGone }: Scenario) {
  const oldPeople = people.map((person, id) => ({ ...person, id, birthYear: 1600 + id }));
  const newPeople = oldPeople
    .flatMap(applyEdit)
    .sort((first, second) => first.newSortKey - second.newSortKey);
  const notedIds = oldPeople.filter(({ id, hasNote }) => hasNote || id === 0).map(({ id }) => id);
  const [oldUidPrefix, newUidPrefix] = {
    absent: [null, null],
    kept: ['A', 'A'],
    regenerated: ['A', 'B'],
  }[uidMode];

  const { services, stores, openContent, saveNote } = await launchStores();
  const oldFile = await openContent(buildExport(oldPeople, oldUidPrefix, 'old'));
  for (const id of notedIds) await saveNote(oldFile, `I${id}`, String(id));
  const openFile = await openContent(buildExport(newPeople, newUidPrefix, 'new'));
  if (isOldFileGone) await stores.recents.getState().removeRecords([oldFile.fileHash]);

  const { peopleBySourceXref } = await matchSourceFile(stores, services, {
    sourceFileHash: oldFile.fileHash,
    tree: openFile.tree,
  });
  const annotatedFiles = groupAnnotationsByFile(getAnnotations(stores));
  const plan = planCarryOver({
    annotatedFiles,
    source: annotatedFiles[0],
    openFile,
    peopleBySourceXref,
  });
  await applyCarryOver({ stores, clock: services.clock, openFile }, selectAutomaticPart(plan));

  const storedNotes = (await loadStores(services)).notes.getState();
  const idsByNewXref = new Map(newPeople.map(({ id }, index) => [`@I${index}@`, id]));
  const copies = selectFileRecords(storedNotes, openFile.fileHash);
  return {
    notedIds,
    copiedIds: copies.map(({ text }) => Number(text)),
    recipientIds: copies.map(({ xref }) => idsByNewXref.get(xref)),
    unmatchedIds: plan.items.filter(needsDecision).map(({ source }) => Number(source.noteText)),
    originalIds: selectFileRecords(storedNotes, oldFile.fileHash).map(({ text }) => Number(text)),
  };
}

test('never puts a note on the wrong person', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { copiedIds, recipientIds } = await runCarryOver(scenario);

      expect(recipientIds).toEqual(copiedIds);
    }),
    RUN_OPTIONS,
  );
});

test('never loses a note: each is copied or listed as unmatched, and its original stays', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { notedIds, copiedIds, unmatchedIds, originalIds } = await runCarryOver(scenario);

      expect([...copiedIds, ...unmatchedIds].sort((first, second) => first - second)).toEqual(
        notedIds,
      );
      expect(originalIds).toEqual(notedIds);
    }),
    RUN_OPTIONS,
  );
});

test('copies the note of every remaining person whose UID is kept', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { notedIds, copiedIds } = await runCarryOver({ ...scenario, uidMode: 'kept' });

      const expectedIds = notedIds.filter(
        (id) => scenario.people[id].hasUid && scenario.people[id].edit !== 'remove',
      );
      expect(copiedIds).toEqual(expect.arrayContaining(expectedIds));
    }),
    RUN_OPTIONS,
  );
});

import * as fc from 'fast-check';
import { zipSync } from 'fflate';

import { buildGedcomText } from '@tests/builders/buildGedcomText';
import { parseBytes } from '@tests/builders/parseLines';

import { extractGedcom } from './archive/extractGedcom';
import { bindSource, sliceRange } from './archive/ReadingTask';
import { GedcomError } from './GedcomError';
import { readRecord, readRecordText } from './readRecord';
import type { FamilyTree } from '../model/FamilyTree';
import { getPartners } from '../model/relatives';
import { runTaskToCompletion } from '../task/ChunkedTask';

const RUN_OPTIONS = { seed: 1702, numRuns: 300 };

const BASE_LINES = buildGedcomText({
  people: {
    tam: { name: 'Tam /Væßen/', birthDate: '3 MAR 1702', lines: ['1 FAMS @F1@', '1 NOTE @N1@'] },
    orla: { name: '/文/ 𠮷', deathPlace: 'Łódź', lines: ['1 NOTE a@@b', '2 CONC é', 'no level'] },
    ivo: { lines: ['1 FAMC @F1@', '2 PEDI foster', '1 ADOP', '2 FAMC @F2@', '1 OCCU Smith'] },
  },
  families: [
    { husband: 'tam', wife: 'orla', children: ['ivo', 'una'], marriageDate: '1730' },
    { wife: 'una', children: ['ivo'], lines: ['2 _MREL Step'] },
  ],
  recordLines: ['0 INDI', '  0 @N1@ NOTE One', '1 CONT Two', '0 children', '', '12 MAR 1900'],
}).split('\n');

const ENCODERS = [
  (text: string) => Buffer.from(text),
  (text: string) => Buffer.from(text.replace('UTF-8', 'ANSEL')),
  (text: string) => Buffer.from(text.replace('UTF-8', 'ANSI')),
  (text: string) => Buffer.from(text, 'utf16le'),
  (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
];

/** Deletes and inserts items at random indexes of `items`, and may truncate the result. */
function mutateItems<Item>(items: readonly Item[], insertedItem: fc.Arbitrary<Item>) {
  const index = fc.noBias(fc.nat(items.length));
  const splice = fc.tuple(index, fc.nat(2), fc.array(insertedItem, { maxLength: 2 }));
  return fc
    .tuple(fc.array(splice, { maxLength: 6 }), fc.option(index, { freq: 2 }))
    .map(([splices, length]) => {
      const mutatedItems = [...items];
      for (const [startIndex, deleteCount, insertedItems] of splices)
        mutatedItems.splice(startIndex, deleteCount, ...insertedItems);
      return mutatedItems.slice(0, length ?? undefined);
    });
}

function mutateBytes(bytes: Uint8Array) {
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('012 @/\r\n')));
  return mutateItems([...bytes], byte).map((items) => Uint8Array.from(items));
}

const mutatedFile = fc
  .tuple(
    mutateItems(BASE_LINES, fc.constantFrom(...BASE_LINES)),
    fc.constantFrom('\n', '\r', '\r\n'),
    fc.constantFrom(...ENCODERS),
  )
  .chain(([lines, lineEnding, encodeText]) => mutateBytes(encodeText(lines.join(lineEnding))));

const mutatedArchive = mutateBytes(
  zipSync({ 'tree.ged': Buffer.from(BASE_LINES.join('\n')) }, { mtime: '2020-06-15T12:00' }),
);

/** Returns null for a refused file, and rethrows any error that is not a `GedcomError`. */
function openFile(bytes: Uint8Array, chunkSize?: number) {
  try {
    const task = bindSource(extractGedcom(bytes.length), (range) => sliceRange(bytes, range));
    return parseBytes(runTaskToCompletion(task).bytes, { chunkSize });
  } catch (error) {
    if (error instanceof GedcomError) return null;
    throw error;
  }
}

function expectConsistentTree(tree: FamilyTree) {
  for (const person of tree.people) {
    expect(tree.peopleByXref.get(person.xref)?.index).toBe(person.index);
    expect(
      person.familyAsSpouse.every(
        (family) => tree.families.includes(family) && getPartners(family).includes(person),
      ),
    ).toBe(true);
    expect(
      person.familyAsChild.every(
        (link) => tree.families.includes(link.family) && link.family.childLinks.includes(link),
      ),
    ).toBe(true);
    const { children } = readRecord(tree, person);
    for (const event of person.events) expect(children[event.nodeIndex].tag).toBe(event.type);
  }
  for (const family of tree.families) {
    const members = [...getPartners(family), ...family.childLinks.map((link) => link.child)];
    expect(members.every((member) => tree.people.includes(member))).toBe(true);
  }
}

function serializeTree(tree: FamilyTree | null) {
  if (!tree) return null;
  const records = [...tree.people, ...tree.families, ...tree.supportingRecordsByXref.values()];
  return {
    records: records.map((record) => [
      record.xref,
      readRecord(tree, record),
      readRecordText(tree, record),
    ]),
    people: tree.people.map(({ fullName, events }) => [
      fullName,
      events.map(({ type, dateText, place }) => [type, dateText, place]),
    ]),
    families: tree.families.map(({ husband, wife, childLinks }) => [
      husband?.xref,
      wife?.xref,
      childLinks.map((link) => [link.child.xref, link.husbandPedigree, link.wifePedigree]),
    ]),
    warningCounts: tree.warningCounts,
    encodingNoticeCause: tree.encodingNoticeCause,
  };
}

test.each([
  ['file', mutatedFile],
  ['archive', mutatedArchive],
])('a mutated or truncated %s gives a consistent tree or a GedcomError', async (_name, input) => {
  await fc.assert(
    fc.property(input, (bytes) => {
      const tree = openFile(bytes);
      if (tree) expectConsistentTree(tree);
    }),
    RUN_OPTIONS,
  );
});

test('the chunk size never changes the result', async () => {
  await fc.assert(
    fc.property(mutatedFile, fc.integer({ min: 1, max: 300 }), (bytes, chunkSize) => {
      expect(serializeTree(openFile(bytes, chunkSize))).toEqual(serializeTree(openFile(bytes)));
    }),
    RUN_OPTIONS,
  );
});

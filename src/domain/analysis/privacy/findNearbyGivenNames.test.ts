import type { PersonSpec } from '@tests/builders/buildGedcomText';
import { exportTreeSpec } from '@tests/support/exportGedcom';

interface Lineage {
  /** The lines of the ancestor, who is the root of the export. */
  readonly lines: string[];
  readonly recordLines?: string[];
  readonly generationCount?: number;
  readonly living?: PersonSpec;
}

/** Everyone is dead except the last descendant, Zoë, who is outside the exported branch. */
function exportLineage({ lines, recordLines, generationCount = 2, living }: Lineage) {
  const deadIds = Array.from({ length: generationCount }, (_, index) => `I${index}`);
  const people = {
    ...Object.fromEntries(deadIds.map((id) => [id, { name: 'Ivy /Marlin/', deathDate: '2020' }])),
    I0: { name: 'Ada /Cole/', deathDate: '2020', lines },
    [`I${generationCount}`]: { name: 'Zoë /Quill/', birthDate: '2010', ...living },
  };
  const families = deadIds.map((id, index) => ({ wife: id, children: [`I${index + 1}`] }));
  return exportTreeSpec({ people, families, recordLines }, { depth: 1 });
}

test.each([
  ['a note', ['1 NOTE Survived by Zoë'], []],
  ['a note in lower case', ['1 NOTE survived by zoe'], []],
  ['a note record', ['1 NOTE @N1@'], ['0 @N1@ NOTE Survived by Zoë']],
  ['an event description', ['1 WILL Left the house to Zoë'], []],
  ['citation text', ['1 SOUR @S1@', '2 DATA', '3 TEXT Nan to Zoë'], ['0 @S1@ SOUR']],
  ['the text of a cited source', ['1 SOUR @S1@'], ['0 @S1@ SOUR', '1 TEXT Nan to Zoë']],
  [
    'a note record of a cited source',
    ['1 SOUR @S1@'],
    ['0 @S1@ SOUR', '1 NOTE @N1@', '0 @N1@ NOTE Nan to Zoë'],
  ],
  ['a media title', ['1 OBJE @M1@'], ['0 @M1@ OBJE', '1 FILE 1.jpg', '2 TITL With Zoë']],
])('a grandparent does not reveal a given name in %s', (_description, lines, recordLines) => {
  expect(exportLineage({ lines, recordLines })).not.toMatch(/zo[eë]/i);
});

test('a grandparent loses a note about a grandchild of the same given name', () => {
  const text = exportLineage({ lines: ['1 NOTE Nan to Ada'], living: { name: 'Ada /Quill/' } });

  expect(text).not.toContain('Nan to Ada');
});

test('a great-grandparent loses a note with the given name', () => {
  expect(exportLineage({ lines: ['1 NOTE Survived by Zoë'], generationCount: 3 })).not.toContain(
    'Zoë',
  );
});

test('a remote ancestor keeps a note with the given name', () => {
  expect(exportLineage({ lines: ['1 NOTE Sailed on the Zoë'], generationCount: 4 })).toContain(
    'Zoë',
  );
});

test('an aunt and the family of the grandparents lose notes with the given name', () => {
  const text = exportTreeSpec({
    people: {
      aunt: { deathDate: '2020', lines: ['1 NOTE Godmother of Zoë'] },
      father: { deathDate: '2020' },
      grandfather: { deathDate: '2020' },
      I9: { name: 'Zoë /Quill/', birthDate: '2010' },
    },
    families: [
      { husband: 'grandfather', children: ['aunt', 'father'], lines: ['1 NOTE They raised Zoë'] },
      { husband: 'father', children: ['I9'] },
    ],
  });

  expect(text).not.toContain('Zoë');
});

test.each<[string, PersonSpec]>([
  ['Zozo', { lines: ['1 NICK Zozo'] }],
  ['秀英', { name: '/王/秀英' }],
])('a grandparent loses a note about "%s"', (givenName, living) => {
  expect(exportLineage({ lines: [`1 NOTE Raised ${givenName}`], living })).not.toContain(givenName);
});

test.each([
  ['the full name of a visible person', 'Ivy /Quill/', 'Mother of Ivy Marlin'],
  ['a particle of the hidden name', 'Zoë of Kent /Quill/', 'Keeper of bees'],
  ['an initial of the hidden name', 'Zoë A. /Quill/', 'Kept a hive marked A'],
])('a grandparent keeps a note with %s', (_description, name, note) => {
  expect(exportLineage({ lines: [`1 NOTE ${note}`], living: { name } })).toContain(note);
});

test('removes a given name from note records that point to each other', () => {
  const recordLines = [
    '0 @N1@ NOTE Kept bees',
    '1 NOTE @N2@',
    '0 @N2@ NOTE For Zoë',
    '1 NOTE @N1@',
  ];

  expect(exportLineage({ lines: ['1 NOTE @N1@'], recordLines })).not.toContain('Zoë');
});

test.each([
  [100, false],
  [101, true],
])('with %i children in the family of an aunt, her note is kept: %s', (childCount, isKept) => {
  const siblingIds = Array.from({ length: childCount - 2 }, (_, index) => `S${index}`);
  const children = ['aunt', 'father', ...siblingIds];
  const text = exportTreeSpec({
    people: {
      ...Object.fromEntries(children.map((id) => [id, { deathDate: '2020' }])),
      aunt: { deathDate: '2020', lines: ['1 NOTE Sailed on the Zoë'] },
      I9: { name: 'Zoë /Quill/', birthDate: '2010' },
    },
    families: [{ children }, { husband: 'father', children: ['I9'] }],
  });

  expect(text.includes('Zoë')).toBe(isKept);
});

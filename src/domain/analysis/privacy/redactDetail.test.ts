import { buildLivingFamily, type ExtraLines, type Role } from '@tests/builders/buildLivingFamily';
import { buildTree } from '@tests/builders/buildTree';
import { exportTreeSpec, planTreeExport } from '@tests/support/exportGedcom';

function exportWithDetails(lines: ExtraLines) {
  return exportTreeSpec(buildLivingFamily(lines), { includesDetails: true });
}

test.each<Role>(['greatGrandfather', 'uncle'])('adds the details of the %s', (role) => {
  const lines = [
    '1 _MILT Navy',
    '2 DATE 1970',
    '2 SOUR @S1@',
    '3 PAGE Folio 4',
    '1 NOTE Kept bees',
  ];

  const text = exportWithDetails({ [role]: lines, records: ['0 @S1@ SOUR', '1 TITL Muster roll'] });

  expect(text).toContain(lines.join('\n'));
});

test.each<keyof ExtraLines>([
  ...(['living', 'grandfather', 'father', 'sibling', 'halfSibling', 'spouse', 'child'] as const),
  ...(['parentFamily', 'ownFamily'] as const),
])('adds nothing for the %s', (role) => {
  const lines = ['1 NOTE SECRET', '1 EVEN SECRET', '1 SOUR @S1@'];

  const text = exportWithDetails({ [role]: lines, records: ['0 @S1@ SOUR', '1 TITL SECRET'] });

  expect(text).not.toContain('SECRET');
});

test('counts what it adds', () => {
  const spec = buildLivingFamily({
    uncle: ['1 OCCU Miner', '1 NOTE Kept bees', '1 NOTE @N1@', '1 SOUR @S1@', '1 NOTE Zoë Quill'],
    greatGrandfather: ['1 NOTE @N1@', '1 SOUR @S1@', '1 SSN 1'],
    father: ['1 OCCU Pilot'],
    records: ['0 @N1@ NOTE Shared', '0 @S1@ SOUR', '1 TITL Register'],
  });

  const plan = planTreeExport(buildTree(spec), { includesDetails: true });

  expect(plan.detailCounts).toEqual({ notes: 2, sources: 1, otherFacts: 1 });
});

describe('a record that a hidden person or a close relative also uses', () => {
  test.each<Role>(['living', 'father'])('is left out if it is a note of the %s', (role) => {
    const link = ['1 NOTE @N1@'];

    const text = exportWithDetails({ uncle: link, [role]: link, records: ['0 @N1@ NOTE SECRET'] });

    expect(text).not.toMatch(/SECRET|@N1@/);
  });

  test('keeps only its reference if it is a source', () => {
    const link = ['1 SOUR @S1@'];
    const records = ['0 @S1@ SOUR', '1 TITL Census', '1 TEXT SECRET'];

    const text = exportWithDetails({ uncle: link, father: link, records });

    expect(text).toContain('0 @S1@ SOUR\n1 TITL Census\n0 TRLR');
  });
});

test.each([
  ['a note', ['1 NOTE Survived by Zoë Ann Quill of Leeds'], []],
  ['a note split by CONC', ['1 NOTE Survived by ZOE QU', '2 CONC ILL'], []],
  ['a note with markup', ['1 NOTE <b>Zo&euml;</b> Quill'], []],
  ['a note with her married name', ['1 NOTE Survived by Zoë Test'], []],
  ['a note with guillemets', ['1 NOTE «Zoë Quill»'], []],
  ['a note with her middle name', ['1 NOTE Known as Ann Quill'], []],
  ['a note record', ['1 NOTE @N1@'], ['0 @N1@ NOTE Quill, Zoë: born 1980']],
  ['a media file name', ['1 OBJE @M1@'], ['0 @M1@ OBJE', '1 FILE C:\\zoe_quill1985.jpg']],
  ['a file name in camel case', ['1 OBJE', '2 FILE ZoeQuill.jpg'], []],
  ['a custom tag', ['1 _HEIR Zoë Quill'], []],
  ['the value of a burial', ['1 BURI By Zoë Quill', '2 DATE 1999'], []],
  ['a date phrase', ['1 BURI', '2 DATE 1999 (says Zoë Quill)'], []],
  ['a citation page', ['1 SOUR @S1@', '2 PAGE Told to Zoë Quill'], ['0 @S1@ SOUR']],
  ['a source', ['1 SOUR @S1@'], ['0 @S1@ SOUR', '1 TITL Zoë Quill’s diary']],
  ['the line value of a source', ['1 SOUR @S1@'], ['0 @S1@ SOUR Letter to Zoë Quill']],
  [
    'a repository',
    ['1 SOUR @S1@'],
    ['0 @S1@ SOUR', '1 REPO @R1@', '0 @R1@ REPO', '1 NAME Zoë Quill'],
  ],
])('does not name a hidden person in %s', (_description, uncle, records) => {
  expect(exportWithDetails({ uncle, records })).not.toMatch(/zo[eë&]|quill/i);
});

test.each([
  ['Tess Marlin', '1 NAME Tess /Marlin/'],
  ['Inés García', '1 NAME Inés /García López/'],
  ['Zozo Quill', '1 _AKA Zozo'],
  ['Zoë Marlin', '1 _MARNM Marlin'],
  ['王秀英', '1 NAME /王/秀英'],
])('drops a note about "%s" when the hidden person has "%s"', (name, nameLine) => {
  const text = exportWithDetails({ living: [nameLine], uncle: [`1 NOTE Raised ${name}`] });

  expect(text).not.toContain(name);
});

test('does not take a particle for a given name', () => {
  const lines = { living: ['1 NAME Zoë of /Kent/'], uncle: ['1 NOTE Sheriff of Kent'] };

  expect(exportWithDetails(lines)).toContain('Sheriff of Kent');
});

test('drops the date of a fact whose type names a hidden person', () => {
  const uncle = ['1 EVEN', '2 TYPE Wedding of Zoë Quill', '2 DATE 2005'];

  expect(exportWithDetails({ uncle })).not.toContain('2005');
});

test('keeps a fact whose note names a hidden person', () => {
  const uncle = ['1 OCCU Miner', '2 NOTE Says Zoë Quill'];

  expect(exportWithDetails({ uncle })).toContain('1 OCCU Miner');
});

test('keeps the name of a hidden person’s namesake', () => {
  expect(exportWithDetails({ uncle: ['1 NAME Ann /Quill/'] })).toContain('1 NAME Ann /Quill/');
});

test('drops an association with a hidden person', () => {
  expect(exportWithDetails({ uncle: ['1 ASSO @I9@', '2 RELA SECRET'] })).not.toContain('SECRET');
});

describe('personal data', () => {
  const CASES: [string, string[], string[]][] = [
    ['a restricted fact', ['1 OCCU SECRET', '2 RESN confidential'], []],
    ['a restricted record', ['1 OBJE @M1@'], ['0 @M1@ OBJE', '1 RESN privacy', '1 FILE SECRET']],
    ['SSN', ['1 SSN SECRET'], []],
    ['IDNO', ['1 IDNO SECRET', '2 TYPE Passport'], []],
    ['an SSN written as a generic fact', ['1 EVEN SECRET', '2 TYPE Social Security Number'], []],
    ['an SSN in a citation', ['1 SOUR @S1@', '2 PAGE SECRET: 123-45-6789'], ['0 @S1@ SOUR']],
    ['an address', ['1 RESI', '2 ADDR SECRET'], []],
    ['a telephone number', ['1 RESI', '2 PHON SECRET'], []],
    ['a telephone number in a note', ['1 NOTE SECRET 0113 555 0101'], []],
    ['an e-mail address', ['1 _EMAIL SECRET'], []],
    [
      'an e-mail address in a source',
      ['1 SOUR @S1@'],
      ['0 @S1@ SOUR', '1 AUTH SECRET@@example.org'],
    ],
    ['the user name of an editor', ['1 CHAN', '2 _WT_USER SECRET'], []],
    ['the user name of a PhpGedView editor', ['1 CHAN', '2 _PGVU SECRET'], []],
    ['a personal web address', ['1 RESI', '2 WWW SECRET'], []],
  ];

  test.each(CASES)('%s is dropped', (_description, uncle, records) => {
    expect(exportWithDetails({ uncle, records })).not.toContain('SECRET');
  });

  test('the address of a cemetery is kept', () => {
    expect(exportWithDetails({ uncle: ['1 BURI', '2 ADDR Arnos Vale'] })).toContain('Arnos Vale');
  });

  test.each(CASES)('%s is kept when nobody is hidden', (_description, living, records) => {
    const spec = buildLivingFamily({ living, records });

    expect(exportTreeSpec(spec, { hidesLivingPeople: false })).toContain('SECRET');
  });
});

describe('text that a program marks as private', () => {
  test.each<[string, ExtraLines]>([
    ['braces in a note', { uncle: ['1 NOTE Kept {SECRET} bees'] }],
    ['double brackets in a note', { uncle: ['1 NOTE Kept [[SECRET]] bees'] }],
    ['several lines', { uncle: ['1 NOTE Kept {a', '2 CONT SECRET', '2 CONT b} bees'] }],
    ['nested markers', { uncle: ['1 NOTE Kept {a {b} SECRET} bees'] }],
    ['an unclosed marker', { uncle: ['1 NOTE Kept bees [[SECRET'] }],
    ['a shared note', { uncle: ['1 NOTE @N1@'], records: ['0 @N1@ NOTE Kept {SECRET} bees'] }],
    ["an event's note", { uncle: ['1 BURI', '2 NOTE Kept {SECRET} bees'] }],
    ["a fact's value", { uncle: ['1 OCCU Kept [[SECRET]] bees'] }],
    ['a place', { uncle: ['1 BURI', '2 PLAC Kept [[SECRET]] bees'] }],
  ])('is cut out: %s', (_name, lines) => {
    const text = exportWithDetails(lines);

    expect(text).not.toContain('SECRET');
    expect(text).toMatch(/Kept +bees/);
  });

  test('removes a note that has no other text, with its citation', () => {
    expect(exportWithDetails({ uncle: ['1 NOTE {a}', '2 SOUR SECRET'] })).not.toContain('SECRET');
  });

  test('is cut out of a name in a default export', () => {
    const spec = buildLivingFamily({ uncle: ['1 NAME Tam [[SECRET]] /Venn/'] });

    expect(exportTreeSpec(spec, {})).not.toContain('SECRET');
  });

  test('does not include the braces of an identifier', () => {
    expect(exportWithDetails({ uncle: ['1 _UID {C215-9E8E}'] })).toContain('{C215-9E8E}');
  });
});

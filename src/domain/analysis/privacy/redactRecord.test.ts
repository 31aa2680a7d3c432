import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';
import { exportTreeSpec, planTreeExport, readExportedLines } from '@tests/support/exportGedcom';

const LIVING_XREF = '@I9@';
const RELATIVE_IDS = [
  'grandfather',
  'father',
  'sibling',
  'halfSibling',
  'spouse',
  'child',
] as const;

type ExtraLines = Partial<
  Record<(typeof RELATIVE_IDS)[number] | 'living' | 'parentFamily' | 'records', string[]>
>;

/** Only Zoë Quill is living, and the grandfather is the only relative who is not close to her. */
function buildSpec(lines: ExtraLines = {}): TreeSpec {
  const relatives = RELATIVE_IDS.map((id) => [id, { deathDate: '2020', lines: lines[id] }]);
  return {
    people: {
      ...Object.fromEntries(relatives),
      I9: { name: 'Zoë Ann /Quill/', sex: 'F', birthDate: '1980', lines: lines.living },
    },
    families: [
      { husband: 'grandfather', children: ['father'] },
      {
        husband: 'father',
        children: ['I9', 'sibling'],
        marriageDate: '1975',
        lines: lines.parentFamily,
      },
      { husband: 'spouse', wife: 'I9', children: ['child'], marriageDate: '2005' },
      { husband: 'father', children: ['halfSibling'] },
    ],
    recordLines: lines.records,
  };
}

function exportFamily(lines?: ExtraLines) {
  return exportTreeSpec(buildSpec(lines));
}

describe('a hidden person', () => {
  test('is written as Living with family links only', () => {
    const text = exportFamily({ living: ['1 OCCU Pilot', '1 _UID 1234', '1 NOTE Text'] });

    expect(readExportedLines(text, LIVING_XREF)).toEqual([
      '1 NAME Living',
      '1 FAMC @F2@',
      '1 FAMS @F3@',
    ]);
  });

  test('is written as Private when restricted', () => {
    const text = exportFamily({ living: ['1 RESN privacy'] });

    expect(readExportedLines(text, LIVING_XREF)).toContain('1 NAME Private');
  });

  test('is counted in the preview', () => {
    const plan = planTreeExport(buildTree(buildSpec({ sibling: ['1 RESN confidential'] })));

    expect(plan.hiddenCounts).toEqual({ living: 1, private: 1 });
  });

  test('keeps the type of an adoptive link', () => {
    const text = exportFamily({ living: ['1 ADOP', '2 DATE 1981', '2 FAMC @F2@'] });

    expect(readExportedLines(text, LIVING_XREF)).toContain('2 PEDI adopted');
  });

  test('loses an xref that spells a name', () => {
    expect(exportTreeSpec({ people: { ZOE_QUILL: { birthDate: '1980' } } })).not.toContain('QUILL');
  });

  test('takes the records that only they point to out of the export', () => {
    const text = exportFamily({
      living: ['1 SOUR @S1@'],
      records: ['0 @S1@ SOUR', '1 TITL SECRET'],
    });

    expect(text).not.toContain('SECRET');
  });
});

describe('families', () => {
  test('the family of a hidden partner keeps only its links', () => {
    expect(exportFamily()).not.toContain('2005');
  });

  test('the family of a hidden child keeps its events and loses its notes', () => {
    const lines = readExportedLines(exportFamily({ parentFamily: ['1 NOTE SECRET'] }), '@F2@');

    expect(lines).toEqual([
      '1 MARR',
      '2 DATE 1975',
      '1 HUSB @father@',
      '1 CHIL @I9@',
      '1 CHIL @sibling@',
    ]);
  });

  test('a restricted family keeps only its links', () => {
    expect(exportFamily({ parentFamily: ['1 RESN confidential'] })).not.toContain('1975');
  });
});

describe('close relatives', () => {
  test.each(['father', 'sibling', 'halfSibling', 'spouse', 'child'])('the %s loses notes', (id) => {
    expect(exportFamily({ [id]: ['1 NOTE SECRET'] })).not.toContain('SECRET');
  });

  test.each([
    ['an event note', ['1 BURI', '2 NOTE SECRET'], []],
    ['a link note', ['1 FAMS @F2@', '2 NOTE SECRET'], []],
    ['citation text', ['1 SOUR @S1@', '2 DATA', '3 TEXT SECRET'], ['0 @S1@ SOUR']],
    ['an inline source', ['1 SOUR SECRET'], []],
    ['the text of a cited source', ['1 SOUR @S1@'], ['0 @S1@ SOUR', '1 TEXT SECRET']],
    ['inline media', ['1 OBJE', '2 FILE SECRET.jpg'], []],
    ['a media record', ['1 _PHOTO @M1@'], ['0 @M1@ OBJE', '1 FILE SECRET.jpg']],
    ['a description with her given name', ['1 EVEN SECRET daughter Zoë', '2 TYPE Obituary'], []],
    ['a custom tag', ['1 _OBIT SECRET'], []],
    ['a dated research task', ['1 _TODO SECRET', '2 DATE 2020'], []],
  ])('a parent loses %s', (_description, father, records) => {
    expect(exportFamily({ father, records })).not.toContain('SECRET');
  });

  test('a parent keeps facts and the references of their citations', () => {
    const father = ['1 _MILT Navy', '2 DATE 1970', '2 SOUR @S1@', '3 PAGE Folio 4'];
    const text = exportFamily({ father, records: ['0 @S1@ SOUR', '1 TITL Muster roll'] });

    expect(text).toContain(father.join('\n'));
  });

  test('a parent keeps a description that names no hidden person', () => {
    expect(exportFamily({ father: ['1 EVEN Sailed to Perth'] })).toContain('Sailed to Perth');
  });

  test('a parent loses notes also when the hidden child is outside the branch', () => {
    const text = exportTreeSpec(buildSpec({ father: ['1 NOTE SECRET'] }), { depth: 1 });

    expect(text).not.toContain('SECRET');
  });
});

describe('distant relatives', () => {
  test('keep their notes', () => {
    expect(exportFamily({ grandfather: ['1 NOTE Kept bees'] })).toContain('Kept bees');
  });

  test('lose a note that they share with a hidden person', () => {
    const link = ['1 NOTE @N1@'];
    const text = exportFamily({ grandfather: link, living: link, records: ['0 @N1@ NOTE SECRET'] });

    expect(text).not.toMatch(/SECRET|@N1@/);
  });

  test('lose an association with a hidden person', () => {
    expect(exportFamily({ grandfather: ['1 ASSO @I9@', '2 RELA SECRET'] })).not.toContain('SECRET');
  });

  test.each([
    ['a note', ['1 NOTE Survived by Zoë Ann Quill of Leeds'], []],
    ['a note split by CONC', ['1 NOTE Survived by ZOE QU', '2 CONC ILL'], []],
    ['a note with markup', ['1 NOTE <b>Zo&euml;</b> Quill'], []],
    ['a note with her married name', ['1 NOTE Survived by Zoë Test'], []],
    ['a note with guillemets', ['1 NOTE «Zoë Quill»'], []],
    ['the line value of a source', ['1 SOUR @S1@'], ['0 @S1@ SOUR Letter to Zoë Quill']],
    ['a note with her middle name', ['1 NOTE Known as Ann Quill'], []],
    ['a note record', ['1 NOTE @N1@'], ['0 @N1@ NOTE Quill, Zoë: born 1980']],
    ['a media file name', ['1 OBJE @M1@'], ['0 @M1@ OBJE', '1 FILE C:\\zoe_quill_1985.jpg']],
    ['a file name in camel case', ['1 OBJE', '2 FILE ZoeQuill.jpg'], []],
    ['a custom tag', ['1 _HEIR Zoë Quill'], []],
    ['an event value', ['1 EVEN Visited Zoë Quill', '2 DATE 1999'], []],
    ['a citation page', ['1 SOUR @S1@', '2 PAGE Told to Zoë Quill'], ['0 @S1@ SOUR']],
    ['a source', ['1 SOUR @S1@'], ['0 @S1@ SOUR', '1 TITL Zoë Quill’s diary', '1 AUTH Zoë Quill']],
    [
      'a repository',
      ['1 SOUR @S1@'],
      ['0 @S1@ SOUR', '1 REPO @R1@', '0 @R1@ REPO', '1 NAME Zoë Quill'],
    ],
  ])('do not name a hidden person in %s', (_description, grandfather, records) => {
    expect(exportFamily({ grandfather, records })).not.toMatch(/zo[eë&]|quill/i);
  });

  test.each([
    ['Tess Marlin', '1 NAME Tess /Marlin/'],
    ['Zozo Quill', '1 _AKA Zozo'],
    ['Zoë Marlin', '1 _MARNM Marlin'],
    ['王秀英', '1 NAME /王/秀英'],
  ])('lose a note about "%s" when the hidden person has "%s"', (name, nameLine) => {
    const text = exportFamily({ living: [nameLine], grandfather: [`1 NOTE Raised ${name}`] });

    expect(text).not.toContain(name);
  });

  test('keep a note about an exported namesake of a hidden person', () => {
    const text = exportTreeSpec({
      people: {
        ancestor: { name: 'Ada /Cole/', deathDate: '1800', lines: ['1 NOTE Ada Cole kept bees'] },
        living: { name: 'Ada /Cole/', birthDate: '1990' },
      },
    });

    expect(text).toContain('Ada Cole kept bees');
  });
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
    ['a mail address', ['1 _EMAIL SECRET'], []],
    ['the user name of an editor', ['1 CHAN', '2 _WT_USER SECRET'], []],
    ['a personal web address', ['1 RESI', '2 WWW SECRET'], []],
  ];

  test.each(CASES)('%s is dropped', (_description, grandfather, records) => {
    expect(exportFamily({ grandfather, records })).not.toContain('SECRET');
  });

  test('the address of a cemetery is kept', () => {
    expect(exportFamily({ father: ['1 BURI', '2 ADDR Arnos Vale'] })).toContain('Arnos Vale');
  });

  test.each(CASES)('%s is kept with the switch off', (_description, living, records) => {
    const text = exportTreeSpec(buildSpec({ living, records }), { hidesLivingPeople: false });

    expect(text).toContain('SECRET');
  });
});

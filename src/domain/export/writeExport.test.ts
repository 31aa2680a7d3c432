import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';
import {
  exportTreeSpec,
  planTreeExport,
  readExportedLines,
  readExportedRecords,
} from '@tests/support/exportGedcom';

const CITED_SOURCE: TreeSpec = {
  people: { root: { deathDate: '1900', lines: ['2 SOUR @S1@', '3 PAGE Folio 4'] } },
  recordLines: [
    ...['0 @S1@ SOUR', '1 TITL Register', '1 REPO @R1@', '1 NOTE @N1@'],
    ...['0 @S2@ SOUR', '1 TITL Uncited'],
    ...['0 @R1@ REPO', '1 NAME Archive'],
    ...['0 @N1@ NOTE Damaged', '1 SOUR @S1@'],
  ],
};

function exportUnredacted(spec: TreeSpec) {
  return exportTreeSpec(spec, { hidesLivingPeople: false, depth: 1 });
}

function exportRootLines(lines: string[], spec: TreeSpec = {}) {
  const text = exportUnredacted({
    ...spec,
    people: { root: { name: null, lines }, ...spec.people },
  });
  return readExportedLines(text, '@root@');
}

test('writes a 5.5.1 header, a submitter and a trailer', () => {
  expect(exportUnredacted({ people: { I1: { name: 'Åsa /Øberg/' } } }).split('\n')).toEqual([
    '0 HEAD',
    '1 SOUR GOLDBOUGH',
    '2 NAME Goldbough',
    '1 DATE 15 JUN 2026',
    '1 SUBM @SUBMITTER@',
    '1 GEDC',
    '2 VERS 5.5.1',
    '2 FORM LINEAGE-LINKED',
    '1 CHAR UTF-8',
    '0 @SUBMITTER@ SUBM',
    '1 NAME Goldbough user',
    '0 @I1@ INDI',
    '1 NAME Åsa /Øberg/',
    '0 TRLR',
    '',
  ]);
});

test('keeps names, facts, notes and extensions as written', () => {
  const lines = [
    '1 NAME Ada /Cole/',
    '2 NICK Addie',
    '1 _MILT Nurse',
    '2 DATE ABT 1917',
    '1 NOTE Text',
  ];

  expect(exportRootLines(lines)).toEqual(lines);
});

test('writes exactly the supporting records that the branch reaches', () => {
  const xrefs = readExportedRecords(exportUnredacted(CITED_SOURCE)).map(({ pointer }) => pointer);

  expect(xrefs.filter(Boolean)).toEqual(['@SUBMITTER@', '@root@', '@S1@', '@R1@', '@N1@']);
});

test('counts the exported sources in the plan', () => {
  const plan = planTreeExport(buildTree(CITED_SOURCE), { hidesLivingPeople: false });

  expect(plan.detailCounts.sources).toBe(1);
});

test('drops a pointer to a missing record', () => {
  expect(exportRootLines(['1 NOTE @N9@', '1 FAMC @F9@'])).toEqual([]);
});

test('drops a pointer to an excluded person', () => {
  expect(exportRootLines(['1 ASSO @friend@', '2 RELA Friend'], { people: { friend: {} } })).toEqual(
    [],
  );
});

test('drops the link to an excluded child', () => {
  const text = exportUnredacted({
    people: { root: {} },
    families: [{ wife: 'mother', children: ['root', 'sibling'] }],
  });

  expect(readExportedLines(text, '@F1@')).toEqual(['1 WIFE @mother@', '1 CHIL @root@']);
});

test('writes a one-sided link in both directions', () => {
  expect(exportRootLines([], { families: [{ wife: 'mother', children: ['root'] }] })).toEqual([
    '1 FAMC @F1@',
  ]);
});

test('keeps a disproven link with its note', () => {
  const lines = ['1 FAMC @F1@', '2 STAT disproven', '2 NOTE By a DNA test'];
  const families = [{ husband: 'father' }, { husband: 'father', children: ['root'] }];

  expect(exportRootLines(lines, { families })).toEqual(['1 FAMC @F2@', ...lines]);
});

test('keeps the status that NO MARR gives a couple', () => {
  const families = [{ husband: 'root', wife: 'partner', lines: ['1 NO MARR'] }];

  expect(exportUnredacted({ version: '7.0', families })).toContain('1 _NMR Y');
});

test('leaves out the original submitter', () => {
  const text = exportUnredacted({
    people: { root: { lines: ['1 SUBM @U1@'] } },
    recordLines: ['0 @U1@ SUBM', '1 NAME Original'],
  });

  expect(text).not.toMatch(/Original|@U1@/);
});

test('turns an undefined tag into an extension', () => {
  expect(exportRootLines(['1 MILI Navy'])).toEqual(['1 _MILI Navy']);
});

test('keeps the citation of a SEX value that it normalises', () => {
  expect(exportRootLines(['1 SEX Female', '2 SOUR Census'])).toEqual(['1 SEX F', '2 SOUR Census']);
});

test('replaces an xref that 5.5.1 does not allow', () => {
  const text = exportUnredacted({ families: [{ husband: 'root', wife: 'w'.repeat(21) }] });

  expect(readExportedLines(text, '@F1@')).toContain('1 WIFE @X1@');
});

test('separates a person and a family that share an xref', () => {
  const text = exportUnredacted({ families: [{ husband: 'F1', wife: 'wife' }] });

  expect(readExportedLines(text, '@X1@')).toEqual(['1 HUSB @F1@', '1 WIFE @wife@']);
});

test('writes a family of 5,000 children', () => {
  const children = Array.from({ length: 5000 }, (_, index) => `C${index}`);
  const text = exportUnredacted({ families: [{ husband: 'root', children }] });

  expect(readExportedLines(text, '@F1@')).toHaveLength(5001);
});

test('stays within 99 levels when the deepest value needs CONC', () => {
  const lines = Array.from({ length: 99 }, (_, index) => `${index + 1} _X ${'x'.repeat(300)}`);

  expect(exportUnredacted({ people: { root: { lines } } })).not.toMatch(/^100 /m);
});

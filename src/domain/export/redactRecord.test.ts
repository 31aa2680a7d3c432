import type { TreeSpec } from '@tests/builders/buildGedcomText';
import {
  buildLivingFamily,
  getRoleXref,
  type ExtraLines,
  type Role,
} from '@tests/builders/buildLivingFamily';
import { buildTree, parseGedcomText } from '@tests/builders/buildTree';
import { exportTreeSpec, planTreeExport, readExportedLines } from '@tests/support/exportGedcom';

import { getBirthDate } from '../model/events';
import { groupEventVersions } from '../model/eventVersions';
import { getDisprovenParents } from '../model/parents';
import { getParentLinks } from '../model/relatives';
import { getUnionStatus } from '../model/unions';

function exportFamily(lines?: ExtraLines) {
  return exportTreeSpec(buildLivingFamily(lines));
}

/** Returns what is left of `lines` in the record of `role`. */
function exportLines(role: Role, lines: string[]) {
  const exportedLines = readExportedLines(exportFamily({ [role]: lines }), getRoleXref(role));
  return exportedLines.slice(2).filter((line) => !line.startsWith('1 FAM'));
}

function reopenExport(spec: TreeSpec) {
  return parseGedcomText(exportTreeSpec(spec));
}

describe('a hidden person', () => {
  function exportLivingLines(living: string[]) {
    return readExportedLines(exportFamily({ living }), getRoleXref('living'));
  }

  test('is written as Living with family links only', () => {
    expect(exportLivingLines(['1 OCCU Pilot', '1 _UID 1234', '1 NOTE Text'])).toEqual([
      '1 NAME Living',
      '1 FAMC @F3@',
      '1 FAMS @F4@',
    ]);
  });

  test('is written as Private when restricted', () => {
    expect(exportLivingLines(['1 RESN privacy'])).toContain('1 NAME Private');
  });

  test('is counted in the preview', () => {
    const tree = buildTree(buildLivingFamily({ sibling: ['1 RESN confidential'] }));

    expect(planTreeExport(tree).hiddenCounts).toEqual({ living: 1, private: 1 });
  });

  test.each<ExtraLines>([
    { living: ['1 ADOP', '2 FAMC @F3@'] },
    { living: ['1 FAMC @F3@', '2 PEDI adopted'] },
    { parentFamily: ['1 CHIL @I9@', '2 _FREL Adopted'] },
  ])('loses the link type in %j', (lines) => {
    expect(exportFamily(lines)).not.toMatch(/adopted/i);
  });

  test('loses a disproven link, which would read as true without its status', () => {
    const tree = reopenExport(buildLivingFamily({ living: ['1 FAMC @F1@', '2 STAT disproven'] }));

    const { familyAsChild, disprovenFamilyAsChild } = tree.peopleByXref.get('@I9@')!;
    expect([...familyAsChild, ...disprovenFamilyAsChild]).toHaveLength(1);
  });

  test.each(['ZOE_QUILL', 'I19800504'])('loses the xref %s', (id) => {
    expect(exportTreeSpec({ people: { [id]: { birthDate: '1980' } } })).not.toContain(id);
  });

  test('takes the events and the status from their family', () => {
    const text = exportFamily({ ownFamily: ['1 MARR', '2 DATE 2005', '1 DIV Y', '1 _NMR'] });

    expect(readExportedLines(text, '@F4@')).toEqual(['1 HUSB @I6@', '1 WIFE @I9@', '1 CHIL @I7@']);
  });
});

describe('a visible person', () => {
  test.each(['BIRT', 'CHR', 'BAPM', 'DEAT', 'BURI', 'CREM'])('keeps a %s', (tag) => {
    const lines = [`1 ${tag}`, '2 DATE 3 MAR 1900', '2 PLAC Clun,, England'];

    expect(exportLines('uncle', lines)).toEqual(lines);
  });

  test('keeps names with their pieces and standard types', () => {
    const lines = ['1 NAME Tam /Venn/', '2 NPFX Rev.', '2 _RUFNAME Tam', '2 TYPE aka'];

    expect(exportLines('uncle', lines)).toEqual(lines);
  });

  test('loses an e-mail address in a name', () => {
    expect(exportLines('uncle', ['1 _AKA Ned ned@@example.org'])).toEqual(['1 _AKA Ned']);
  });

  test('loses the notes, citations and other facts', () => {
    const lines = ['1 OCCU Miner', '1 NOTE Kept bees', '1 SOUR Letter', '1 _UID 12'];

    expect(exportLines('uncle', lines)).toEqual([]);
  });

  test('has a date rewritten without its phrase', () => {
    const lines = exportLines('uncle', ['1 BIRT', '2 DATE 3 March 1900 (says Zoë)']);

    expect(lines).toEqual(['1 BIRT', '2 DATE 3 MAR 1900']);
  });

  test('has an event without a readable date or a place written with Y', () => {
    expect(exportLines('uncle', ['1 BURI By Zoë', '2 DATE (in infancy)'])).toEqual(['1 BURI Y']);
  });

  test('does not get an event that the file denies', () => {
    expect(exportFamily({ distantFamily: ['1 DIV N'] })).not.toContain('DIV');
  });

  test.each(['2 RESN confidential', '2 _PRIV Y', '2 _HID Y'])('loses a fact with %s', (line) => {
    expect(exportLines('uncle', ['1 BIRT', '2 DATE 1900', line])).toEqual([]);
  });

  test('loses the link type that a restricted adoption gives', () => {
    expect(exportLines('uncle', ['1 ADOP', '2 FAMC @F2@', '2 RESN privacy'])).toEqual([]);
  });

  test('loses an xref that may spell a name', () => {
    expect(
      exportTreeSpec({ people: { ZOES_DAD: { name: 'Al', deathDate: '1980' } } }),
    ).not.toContain('ZOE');
  });
});

describe('a place', () => {
  function exportPlace(role: Role, place: string) {
    return exportLines(role, ['1 BURI', `2 PLAC ${place}`])[1];
  }

  test.each<Role>(['grandfather', 'father', 'sibling', 'halfSibling', 'spouse', 'child'])(
    'of the %s loses each part with a digit or the hidden person’s given name',
    (role) => {
      expect(exportPlace(role, 'Zoe’s home, 12 Elm Street, Leeds')).toBe('2 PLAC Leeds');
    },
  );

  test.each<Role>(['greatGrandfather', 'uncle'])('of the %s keeps such parts', (role) => {
    expect(exportPlace(role, 'St Ann, Ward 12, Leeds')).toBe('2 PLAC St Ann, Ward 12, Leeds');
  });

  test('of anyone loses a part with a hidden person’s full name', () => {
    expect(exportPlace('uncle', 'Home of Zoë Quill, Leeds')).toBe('2 PLAC Leeds');
  });

  test('of a parent loses a part with the hidden person’s nickname', () => {
    const father = ['1 BURI', '2 PLAC Garden of Zozo, Leeds'];

    expect(exportFamily({ father, living: ['1 _AKA Zozo'] })).not.toContain('Zozo');
  });

  test('of a parent loses a part with the given name as a bare possessive', () => {
    expect(exportLines('father', ['1 BURI', '2 PLAC Zoes Garten, Kiel'])).toContain('2 PLAC Kiel');
  });

  test('of the parents’ marriage is scrubbed too', () => {
    const text = exportFamily({ parentFamily: ['1 MARR', '2 PLAC 12 Elm Street, Leeds'] });

    expect(text).toContain('1 MARR\n2 PLAC Leeds\n');
  });

  test('of a parent is scrubbed when the hidden child is outside the branch', () => {
    const spec = buildLivingFamily({ father: ['1 BURI', '2 PLAC 12 Elm Street'] });

    expect(exportTreeSpec(spec, { depth: 2 })).not.toContain('Elm');
  });
});

describe('a reopened export', () => {
  function reopenStatus(distantFamily: string[]) {
    return getUnionStatus(reopenExport(buildLivingFamily({ distantFamily })).families[0]!);
  }

  test.each([
    [['1 MARR', '2 DATE 1900', '2 TYPE not married'], { isMarriage: false, hasEnded: false }],
    [['1 _STAT Divorced'], { isMarriage: true, hasEnded: true }],
    [['1 ANUL', '2 DATE 1900'], { isMarriage: true, hasEnded: true }],
    [['1 _NMR', '1 _CURRENT N'], { isMarriage: false, hasEnded: true }],
    [['1 DIV', '2 DATE 1900', '1 MARR', '2 DATE 1905'], { isMarriage: true, hasEnded: false }],
  ])('keeps the status of a couple with %j', (lines, expectedStatus) => {
    expect(reopenStatus(lines)).toEqual(expectedStatus);
  });

  test('does not disclose a restricted divorce in the status', () => {
    expect(reopenStatus(['1 DIV Y', '2 RESN privacy']).hasEnded).toBe(false);
  });

  test.each([
    [['1 BIRT', '2 DATE 1851', '1 BIRT', '2 DATE 1846', '2 _PREF Y']],
    [['1 BIRT', '2 DATE 1851', '2 _PROOF disproven', '1 BIRT', '2 DATE 1846']],
  ])('keeps the preferred birth of %j', (greatGrandfather) => {
    const tree = reopenExport(buildLivingFamily({ greatGrandfather }));

    expect(getBirthDate(tree.people[0]!)?.year).toBe(1846);
  });

  test('keeps a civil and a religious marriage apart', () => {
    const distantFamily = ['1 MARR Y', '2 TYPE Civil', '1 MARR Y', '2 TYPE Religious'];

    const { events } = reopenExport(buildLivingFamily({ distantFamily })).families[0]!;

    expect(groupEventVersions(events)).toHaveLength(2);
  });

  test('keeps the type of a link that the family states', () => {
    const spec = buildLivingFamily({ distantFamily: ['1 CHIL @I2@', '2 _FREL Step'] });

    expect(getParentLinks(reopenExport(spec).people[1]!)).toMatchObject([{ pedigree: 'step' }]);
  });

  test('keeps one parent of a couple as disproven', () => {
    const distantFamily = ['1 WIFE @W1@', '1 CHIL @I2@', '2 _MREL Disproved'];
    const records = ['0 @W1@ INDI', '1 DEAT Y'];

    const tree = reopenExport(buildLivingFamily({ distantFamily, records }));

    expect(getDisprovenParents(tree.people[1]!)).toHaveLength(1);
  });

  test('keeps a disproven link as disproven', () => {
    const tree = reopenExport(buildLivingFamily({ uncle: ['1 FAMC @F1@', '2 STAT disproven'] }));

    const parents = getDisprovenParents(tree.peopleByXref.get(getRoleXref('uncle'))!);
    expect(parents.map(({ givenName }) => givenName)).toEqual(['greatGrandfather']);
  });
});

import { buildTree, getPerson } from '@tests/builders/buildTree';

import type { FamilyTree } from '../../model/FamilyTree';

function listMembers({ families }: FamilyTree) {
  return families.map(({ husband, wife, childLinks }) => ({
    husband: husband?.xref,
    wife: wife?.xref,
    children: childLinks.map((link) => link.child.xref),
  }));
}

function listWarnings({ warnings }: FamilyTree) {
  return warnings.map(({ kind, record }) => [kind, record?.xref]);
}

describe('family membership', () => {
  test('stated only by FAM reaches the people', () => {
    const tree = buildTree({ families: [{ wife: 'orla', children: ['ivo'] }] });

    expect(getPerson(tree, 'orla').familyAsSpouse[0].xref).toBe('@F1@');
    expect(getPerson(tree, 'ivo').familyAsChild[0].family.xref).toBe('@F1@');
  });

  test('stated only by INDI reaches the family', () => {
    const tree = buildTree({
      people: {
        orla: { sex: 'F', lines: ['1 FAMS @F1@'] },
        tam: { sex: 'M', lines: ['1 FAMS @F1@'] },
        ivo: { lines: ['1 FAMC @F1@'] },
      },
      families: [{}],
    });

    expect(listMembers(tree)).toEqual([{ husband: '@tam@', wife: '@orla@', children: ['@ivo@'] }]);
  });

  test('stated by both records and repeated gives one link', () => {
    const tree = buildTree({
      people: { ivo: { lines: ['1 FAMC @F1@'] } },
      families: [{ children: ['ivo', 'ivo'] }],
    });

    expect(listMembers(tree)).toEqual([{ children: ['@ivo@'] }]);
    expect(getPerson(tree, 'ivo').familyAsChild).toHaveLength(1);
  });

  test('keeps children in CHIL order, also without parents', () => {
    const lines = ['1 FAMC @F1@'];
    const tree = buildTree({
      people: { ivo: { lines }, una: { lines } },
      families: [{ children: ['una', 'ivo'] }],
    });

    expect(listMembers(tree)).toEqual([{ children: ['@una@', '@ivo@'] }]);
  });

  test('keeps marriages in FAMS order', () => {
    const tree = buildTree({
      people: { tam: { lines: ['1 FAMS @F2@', '1 FAMS @F1@'] } },
      families: [{ husband: 'tam' }, { husband: 'tam' }],
    });

    expect(getPerson(tree, 'tam').familyAsSpouse.map(({ xref }) => xref)).toEqual(['@F2@', '@F1@']);
  });

  test('lists every FAMC', () => {
    const lines = ['1 FAMC @F1@', '1 FAMC @F2@', '2 PEDI adopted', '1 FAMC @F3@'];
    const ivo = getPerson(
      buildTree({ people: { ivo: { lines } }, families: [{}, { wife: 'una' }, { wife: 'orla' }] }),
      'ivo',
    );

    expect(ivo.familyAsChild).toHaveLength(3);
  });

  test('implies no sex', () => {
    const tree = buildTree({
      people: { una: { sex: 'F' } },
      families: [{ husband: 'una', wife: 'orla' }],
    });

    expect(tree.people.map((person) => person.sex)).toEqual(['F', 'U']);
  });

  test('gives a second HUSB the vacant role', () => {
    const tree = buildTree({
      people: { ivo: {} },
      families: [{ husband: 'tam', lines: ['1 HUSB @ivo@'] }],
    });

    expect(listMembers(tree)).toMatchObject([{ husband: '@tam@', wife: '@ivo@' }]);
  });

  test('of a third partner is dropped with a warning', () => {
    const tree = buildTree({
      people: { ivo: { lines: ['1 FAMS @F1@'] } },
      families: [{ husband: 'tam', wife: 'orla' }],
    });

    expect(getPerson(tree, 'ivo').familyAsSpouse).toHaveLength(0);
    expect(listWarnings(tree)).toEqual([['extraPartner', '@ivo@']]);
  });
});

describe('a pointer to a missing record', () => {
  const tree = buildTree({
    people: { tam: { lines: ['1 FAMC @F8@', '1 FAMS @F9@'] } },
    families: [{ lines: ['1 WIFE @I8@', '1 CHIL @I9@'] }],
  });

  test('creates no record', () => {
    expect([...tree.peopleByXref.keys(), ...tree.familiesByXref.keys()]).toEqual(['@tam@', '@F1@']);
  });

  test('creates no link', () => {
    expect(listMembers(tree)).toEqual([{ children: [] }]);
    expect(getPerson(tree, 'tam')).toMatchObject({ familyAsChild: [], familyAsSpouse: [] });
  });

  test('gives a warning about its record', () => {
    expect(listWarnings(tree)).toEqual(
      ['@F1@', '@F1@', '@tam@', '@tam@'].map((xref) => ['missingRecord', xref]),
    );
  });
});

test('@VOID@ gives neither a link nor a warning', () => {
  const tree = buildTree({
    families: [{ wife: 'orla', lines: ['1 HUSB @VOID@', '1 CHIL @VOID@'] }],
  });

  expect(listMembers(tree)).toEqual([{ wife: '@orla@', children: [] }]);
  expect(listWarnings(tree)).toEqual([]);
});

describe('the pedigree types for husband and wife', () => {
  function parsePedigrees(personLines: string[], linesUnderChil: string[] = []) {
    const tree = buildTree({
      people: { ivo: { lines: personLines } },
      families: [{ husband: 'tam', wife: 'orla', children: ['ivo'], lines: linesUnderChil }],
    });
    const [link] = getPerson(tree, 'ivo').familyAsChild;
    return [link.husbandPedigree, link.wifePedigree];
  }

  test.each([
    ['2 NOTE No type', ['birth', 'birth']],
    ['2 PEDI BIRTH', ['birth', 'birth']],
    ['2 PEDI Unknown', ['birth', 'birth']],
    ['2 PEDI adopted', ['adopted', 'adopted']],
    ['2 _PEDI Foster', ['foster', 'foster']],
    ['2 PEDI stepchild', ['step', 'step']],
    ['2 PEDI SEALING', ['other', 'other']],
    ['2 _MREL Adopted', ['birth', 'adopted']],
  ])('with %j under FAMC are %j', (line, expectedPedigrees) => {
    expect(parsePedigrees(['1 FAMC @F1@', line])).toEqual(expectedPedigrees);
  });

  test('come from _FREL and _MREL under CHIL', () => {
    expect(parsePedigrees([], ['2 _FREL Step', '2 _MREL Natural'])).toEqual(['step', 'birth']);
  });

  test('prefer the type for one parent to the type for both', () => {
    expect(parsePedigrees(['1 FAMC @F1@', '2 _MREL Natural'], ['2 PEDI adopted'])).toEqual([
      'adopted',
      'birth',
    ]);
  });

  test.each([
    ['HUSB', ['adopted', 'birth']],
    ['WIFE', ['birth', 'adopted']],
    ['BOTH', ['adopted', 'adopted']],
  ])('with an adoption by %s are %j', (role, expectedPedigrees) => {
    expect(parsePedigrees(['1 ADOP', '2 FAMC @F1@', `3 ADOP ${role}`])).toEqual(expectedPedigrees);
  });
});

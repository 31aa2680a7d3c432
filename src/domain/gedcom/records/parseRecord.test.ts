import { buildPerson } from '@tests/builders/buildTree';
import { parseLines } from '@tests/builders/parseLines';

test.each([
  ['M', 'M'],
  ['f', 'F'],
  ['Female', 'F'],
  ['X', 'U'],
  ['?', 'U'],
  [undefined, 'U'],
])('reads SEX %s as %s', (sex, expectedSex) => {
  expect(buildPerson({ sex }).sex).toBe(expectedSex);
});

test('keeps people in file order when a family names them first', () => {
  const tree = parseLines('0 @F1@ FAM', '1 CHIL @I2@', '0 @I1@ INDI', '0 @I2@ INDI');

  expect(tree.people.map(({ index, xref }) => [index, xref])).toEqual([
    [0, '@I1@'],
    [1, '@I2@'],
  ]);
});

describe('a repeated xref', () => {
  const tree = parseLines(
    '0 @I1@ INDI',
    '1 NAME Tam',
    '0 @I1@ INDI',
    '1 NAME Ivo',
    '1 FAMS @F1@',
    '0 @F1@ FAM',
    '1 HUSB @I1@',
  );

  test('stays with the first record, and the second gets a generated one', () => {
    expect(tree.peopleByXref.get('@I1@')?.fullName).toBe('Tam');
    expect(tree.peopleByXref.get('@GEN1@')?.fullName).toBe('Ivo');
  });

  test('gives a warning about the second record', () => {
    expect(tree.warnings.find(({ kind }) => kind === 'duplicateXref')?.record?.xref).toBe('@GEN1@');
  });

  test('does not make the two records partners', () => {
    expect(tree.families[0].wife).toBeNull();
  });
});

test('keeps both sources that have one xref', () => {
  const tree = parseLines('0 @I1@ INDI', '0 @S1@ SOUR', '0 @S1@ SOUR');

  expect([...tree.supportingRecordsByXref.keys()]).toEqual(['@S1@', '@GEN1@']);
});

describe('a record without an xref', () => {
  const tree = parseLines('0 INDI', '0 @GEN1@ INDI');

  test('gets one that the file does not use', () => {
    expect(tree.people.map((person) => person.xref)).toEqual(['@GEN2@', '@GEN1@']);
  });

  test('gives no warning', () => {
    expect(tree.warnings).toHaveLength(0);
  });
});

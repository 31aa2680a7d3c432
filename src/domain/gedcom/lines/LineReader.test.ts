import { LineReader } from './LineReader';
import { readNode } from './readNode';

function readLines(lines: string[], majorVersion = 5) {
  const text = `0 @I1@ INDI\n${lines.join('\n')}\n`;
  return readNode(new LineReader(text, majorVersion)).children;
}

function buildNestedLines(depth: number) {
  return Array.from({ length: depth }, (_, index) => `${index + 1} _PART`);
}

describe('a value', () => {
  test.each([
    ['joins CONC without a space', ['1 NOTE black', '2 CONC smith'], 'blacksmith'],
    ['keeps a space before a CONC boundary', ['1 NOTE a ', '2 CONC smith'], 'a smith'],
    ['keeps a space after a CONC boundary', ['1 NOTE a', '2 CONC  smith'], 'a smith'],
    ['joins CONT with a line break', ['1 NOTE one', '2 CONT', '2 CONT two'], 'one\n\ntwo'],
    ['continues after a substructure', ['1 NOTE one', '2 LANG en', '2 CONT two'], 'one\ntwo'],
    ['keeps a control character', ['1 NOTE a\x00\x0b\x1ab'], 'a\x00\x0b\x1ab'],
    ['keeps a Unicode line separator', ['1 NOTE a\u2028b'], 'a\u2028b'],
  ])('%s', (_description, lines, expectedValue) => {
    expect(readLines(lines)).toMatchObject([{ value: expectedValue }]);
  });

  test.each([
    'He moved to Clun.',
    '1890 will proved',
    '100 NOTE books',
    '2 sons survived',
    '0 children',
    '12 MAR 1900',
    '1 JAN 1900 he left',
    '10 DOWNING ST',
    '1900',
  ])('takes the line without a level %j as a new line', (line) => {
    expect(readLines(['1 NOTE First', line, '1 SEX F'])).toMatchObject([
      { value: `First\n${line}` },
      { tag: 'SEX' },
    ]);
  });

  test('unescapes @@ anywhere in 5.x', () => {
    expect(readLines(['1 NOTE @@tam, tam@@example.org'])[0].value).toBe('@tam, tam@example.org');
  });

  test('unescapes @@ only at the start of a line in 7.0', () => {
    expect(readLines(['1 NOTE @@a @@b', '2 CONT @@c'], 7)[0].value).toBe('@a @@b\n@c');
  });
});

describe('a pointer', () => {
  test('may be padded with spaces', () => {
    expect(readLines(['1 NOTE  @N1@ '])).toMatchObject([{ pointer: '@N1@', value: '' }]);
  });

  test.each(['@@N1@@', '@#DJULIAN@', '@tam and @orla', '@@'])('is not read from %j', (value) => {
    expect(readLines([`1 NOTE ${value}`])[0].pointer).toBeNull();
  });
});

describe('a structure', () => {
  test.each([
    ['blank lines', ['', '1 BIRT', '', ' \t', '2 DATE 1702', '']],
    ['indented lines', ['  1 BIRT', '\t\t2 DATE 1702']],
    ['lower-case tags', ['1 birt', '2 Date 1702']],
    ['several spaces after the level', ['1   BIRT', '2  DATE 1702']],
    ['tabs as delimiters', ['1\tBIRT', '2\tDATE\t1702']],
    ['no-break spaces as delimiters', ['1\u00a0BIRT', '2\u00a0DATE\u00a01702']],
    ['leading zeros', ['01 BIRT', '02 DATE 1702']],
    ['a skipped level', ['1 BIRT', '3 DATE 1702']],
  ])('is read despite %s', (_description, lines) => {
    expect(readLines(lines)).toMatchObject([
      { tag: 'BIRT', value: '', children: [{ tag: 'DATE', value: '1702' }] },
    ]);
  });

  test('is distinguished from one whose tag has the same start', () => {
    const nodes = readLines(['1 _MARRIED a', '1 _MARRNAME b', '1 _MARR c']);

    expect(nodes.map((node) => node.tag)).toEqual(['_MARRIED', '_MARRNAME', '_MARR']);
  });

  test('may have 99 levels', () => {
    expect(readLines(buildNestedLines(99))).toHaveLength(1);
  });

  test('is refused with 100 levels', () => {
    expect(() => readLines(buildNestedLines(100))).toThrow(
      expect.objectContaining({ code: 'nestingTooDeep' }),
    );
  });
});

test('reads more distinct lines than the prefix cache holds', () => {
  const values = Array.from({ length: 25_000 }, (_, index) => index.toString(36));

  const nodes = readLines(values.map((value) => `1 _X ${value}`));

  expect(nodes.map((node) => node.value)).toEqual(values);
});

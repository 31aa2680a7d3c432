import { serializeRecord } from './serializeRecord';
import { createNode } from '../model/editNodes';

function serializeLines(value: string, tag = 'NOTE') {
  return serializeRecord(createNode(tag, value)).slice(0, -1).split('\n');
}

test.each(['\n', '\r', '\r\n', '\f', '\u0085', '\u2028'])(
  'writes the line break %j as CONT, so that text cannot become a record',
  (lineBreak) => {
    expect(serializeLines(`Text${lineBreak}0 @I2@ INDI`)).toEqual([
      '0 NOTE Text',
      '1 CONT 0 @@I2@@ INDI',
    ]);
  },
);

test('writes an empty line as CONT without a value', () => {
  expect(serializeLines('a\n\nb')).toEqual(['0 NOTE a', '1 CONT', '1 CONT b']);
});

test('escapes text that looks like a pointer', () => {
  expect(serializeLines('@N1@')).toEqual(['0 NOTE @@N1@@']);
});

test('leaves the calendar escape of a date unescaped', () => {
  expect(serializeLines('@#DFRENCH R@ 3 GERM 5', 'DATE')).toEqual(['0 DATE @#DFRENCH R@ 3 GERM 5']);
});

test('removes control characters', () => {
  expect(serializeLines('a\u0000b\u001ac')).toEqual(['0 NOTE abc']);
});

test.each(['word ', ' ', '@', '😀'])('fits repeated %j into 255 characters with CR LF', (unit) => {
  const lineLengths = serializeLines(unit.repeat(600)).map((line) => `${line}\r\n`.length);

  expect(Math.max(...lineLengths)).toBeLessThanOrEqual(255);
});

test('does not split beside a space', () => {
  const lines = serializeLines('ab '.repeat(400).trim());

  expect(lines.filter((line) => /CONC {2}| $/.test(line))).toEqual([]);
});

test('does not split a surrogate pair', () => {
  const lines = serializeLines(`a${'😀'.repeat(400)}`);

  expect(lines.filter((line) => !line.isWellFormed())).toEqual([]);
});

test('does not split an escaped at sign', () => {
  const lines = serializeLines(`a${'@'.repeat(400)}`);

  expect(lines.filter((line) => line.replaceAll('@@', '').includes('@'))).toEqual([]);
});

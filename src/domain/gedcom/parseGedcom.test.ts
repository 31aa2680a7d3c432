import { buildTree, parseGedcomText } from '@tests/builders/buildTree';
import { parseBytes } from '@tests/builders/parseLines';

import { MAX_FILE_BYTES, MAX_WARNINGS_PER_KIND } from './limits';
import { parseGedcom } from './parseGedcom';
import { readNotes } from './readNotes';
import { readRecord } from './readRecord';

function buildArray<Item>(length: number, buildItem: (index: number) => Item) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

describe('a refused file', () => {
  test.each([
    ['empty', ''],
    ['empty', '\ufeff \r\n'],
    ['notGedcom', 'Dear Orla,\n0 @I1@ INDI'],
    ['notGedcom', '0 OK\n1 FAILED'],
    ['notGedcom', '%PDF-1.7\x00\x01'],
    ['noPeople', '0 HEAD\n0 @F1@ FAM\n1 HUSB @I1@\n0 TRLR'],
  ])('has the code %s for %j', (code, text) => {
    expect(() => parseGedcomText(text)).toThrow(expect.objectContaining({ code }));
  });

  test('has the code tooLarge above MAX_FILE_BYTES', () => {
    expect(() => parseBytes(new Uint8Array(MAX_FILE_BYTES + 1))).toThrow(
      expect.objectContaining({ code: 'tooLarge' }),
    );
  });
});

describe('the ends of a file', () => {
  test('without TRLR give a warning', () => {
    expect(parseGedcomText('0 HEAD\n0 @I1@ INDI\n1 NA').warnings).toEqual([
      { kind: 'missingTrailer', record: null },
    ]);
  });

  test.each(['', '\n\n', '\x1a', '\r\n\x1a', '\0\0\0'])(
    'with %j after TRLR give no warning',
    (suffix) => {
      expect(parseGedcomText(`0 HEAD\n0 @I1@ INDI\n0 TRLR${suffix}`).warnings).toEqual([]);
    },
  );

  test('may lack HEAD', () => {
    expect(parseGedcomText('0 @I1@ INDI\n0 TRLR').people).toHaveLength(1);
  });
});

test('progress rises between 0 and 1', () => {
  const text = buildArray(50, (index) => `0 @I${index}@ INDI`).join('\n');

  const steps = [...parseGedcom(Buffer.from(text), { chunkSize: 1 })];

  expect(new Set(steps).size).toBeGreaterThanOrEqual(50);
  expect([0, ...steps, 1]).toEqual([0, ...steps, 1].sort((first, second) => first - second));
});

describe('an extreme file', () => {
  function readNoteLength(noteLines: string) {
    const tree = buildTree({ people: { tam: { lines: [noteLines] } } });
    return readNotes(tree, readRecord(tree, tree.people[0]))[0].length;
  }

  test('may have a line of 20 MB', () => {
    expect(readNoteLength(`1 NOTE ${'x'.repeat(20_000_000)}`)).toBe(20_000_000);
  });

  test('may have a million CONC lines', () => {
    expect(readNoteLength(`1 NOTE${'\n2 CONC x'.repeat(1_000_000)}`)).toBe(1_000_000);
  });

  test('may have a million blank lines', () => {
    expect(readNoteLength(`1 NOTE a${'\n'.repeat(1_000_000)}b`)).toBe('a\nb'.length);
  });

  test('may have a family of 5,000 children', () => {
    const tree = buildTree({ families: [{ children: buildArray(5000, (index) => `I${index}`) }] });

    expect(tree.families[0].childLinks.length).toBe(5000);
  });

  test('may have a chain of 100,000 generations', () => {
    const families = buildArray(100_000, (index) => ({
      husband: `I${index}`,
      children: [`I${index + 1}`],
    }));

    const { people } = buildTree({ families });

    expect(people.filter((person) => person.familyAsChild.length === 1).length).toBe(100_000);
  });

  test('may have 50,000 people of one name and one xref', () => {
    const tree = buildTree({
      recordLines: buildArray(50_000, () => '0 @I1@ INDI\n1 NAME Tam /Venn/'),
    });

    expect(tree.peopleByXref.size).toBe(50_000);
  });

  test('has a bounded number of stored warnings, and their total count', () => {
    const tree = buildTree({
      recordLines: buildArray(2000, (index) => `0 @I${index}@ INDI\n1 FAMC @F1@`),
    });

    expect(tree.warnings.length).toBe(MAX_WARNINGS_PER_KIND);
    expect(tree.warningCounts.missingRecord).toBe(2000);
  });
});

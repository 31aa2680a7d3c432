import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import { createListText } from '@/printing/createListText';
import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';
import { buildBurialDocument, buildToFindDocument } from '@tests/support/listDocuments';
import { TODAY_KEY } from '@tests/support/todayKey';

const IN_LUDLOW = '2 PLAC Ludlow, England';
const ADA = { name: 'Ada /Cole/', sex: 'F', birthDate: '1800', birthPlace: 'Clun' } as const;
const ZOE = { name: 'Zoe /Venn/', sex: 'F', birthDate: '1990' } as const;

function shareBurials(spec: TreeSpec, placeName = 'Ludlow, England') {
  const tree = buildTree(spec);
  const document = buildBurialDocument(tree, placeName);
  return runTaskToCompletion(createListText(tree, document, true, TODAY_KEY));
}

function shareToFind(
  spec: TreeSpec,
  options: { includesNotes?: boolean; scope?: PersonScope; placeName?: string } = {},
  hidesLivingPeople = true,
) {
  const tree = buildTree(spec);
  const document = buildToFindDocument(tree, { note: 'Ask the archive', ...options });
  return runTaskToCompletion(createListText(tree, document, hidesLivingPeople, TODAY_KEY));
}

describe('a burial list', () => {
  test('has the cemetery, the name and the date', () => {
    const lines = ['1 BURI Oak Cemetery', '2 DATE 3 MAY 1870', IN_LUDLOW];

    expect(shareBurials({ people: { ada: { name: 'Ada /Cole/', lines } } })).toMatch(
      /^Burials in Ludlow\n1 burial\n\nOak Cemetery\nLudlow, England\n\nAda Cole\n.*Buried 3 May 1870$/,
    );
  });

  test('omits a burial’s value that may be any text', () => {
    const lines = ['1 BURI Beside the house', IN_LUDLOW];

    expect(shareBurials({ people: { ada: { ...ADA, lines } } })).not.toContain('house');
  });

  test('omits a restricted burial', () => {
    const lines = ['1 BURI', IN_LUDLOW, '2 RESN confidential'];

    expect(shareBurials({ people: { ada: { ...ADA, lines } } })).not.toMatch(/Ada|Ludlow/);
  });

  test('omits the reserved grave of a living person, and adds a note', () => {
    const text = shareBurials({ people: { zoe: { ...ZOE, lines: ['1 BURI', IN_LUDLOW] } } });

    expect(text).toBe('Burials\n0 burials\n\n1 living or private person is left out.');
  });
});

describe('a list of things to find', () => {
  test('has a line for each gap', () => {
    expect(shareToFind({ people: { ada: ADA } })).toContain(
      '• Her parents\n• The exact date of her birth\n• The date and place of her death',
    );
  });

  test('names the spouse of someone who married twice', () => {
    const people = { ada: ADA, tom: { name: 'Tom /Dale/' } };
    const families = ['tom', 'sam'].map((husband) => ({ husband, wife: 'ada' }));

    expect(shareToFind({ people, families })).toContain('of her marriage to Tom Dale');
  });

  test('omits a living person', () => {
    expect(shareToFind({ people: { ada: ADA, zoe: ZOE } })).not.toContain('Zoe');
  });

  test('has a living person on request', () => {
    expect(shareToFind({ people: { zoe: ZOE } }, {}, false)).toContain('Zoe Venn');
  });

  test('omits the marriage to a living person', () => {
    const people = { tom: { birthDate: '1985', deathDate: '2020' }, zoe: ZOE };
    const families = [{ husband: 'tom', wife: 'zoe', marriageDate: '2015' }];

    expect(shareToFind({ people, families })).not.toContain('marriage');
  });

  test('does not name the living person whose ancestors it lists', () => {
    const scope = { kind: 'ancestors', xref: '@zoe@' } as const;

    expect(shareToFind({ people: { zoe: ZOE } }, { scope })).not.toContain('Zoe');
  });

  test('names a place that a listed person’s facts name', () => {
    expect(shareToFind({ people: { ada: ADA } }, { placeName: 'Clun' })).toMatch(
      /^To find in Clun/,
    );
  });

  test('omits the user’s notes by default', () => {
    expect(shareToFind({ people: { ada: ADA } })).not.toContain('archive');
  });

  test('has the user’s notes on request', () => {
    expect(shareToFind({ people: { ada: ADA } }, { includesNotes: true })).toContain(
      'My note: Ask the archive',
    );
  });
});

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { describePerson } from './describePerson';

/** Returns the screens' text without indentation. */
function describeById(spec: TreeSpec, id: string) {
  const tree = buildTree(spec);
  return describePerson(tree, getPerson(tree, id)).replace(/^ +/gm, '');
}

function describeNora(lines: string[], recordLines: string[] = []) {
  return describeById({ people: { nora: { name: 'Nora /Pike/', lines } }, recordLines }, 'nora');
}

describe('a person', () => {
  test.each([
    [['1 REFN 4411', '2 TYPE Card index'], 'Reference number: 4411\nType: Card index'],
    [['1 ADDR 2 Mill Lane', '2 CITY Clun'], 'Address: 2 Mill Lane, Clun'],
    [['1 PHON 555-0142'], 'Phone: 555-0142'],
    [['1 _LINK https://example.org/nora'], 'Web address: https://example.org/nora'],
    [
      ['1 _WLNK', '2 TITL Memorial', '2 NOTE https://example.org/stone'],
      'Web link\nTitle: Memorial\nWeb address: https://example.org/stone',
    ],
    [['1 _GUILD Glovers'], 'Other detail: Glovers'],
    [['1 NO NATU'], 'Did not take place: Naturalization'],
    [['1 _NONE'], 'No children: Yes'],
    [['1 SEX X'], 'Sex: X'],
    [['1 OBJE', '2 FILE nora.jpg'], 'Photo or document\nFile: nora.jpg'],
    [['1 OBJE', '2 FILE C:\\Scans\\will.pdf'], 'Photo or document\nFile: will.pdf'],
  ])('has %j under More details', (lines, expectedText) => {
    expect(describeNora(lines)).toContain(`More details\n${expectedText}`);
  });

  test.each([
    [['1 _UID 5F3A']],
    [['1 CHAN', '2 DATE 1 JAN 2020']],
    [['1 _LIST3 Y']],
    [['1 SEX U']],
  ])('has no More details for %j', (lines) => {
    expect(describeNora(lines)).not.toContain('More details');
  });

  test('has the content of linked records that point to each other', () => {
    const recordLines = ['0 @A@ _CLUB Rowers', '1 _CLUB @B@', '0 @B@ _CLUB Singers', '1 _CLUB @A@'];

    expect(describeNora(['1 _CLUB @A@'], recordLines)).toMatch(/Other detail: Rowers\nSingers$/);
  });
});

describe('an event', () => {
  test.each([
    [['2 CEME Hill Top Cemetery'], 'Cemetery: Hill Top Cemetery'],
    [['2 CAUS Fever'], 'Cause: Fever'],
    [['2 AGE 61y 2m'], 'Recorded age: 61 years 2 months'],
    [['2 EMAIL sexton@@example.org'], 'E-mail: sexton@example.org'],
    [['2 DATE 1901'], 'More details\nDate: 1901'],
    [
      ['2 PLAC Clun', '3 MAP', '4 LATI N52.42', '4 LONG W3.03'],
      'Place: Clun\nLatitude: 52.42° N\nLongitude: 3.03° W',
    ],
    [['2 PLAC Clun', '3 NOTE Now a ruin'], 'Place: Clun\nNote: Now a ruin'],
    [['2 SOUR Register', '3 DATA', '4 DATE 9 MAR 1900'], 'Date of entry: 9 March 1900'],
    [['2 SOUR Register', '3 REF https://example.org/9'], 'Web address: https://example.org/9'],
  ])('shows %j', (lines, expectedText) => {
    expect(describeNora(['1 BURI', '2 DATE 1900', ...lines])).toContain(expectedText);
  });

  test('shows the coordinates of a linked place record', () => {
    const text = describeNora(
      ['1 BURI', '2 PLAC Clun', '3 _LOC @L1@'],
      ['0 @L1@ _LOC', '1 NAME Colunwy', '1 MAP', '2 LATI N52.42'],
    );

    expect(text).toContain('Also recorded as: Colunwy\nLatitude: 52.42° N');
  });
});

describe('a family', () => {
  test('has its details under the name of the partner', () => {
    const spec = {
      people: { ivo: { name: 'Ivo /Marsh/' } },
      families: [{ wife: 'nora', husband: 'ivo', lines: ['1 REFN 88'] }],
    };

    expect(describeById(spec, 'nora')).toContain('Family with Ivo Marsh\nReference number: 88');
  });

  test('has its status in words', () => {
    const lines = ['1 EVEN', '2 TYPE MYHERITAGE:REL_PARTNERS'];
    const spec = { families: [{ wife: 'nora', husband: 'ivo', lines }] };

    expect(describeById(spec, 'nora')).toContain('Status: Partners');
  });

  test('without partners has its events on the details of its child', () => {
    const spec = { families: [{ children: ['nora'], lines: ['1 MARR', '2 PLAC Clun'] }] };

    expect(describeById(spec, 'nora')).toContain('Marriage\nPlace: Clun');
  });
});

describe('other people in an event', () => {
  const SPEC: TreeSpec = {
    people: {
      nora: {
        name: 'Nora /Pike/',
        lines: ['1 CENS', '2 DATE 1891', '2 AGE 70', '2 _SHAR @ivo@', '3 ROLE Nephew'],
      },
      ivo: {
        name: 'Ivo /Marsh/',
        birthDate: '1860',
        lines: ['1 ASSO @F1@', '2 TYPE FAM', '2 RELA witness', '1 ASSO @hugh@', '2 RELA GODF'],
      },
      hugh: { name: 'Hugh /Dale/' },
    },
    families: [{ husband: 'hugh', wife: 'nora', marriageDate: '1885' }],
  };

  test.each([
    ['nora', /Ivo Marsh · Nephew · Census/],
    ['ivo', /Census · Nora Pike.*\nRole: Nephew/],
    ['hugh', /Ivo Marsh · Witness · Marriage/],
    ['ivo', /Marriage · Hugh Dale & Nora Pike.*\nRole: Witness/],
    ['ivo', /Hugh Dale · Godfather/],
    ['hugh', /Ivo Marsh · Hugh’s role: Godfather/],
  ])('the details of %s match %s', (id, expectedPattern) => {
    expect(describeById(SPEC, id)).toMatch(expectedPattern);
  });

  test('a shared event has the age of the sharer, not the recorded age of the main person', () => {
    expect(describeById(SPEC, 'ivo')).toMatch(/Census · Nora Pike · age (c\. )?3[01]/);
  });
});

import * as fc from 'fast-check';

import { DATE_KEYWORDS } from './dateKeywords';
import { parseDate } from './parseDate';
import { hasYear } from '../../model/GedDate';

describe('a single date', () => {
  test('has the specified fields', () => {
    expect(parseDate('12 MAR 1904')).toEqual({
      raw: '12 MAR 1904',
      qualifier: 'exact',
      calendar: 'gregorian',
      era: 'CE',
      year: 1904,
      month: 3,
      day: 12,
      sortKey: 1904_03_12,
      earliestKey: 1904_03_12,
      latestKey: 1904_03_12,
    });
  });

  test('retains its source text', () => {
    expect(parseDate('  Abt 3 Mar 1702').raw).toBe('  Abt 3 Mar 1702');
  });

  test.each([
    ['1702', 1702_00_00, 1702_01_01, 1702_12_31],
    ['FEB 1904', 1904_02_00, 1904_02_01, 1904_02_29],
    ['FEB 1900', 1900_02_00, 1900_02_01, 1900_02_28],
  ])('"%s" is bounded by its first and last day', (raw, sortKey, earliestKey, latestKey) => {
    expect(parseDate(raw)).toMatchObject({ sortKey, earliestKey, latestKey });
  });

  test.each([
    '  23   mar  1902 ',
    '23 March 1902',
    'March 23, 1902',
    '23rd of March 1902',
    '1902 MAR 23',
    '23MAR1902',
    '23-Mar-1902',
    '1902-Mar-23',
    '23.III.1902',
    '23/03/1902',
    '03/23/1902',
    '23.03.1902',
    '23. 3. 1902',
    '23-03-1902',
    '1902-03-23',
    '1902/03/23',
    '1902-03-23T10:30:00',
    '19020323',
    'Sunday, 23 March 1902',
    '1902年3月23日',
    '23\u00a0MAR\t1902',
  ])('"%s" is 23 March 1902', (raw) => {
    expect(parseDate(raw)).toMatchObject({ qualifier: 'exact', sortKey: 1902_03_23 });
  });

  test.each([
    '1902-03',
    '03/1902',
    '3.1902',
    '00.03.1902',
    '00 MAR 1902',
    '?? MAR 1902',
    '__.03.1902',
    '19020300',
  ])('"%s" is March 1902', (raw) => {
    expect(parseDate(raw)).toMatchObject({ qualifier: 'exact', sortKey: 1902_03_00 });
  });

  test.each(['03/04/1902', '3.4.1902'])('the ambiguous "%s" gives its year only', (raw) => {
    expect(parseDate(raw)).toMatchObject({ year: 1902, month: null, day: null });
  });

  test('an ISO date is never ambiguous', () => {
    expect(parseDate('1902-03-04').sortKey).toBe(1902_03_04);
  });

  test.each(['3 MAR', 'March 3'])('"%s" has no year', (raw) => {
    expect(parseDate(raw)).toMatchObject({ year: null, month: 3, day: 3, sortKey: 0 });
  });

  test('a day that does not exist leaves the month and year', () => {
    expect(parseDate('31 FEB 1902')).toMatchObject({ year: 1902, month: 2, day: null });
  });
});

describe('eras', () => {
  test.each([
    '70 BC',
    '70 B.C.',
    '70 BCE',
    '70BC',
    '-070',
    '70 v. Chr.',
    '70 av. J.-C.',
    '70 a.C.',
  ])('"%s" is 70 BCE', (raw) => {
    expect(parseDate(raw)).toMatchObject({ qualifier: 'exact', era: 'BCE', year: -70 });
  });

  test.each(['70', 'AD 70', '70 A.D.', '70 n. Chr.'])('"%s" is 70 CE', (raw) => {
    expect(parseDate(raw)).toMatchObject({ qualifier: 'exact', era: 'CE', year: 70 });
  });

  test('sort keys ascend through BCE into CE', () => {
    const sortKeys = ['45 BC', '15 MAR 44 BC', '1 APR 44 BC', '1 BC', '1'].map(
      (raw) => parseDate(raw).sortKey,
    );

    expect(sortKeys).toEqual([...sortKeys].sort((first, second) => first - second));
  });
});

describe('qualifiers', () => {
  test.each([
    ['ABT 1702', 'abt'],
    ['Abt. 1702', 'abt'],
    ['c.1702', 'abt'],
    ['1702 ?', 'abt'],
    ['~1702', 'abt'],
    ['EST 1702', 'est'],
    ['CAL 1702', 'est'],
    ['<1702>', 'est'],
    ['WFT Est. 1702', 'est'],
    ['INT 1702 (aged 40 in 1742)', 'est'],
  ])('"%s" widens the bounds by 2 years', (raw, qualifier) => {
    expect(parseDate(raw)).toMatchObject({
      qualifier,
      year: 1702,
      earliestKey: 1700_01_01,
      latestKey: 1704_12_31,
    });
  });

  test('widening skips year 0', () => {
    expect(parseDate('ABT 1').earliestKey).toBe(parseDate('2 BC').earliestKey);
  });

  test.each([
    'BEF 1702',
    'TO 1702',
    '<1702',
    'BEF ABT 1702',
    'not after 1702',
    'before Easter 1702',
  ])('"%s" has an open start', (raw) => {
    expect(parseDate(raw)).toMatchObject({
      qualifier: 'bef',
      earliestKey: -Infinity,
      latestKey: 1702_12_31,
    });
  });

  test.each([
    'AFT 1702',
    'FROM 1702',
    'FROM 1702/03',
    '>1702',
    'not before 1702',
    'nach Ostern 1702',
  ])('"%s" has an open end', (raw) => {
    expect(parseDate(raw)).toMatchObject({
      qualifier: 'aft',
      earliestKey: 1702_01_01,
      latestKey: Infinity,
    });
  });
});

describe('ranges and periods', () => {
  test.each([
    ['BET 1702 AND 1710', 1702_01_01, 1710_12_31],
    ['BET 1710 AND 1702', 1702_01_01, 1710_12_31],
    ['FROM 1702 TO 1710', 1702_01_01, 1710_12_31],
    ['Bet. 1702–1710', 1702_01_01, 1710_12_31],
    ['from 1702-1710', 1702_01_01, 1710_12_31],
    ['AFT 1702 BEF 1710', 1702_01_01, 1710_12_31],
    ['1914-18', 1914_01_01, 1918_12_31],
    ['BET MAR AND MAY 1702', 1702_03_01, 1702_05_31],
    ['Mar-May 1702', 1702_03_01, 1702_05_31],
    ['BET 7 OCT AND 8 NOV 1702', 1702_10_07, 1702_11_08],
    ['BET 12 AND 19 AUG 1702', 1702_08_12, 1702_08_19],
    ['12-19 AUG 1702', 1702_08_12, 1702_08_19],
    ['12/13 AUG 1702', 1702_08_12, 1702_08_13],
    ['3 MAR 1702 - 9 JUN 1710', 1702_03_03, 1710_06_09],
    ['9 Feb 1702-1703', 1702_02_09, 1703_02_09],
    ['9 JUN 1702/03', 1702_06_09, 1703_06_09],
    ['1702/3', 1702_01_01, 1703_12_31],
    ['1702/1703', 1702_01_01, 1703_12_31],
  ])('"%s" has both bounds', (raw, earliestKey, latestKey) => {
    expect(parseDate(raw)).toMatchObject({ qualifier: 'bet', earliestKey, latestKey });
  });

  test('a range sorts by its first bound', () => {
    expect(parseDate('BET MAR 1702 AND 1710').sortKey).toBe(1702_03_00);
  });

  test('the first bound takes the era of the second', () => {
    expect(parseDate('BET 100 AND 44 BC').year).toBe(-100);
  });

  test('a range may cross from BCE to CE', () => {
    expect(parseDate('BET -025 AND 029')).toMatchObject({ year: -25, latestKey: 29_12_31 });
  });
});

test.each([
  ['9 FEB 1702/03', 1703_02_09],
  ['9 FEB 1702/3', 1703_02_09],
  ['9 FEB 1702/1703', 1703_02_09],
  ['MAR 1699/00', 1700_03_00],
])('the dual year of "%s" is the later year', (raw, sortKey) => {
  expect(parseDate(raw)).toMatchObject({ qualifier: 'exact', sortKey });
});

describe('free text', () => {
  test.each([
    ['(03.03.1702)', 'exact', 1702_03_03],
    ['(Summer 1702)', 'exact', 1702_00_00],
    ['(Soon after 3 March 1702)', 'aft', 1702_03_03],
    ['Easter 1702', 'est', 1702_00_00],
  ])('"%s" gives its unambiguous parts', (raw, qualifier, sortKey) => {
    expect(parseDate(raw)).toMatchObject({ qualifier, sortKey });
  });

  test.each([
    '',
    'UNKNOWN',
    '(in infancy)',
    '(aged 105)',
    '(3)',
    '(ten years after the fire of 1666)',
    '185?',
    '18--',
    '19928',
    '03/04/02',
    '3-Mar-02',
    '0',
  ])('"%s" is undated', (raw) => {
    expect(parseDate(raw)).toMatchObject({
      raw,
      year: null,
      sortKey: 0,
      earliestKey: -Infinity,
      latestKey: Infinity,
    });
  });

  test('a very long value is undated', () => {
    expect(parseDate(`1702${' and so on'.repeat(10_000)}`).year).toBeNull();
  });
});

describe('any sequence of date words', () => {
  const word = fc.oneof(
    fc.constantFrom(...DATE_KEYWORDS.keys()),
    fc.constantFrom('HEBREW', 'JULIAN', 'FRENCH_R', 'BC', 'ADS', 'COMP', 'AND', '-', '/', '('),
    fc.nat(32).map(String),
    fc.nat(10_000).map(String),
    fc.nat().map(String),
  );
  const text = fc.array(word, { maxLength: 7 }).map((words) => words.join(' '));
  const parameters = { seed: 1702, numRuns: 3000 };

  test('gives ordered bounds and a year other than 0', async () => {
    await fc.assert(
      fc.property(
        text.map(parseDate),
        (date) => date.earliestKey <= date.latestKey && date.year !== 0,
      ),
      parameters,
    );
  });

  test('gives an integer sort key, which is 0 exactly when there is no year', async () => {
    await fc.assert(
      fc.property(
        text.map(parseDate),
        (date) => Number.isInteger(date.sortKey) && hasYear(date) === (date.sortKey !== 0),
      ),
      parameters,
    );
  });
});

import { parseDate } from './parseDate';

describe('the Julian calendar', () => {
  test.each(['@#DJULIAN@ 3 MAR 1702', 'JULIAN 3 MAR 1702'])(
    '"%s" is converted for sorting',
    (raw) => {
      expect(parseDate(raw)).toMatchObject({ calendar: 'julian', sortKey: 1702_03_14 });
    },
  );

  test('keeps the year, month and day as written', () => {
    expect(parseDate('JULIAN 25 DEC 1699')).toMatchObject({ year: 1699, month: 12, day: 25 });
  });

  test('converts the bounds of a year', () => {
    expect(parseDate('JULIAN 1702')).toMatchObject({
      sortKey: 1702_00_00,
      earliestKey: 1702_01_12,
      latestKey: 1703_01_11,
    });
  });

  test('has a leap day in 1700', () => {
    expect(parseDate('JULIAN 29 FEB 1700').sortKey).toBe(1700_03_11);
  });
});

describe('the Hebrew calendar', () => {
  test.each(['@#DHEBREW@ 3 NSN 5600', 'HEBREW 3 NSN 5600', '3 NSN 5600', '3 Nisan 5600'])(
    '"%s" is 6 April 1840',
    (raw) => {
      expect(parseDate(raw)).toMatchObject({ calendar: 'hebrew', year: 1840, month: 4, day: 6 });
    },
  );

  test.each([
    ['14 ADR 5784', 2024_02_23],
    ['14 ADS 5784', 2024_03_24],
  ])('a leap year has two months of Adar: "%s"', (raw, sortKey) => {
    expect(parseDate(raw).sortKey).toBe(sortKey);
  });

  test.each(['14 ADR 5783', '14 ADS 5783'])('a common year has one Adar: "%s"', (raw) => {
    expect(parseDate(raw).sortKey).toBe(2023_03_07);
  });

  test('a year runs from Tishrei to Elul', () => {
    expect(parseDate('HEBREW 5784')).toMatchObject({
      year: 2024,
      earliestKey: 2023_09_16,
      latestKey: 2024_10_02,
    });
  });

  test('a day without a year has no Gregorian month or day', () => {
    expect(parseDate('3 NSN')).toMatchObject({ year: null, month: null, day: null });
  });
});

describe('the French Republican calendar', () => {
  test.each(['@#DFRENCH R@ 3 GERM 5', 'FRENCH_R 3 GERM 5', '3 GERM 0005', '3 germinal an V'])(
    '"%s" is 23 March 1797',
    (raw) => {
      expect(parseDate(raw)).toMatchObject({ calendar: 'frenchRepublican', sortKey: 1797_03_23 });
    },
  );

  test.each([
    ['1 VEND 1', 1792_09_22],
    ['9 THER 2', 1794_07_27],
    ['6 COMP 3', 1795_09_22],
    ['18 BRUM 8', 1799_11_09],
    ['10 NIVO 14', 1805_12_31],
  ])('converts "%s"', (raw, sortKey) => {
    expect(parseDate(raw).sortKey).toBe(sortKey);
  });
});

test('the first bound of a range takes the year of a second bound in the same calendar', () => {
  expect(parseDate('BET NSN AND SVN 5600').earliestKey).toBe(1840_04_04);
});

test.each(['_CUSTOM 12', '_CUSTOM 1702', '@#DROMAN@ 1702', 'BET 1702 AND _CUSTOM 12'])(
  'an unknown calendar is text only: "%s"',
  (raw) => {
    expect(parseDate(raw)).toMatchObject({ raw, calendar: 'unknown', year: null });
  },
);

test('an unknown word beside a Hebrew year gives no future date', () => {
  expect(parseDate('Pesach 5600').year).toBeNull();
});

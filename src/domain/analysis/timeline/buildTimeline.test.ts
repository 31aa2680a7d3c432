import * as fc from 'fast-check';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import { buildTimeline, isDecadeRow } from './buildTimeline';
import { parseDate } from '../../gedcom/date/parseDate';
import { EVENT_CATEGORIES, type EventCategory } from '../../model/events';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const FAMILY: TreeSpec = {
  people: {
    ada: { birthDate: '12 MAR 1904', deathDate: '1989', lines: ['1 OCCU Teacher'] },
    tam: { birthDate: 'ABT 1901', deathDate: '3 MAR' },
  },
  families: [{ husband: 'tam', wife: 'ada', marriageDate: 'JUN 1927' }],
};

/** Returns the first year of each decade header and the DATE value of each event. */
function listRows(spec: TreeSpec, categories: readonly EventCategory[] = EVENT_CATEGORIES) {
  const { rows } = runTaskToCompletion(buildTimeline(buildTree(spec), categories));
  return rows.map((row) => (isDecadeRow(row) ? row.startYear : row.dateText));
}

function buildSpecWithDates(dates: string[]): TreeSpec {
  return { people: { ada: { lines: dates.flatMap((date) => ['1 RESI', `2 DATE ${date}`]) } } };
}

test('lists the dated events of people and families under their decades', () => {
  expect(listRows(FAMILY)).toEqual([
    1900,
    'ABT 1901',
    '12 MAR 1904',
    1920,
    'JUN 1927',
    1980,
    '1989',
  ]);
});

test('omits other categories and the decades that they leave empty', () => {
  expect(listRows(FAMILY, ['marriage'])).toEqual([1920, 'JUN 1927']);
});

test('gives each decade its row index and event count', () => {
  const { decades } = runTaskToCompletion(buildTimeline(buildTree(FAMILY), ['birth', 'death']));

  expect(decades).toEqual([
    { startYear: 1900, endYear: 1909, rowIndex: 0, eventCount: 2 },
    { startYear: 1980, endYear: 1989, rowIndex: 3, eventCount: 1 },
  ]);
});

test('orders other calendars by their Gregorian date', () => {
  const spec = buildSpecWithDates(['3 NSN 5600', 'JULIAN 3 MAR 1840', '10 MAR 1840']);

  expect(listRows(spec)).toEqual([1840, '10 MAR 1840', 'JULIAN 3 MAR 1840', '3 NSN 5600']);
});

test('gives the order of a stable sort by sort key', async () => {
  const dateText = fc
    .tuple(
      fc.constantFrom('', 'JAN ', '9 JAN ', '31 DEC '),
      fc.integer({ min: 32, max: 60 }),
      fc.constantFrom('', ' BC'),
    )
    .map((parts) => parts.join(''));

  await fc.assert(
    fc.property(fc.array(dateText, { maxLength: 40, size: 'max' }), (dates) => {
      const sortedDates = listRows(buildSpecWithDates(dates)).filter(
        (row) => typeof row === 'string',
      );

      expect(sortedDates).toEqual(
        [...dates].sort((first, second) => parseDate(first).sortKey - parseDate(second).sortKey),
      );
    }),
    { seed: 1904 },
  );
});

test('orders the earliest and the latest dates that the parser accepts', () => {
  const dates = ['@#DJULIAN@ 1 JAN 9999 BC', '1 BC', '31 DEC 9999', '@#DFRENCH R@ 5 COMP 9999'];

  const rows = listRows(buildSpecWithDates([...dates].reverse()));

  expect(rows.filter((row) => typeof row === 'string')).toEqual(dates);
});

test('lists a death dated by its year after the same person’s birth in that year', () => {
  const spec = {
    people: { ada: { lines: ['1 DEAT', '2 DATE 1850', '1 BIRT', '2 DATE JUN 1850'] } },
  };

  expect(listRows(spec)).toEqual([1850, 'JUN 1850', '1850']);
});

test('lists a death dated by its year after the same person’s wedding in that year', () => {
  const spec = {
    people: { ada: { deathDate: '1850' } },
    families: [{ wife: 'ada', marriageDate: '3 MAY 1850' }],
  };

  expect(listRows(spec)).toEqual([1850, '3 MAY 1850', '1850']);
});

test('does not move a death behind another person’s birth', () => {
  const spec = { people: { ada: { birthDate: 'JUN 1850' }, tam: { deathDate: '1850' } } };

  expect(listRows(spec)).toEqual([1850, '1850', 'JUN 1850']);
});

test('keeps an approximate death in its own year', () => {
  const spec = { people: { ada: { birthDate: '1850', deathDate: 'ABT 1849' } } };

  expect(listRows(spec)).toEqual([1840, 'ABT 1849', 1850, '1850']);
});

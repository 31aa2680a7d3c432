import { GREGORIAN_MONTH_NAMES } from './monthNames';
import { parseDate } from './parseDate';

test.each([
  '3 März 1902',
  '3. Maerz 1902',
  '3 maart 1902',
  'le 3 mars 1902',
  '3 de marzo de 1902',
  '3 de março de 1902',
  '3. marts 1902',
  '3 marca 1902 r.',
  '3. března 1902',
  '1902. március 3.',
  '3. maaliskuuta 1902',
  '3 марта 1902 г.',
])('"%s" is 3 March 1902', (raw) => {
  expect(parseDate(raw)).toMatchObject({ qualifier: 'exact', sortKey: 1902_03_03 });
});

test.each(['1er août 1902', '1 AOUT 1902'])('accents are optional: "%s"', (raw) => {
  expect(parseDate(raw).sortKey).toBe(1902_08_01);
});

test.each(Object.entries(GREGORIAN_MONTH_NAMES))(
  'no other keyword hides a month name of the %s list',
  (_language, names) => {
    const parsedMonths = names.split(' ').map((spellings) => {
      const months = spellings.split('|').map((name) => parseDate(`15 ${name} 1902`).month);
      return [...new Set(months)];
    });

    expect(parsedMonths).toEqual(Array.from({ length: 12 }, (_, index) => [index + 1]));
  },
);

test.each([
  'um 1702',
  'ca. 1702',
  'vers 1702',
  'omstreeks 1702',
  'hacia 1702',
  'około 1702',
  '1702 körül',
  'около 1702',
])('"%s" is approximate', (raw) => {
  expect(parseDate(raw)).toMatchObject({ qualifier: 'abt', year: 1702 });
});

test.each([
  'vor 1702',
  'avant 1702',
  'voor 1702',
  'antes de 1702',
  'prima del 1702',
  'før 1702',
  'przed 1702',
])('"%s" is before 1702', (raw) => {
  expect(parseDate(raw)).toMatchObject({ qualifier: 'bef', year: 1702 });
});

test.each([
  'nach 1702',
  'après 1702',
  'na 1702',
  'después de 1702',
  'dopo il 1702',
  'efter 1702',
  'после 1702',
])('"%s" is after 1702', (raw) => {
  expect(parseDate(raw)).toMatchObject({ qualifier: 'aft', year: 1702 });
});

test.each([
  'zwischen 1702 und 1710',
  'von 1702 bis 1710',
  'entre 1702 et 1710',
  'de 1702 à 1710',
  'tussen 1702 en 1710',
  'tra il 1702 e il 1710',
  'od 1702 do 1710',
])('"%s" is a range', (raw) => {
  expect(parseDate(raw)).toMatchObject({
    qualifier: 'bet',
    earliestKey: 1702_01_01,
    latestKey: 1710_12_31,
  });
});

test('"en" before a year is the French "in", not the Dutch "and"', () => {
  expect(parseDate('en 1702')).toMatchObject({ qualifier: 'exact', year: 1702 });
});

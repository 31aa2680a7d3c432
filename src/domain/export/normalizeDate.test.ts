import { normalizeDate } from './normalizeDate';
import { createNode } from '../model/editNodes';

test.each([
  '03 MAR 1702',
  'CAL 1702',
  'FROM 1702 TO 1710',
  'INT 1702 (aged 40 in 1742)',
  'BEF @#DJULIAN@ 15 MAR 44 B.C.',
  '(in infancy)',
])('keeps the valid date "%s"', (value) => {
  expect(normalizeDate(createNode('DATE', value)).value).toBe(value);
});

test.each([
  ['Abt. 3 March 1702', 'ABT 3 MAR 1702'],
  ['calculated 1702', 'CAL 1702'],
  ['23/03/1902', '23 MAR 1902'],
  ['1702-1710', 'BET 1702 AND 1710'],
  ['BET MAR AND MAY 1702', 'BET MAR 1702 AND MAY 1702'],
  ['von 1702 bis 1710', 'FROM 1702 TO 1710'],
  ['9 Feb 1702/3', '9 FEB 1702/03'],
  ['3 NSN 5600', '@#DHEBREW@ 3 NSN 5600'],
  ['-070', '70 B.C.'],
  ['Easter 1702', 'INT 1702 (Easter 1702)'],
])('rewrites "%s" as "%s"', (value, expectedValue) => {
  expect(normalizeDate(createNode('DATE', value)).value).toBe(expectedValue);
});

test.each(['UNKNOWN', '3 MAR', '03/04/1902', 'summer 1702', 'ABT 1702-1710'])(
  'writes "%s", which the syntax cannot express, as a phrase',
  (value) => {
    expect(normalizeDate(createNode('DATE', value)).value).toBe(`(${value})`);
  },
);

test('moves the comment of an exact date to a substructure', () => {
  expect(normalizeDate(createNode('DATE', '1702 (tombstone)'))).toEqual(
    createNode('DATE', '1702', [createNode('_PHRASE', '(tombstone)')]),
  );
});

import { serializeDate } from './serializeDate';

test.each([
  ['Abt. 3 March 1702', 'ABT 3 MAR 1702'],
  ['JULIAN 15 MAR 44 BCE', '@#DJULIAN@ 15 MAR 44 B.C.'],
  ['1702 (tombstone)', '1702'],
  ['INT 1702 (aged 40 in 1742)', 'EST 1702'],
  ['summer 1702', '1702'],
  ['Easter 1702', 'EST 1702'],
  ['after Easter 1702', 'AFT 1702'],
  ['03/04/1902', '1902'],
  ['Bef 8 Jan 1512-1513', 'BEF 8 JAN 1513'],
  ['ABT 1103/1105', 'ABT 1103'],
  ['WFT Est. 1702-1750', 'BET 1702 AND 1750'],
])('rewrites "%s" as "%s"', (raw, expectedValue) => {
  expect(serializeDate(raw)).toBe(expectedValue);
});

test.each(['', '(in infancy)', 'Unknown', '3 MAR'])('returns null for "%s"', (raw) => {
  expect(serializeDate(raw)).toBeNull();
});

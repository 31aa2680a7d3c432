import { findDateProblem } from './findDateProblem';

test.each([
  '31 APR 1902',
  '29 FEB 1900',
  '32 MAR 1902',
  '1902-13-01',
  '0',
  '6 COMP 4',
  'BET 1710 AND 1702',
  'BET 1702 AND 31 JUN 1710',
])('"%s" is invalid', (raw) => {
  expect(findDateProblem(raw)).toBe('invalid');
});

test.each(['19928', 'Easter 1702', '03/04/02', 'long ago'])('"%s" is unreadable', (raw) => {
  expect(findDateProblem(raw)).toBe('unreadable');
});

test.each(['29 FEB 1904', '3 MAR', '03/04/1902', 'UNKNOWN', '(in infancy)', '_CUSTOM 12', ''])(
  '"%s" has no problem',
  (raw) => {
    expect(findDateProblem(raw)).toBeNull();
  },
);

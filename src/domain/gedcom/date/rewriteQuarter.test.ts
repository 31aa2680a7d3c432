import { findDateProblem } from './findDateProblem';
import { parseDate } from './parseDate';

test.each([
  'Q2 1881',
  '1881 Q2',
  'Q2/1881',
  '2Q 1881',
  'Abt Q2 1881',
  '2nd quarter of 1881',
  'Jun Qtr 1881',
  'Jun Q 1881',
  'June quarter 1881',
  'Apr Qtr. 1881',
  'Apr-May-Jun 1881',
  'April/May/June 1881',
])('reads "%s" as April to June', (raw) => {
  expect(parseDate(raw)).toMatchObject({
    qualifier: 'bet',
    earliestKey: 1881_04_01,
    latestKey: 1881_06_30,
  });
});

test('reads the December quarter as October to December', () => {
  expect(parseDate('Dec Qtr 1881')).toMatchObject({
    earliestKey: 1881_10_01,
    latestKey: 1881_12_31,
  });
});

test.each(['Q5 1881', 'last quarter 1881', 'Q2'])('leaves "%s" unreadable', (raw) => {
  expect(findDateProblem(raw)).toBe('unreadable');
});

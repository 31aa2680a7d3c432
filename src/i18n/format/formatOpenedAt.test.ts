import { formatOpenedAt } from './formatOpenedAt';

const CURRENT_DATE = new Date('2026-06-15T12:00:00');

test.each([
  ['2026-06-15T11:59:30', 'Just now'],
  ['2026-06-15T11:01:00', '59 min ago'],
  ['2026-06-15T11:00:00', '1 hour ago'],
  ['2026-06-15T00:00:00', '12 hours ago'],
  ['2026-06-14T23:59:00', 'Yesterday'],
  ['2026-06-09T08:00:00', '6 days ago'],
  ['2026-06-08T23:00:00', '8 Jun 2026'],
  ['2026-07-01T12:00:00', '1 Jul 2026'],
])('formats %s as "%s"', (openedAt, expectedText) => {
  expect(formatOpenedAt(new Date(openedAt), CURRENT_DATE)).toBe(expectedText);
});

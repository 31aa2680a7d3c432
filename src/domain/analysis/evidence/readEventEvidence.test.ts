import { buildTree, getPerson } from '@tests/builders/buildTree';

import { readEventEvidence } from './readEventEvidence';
import { getEventDate } from '../../model/events';

function readLastEventEvidence(lines: string[]) {
  const tree = buildTree({ people: { ada: { lines } } });
  return readEventEvidence(tree, getPerson(tree, 'ada').events.at(-1)!);
}

test('returns every birth with the preferred one first', () => {
  const { versions } = readLastEventEvidence(['1 BIRT', '2 DATE 1854', '1 BIRT', '2 DATE 1852']);

  expect(versions.map(({ event }) => getEventDate(event)?.year)).toEqual([1854, 1852]);
});

test('does not group events that can recur', () => {
  expect(readLastEventEvidence(['1 OCCU Smith', '1 OCCU Farrier']).versions).toHaveLength(1);
});

test.each([
  ['2 DATE 1852', '2 DATE 1854', true],
  ['2 PLAC Clun', '2 PLAC Ludlow', true],
  ['2 DATE 3 MAR 1852', '2 DATE 3 March 1852', false],
  ['2 DATE 1852', '2 PLAC Clun', false],
])('births with "%s" and "%s" conflict: %s', (firstLine, secondLine, expected) => {
  expect(readLastEventEvidence(['1 BIRT', firstLine, '1 BIRT', secondLine]).hasConflict).toBe(
    expected,
  );
});

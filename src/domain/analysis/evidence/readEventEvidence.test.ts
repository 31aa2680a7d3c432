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

test('reports two births in different years as a conflict', () => {
  const evidence = readLastEventEvidence(['1 BIRT', '2 DATE 1852', '1 BIRT', '2 DATE 1854']);

  expect(evidence.hasConflict).toBe(true);
});

test('reads a reburial without the first burial', () => {
  const evidence = readLastEventEvidence(['1 BURI', '2 DATE 1832', '1 BURI', '2 DATE 1941']);

  expect(evidence).toMatchObject({
    versions: [{ event: { dateText: '1941' } }],
    hasConflict: false,
  });
});

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { readPersonRecords } from './readPersonRecords';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function readRecordsOfAda(spec: TreeSpec) {
  const tree = buildTree(spec);
  return runTaskToCompletion(readPersonRecords(tree, getPerson(tree, 'ada')));
}

test('counts the citations of each personal and family event', () => {
  const { citationCounts } = readRecordsOfAda({
    people: { ada: { lines: ['1 BIRT', '2 SOUR Bible', '2 SOUR Census', '1 DEAT Y'] } },
    families: [{ wife: 'ada', lines: ['1 MARR', '2 SOUR Register'] }],
  });

  expect(Array.from(citationCounts, ([event, count]) => [event.type, count])).toEqual([
    ['BIRT', 2],
    ['DEAT', 0],
    ['MARR', 1],
  ]);
});

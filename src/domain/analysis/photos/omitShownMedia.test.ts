import { buildTree, getPerson } from '@tests/builders/buildTree';

import { omitShownMedia } from './omitShownMedia';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import { readPersonEvidence } from '../evidence/readPersonEvidence';

function listRemainingDetails(lines: string[]) {
  const tree = buildTree({ people: { ada: { lines: ['1 OBJE', ...lines] } } });
  const { records } = runTaskToCompletion(readPersonEvidence(tree, getPerson(tree, 'ada')));
  return omitShownMedia(records[0]!.details, new Map([['stored.jpg', 'uri']]));
}

test('omits a stored file with a title and a date', () => {
  expect(listRemainingDetails(['2 FILE stored.jpg', '2 TITL At school', '2 _DATE 1910'])).toEqual(
    [],
  );
});

test.each([
  ['a missing file', ['2 FILE missing.jpg', '2 TITL At school']],
  ['a stored file with a note', ['2 FILE stored.jpg', '2 NOTE Back row']],
  ['a stored file with a timestamp', ['2 FILE stored.jpg', '2 _DATE 5/20/2017 1:51:01 PM']],
  ['a link without a file', ['2 TITL At school']],
])('keeps %s', (_description, lines) => {
  expect(listRemainingDetails(lines)).toHaveLength(1);
});

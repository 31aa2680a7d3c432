import { buildTree } from '@tests/builders/buildTree';

import { treeSummaryIndex } from './treeSummaryIndex';
import { runTaskToCompletion } from '../../task/ChunkedTask';

test.each([
  ['ABCDEFGHIJKLL', 'L'],
  ['ABCDEFGHIJKL', null],
])('the main surname among %s is %j', (surnames, expectedSurname) => {
  const entries = [...surnames].map((surname, index) => [
    `I${index}`,
    { name: `Ada /${surname}/` },
  ]);

  const summary = runTaskToCompletion(
    treeSummaryIndex.load(buildTree({ people: Object.fromEntries(entries) })),
  );

  expect(summary.mainSurname).toBe(expectedSurname);
});

import { buildTree } from '@tests/builders/buildTree';
import { TODAY_KEY } from '@tests/support/todayKey';

import { getTreeSummaryIndex } from './treeSummaryIndex';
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
    getTreeSummaryIndex(TODAY_KEY).load(buildTree({ people: Object.fromEntries(entries) })),
  );

  expect(summary.mainSurname).toBe(expectedSurname);
});

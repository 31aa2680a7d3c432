import { buildTree, getPerson } from '@tests/builders/buildTree';

import { readEventSummaries } from './readEventSummaries';
import { getLifeEvents } from '../../model/lifeEvents';
import { runTaskToCompletion } from '../../task/ChunkedTask';

test('counts the citations of an event, of its other versions and of its linked notes', () => {
  const tree = buildTree({
    people: {
      ada: {
        lines: [
          ...['1 BIRT', '2 DATE 1850', '2 SOUR Bible', '2 NOTE @N1@'],
          ...['1 BIRT', '2 DATE 1852', '2 SOUR Census'],
        ],
      },
    },
    recordLines: ['0 @N1@ NOTE At dawn', '1 SOUR Letter'],
  });

  const lifeEvents = getLifeEvents(getPerson(tree, 'ada'));
  const summaries = runTaskToCompletion(readEventSummaries(tree, lifeEvents));

  expect([...summaries.values()]).toMatchObject([{ citationCount: 3 }]);
});

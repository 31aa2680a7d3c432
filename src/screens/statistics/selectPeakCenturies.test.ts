import { measureLives } from '@/domain/analysis/statistics/measureLives';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import { buildTree } from '@tests/builders/buildTree';
import { TODAY_KEY } from '@tests/support/todayKey';

import { selectPeakCenturies } from './selectPeakCenturies';

test('a mistyped year does not displace the centuries that have most births', () => {
  const people = {
    ada: { birthDate: '1850' },
    ben: { birthDate: '1950' },
    tam: { birthDate: '197' },
  };
  const { centuries } = runTaskToCompletion(measureLives(buildTree({ people }).people, TODAY_KEY));

  expect(selectPeakCenturies(centuries).map(({ startYear }) => startYear)).toEqual([1800, 1900]);
});

import { throttleProgress } from './throttleProgress';

jest.useFakeTimers();

/** Returns the reports that pass, when one is made every `intervalMs`. */
function listPassedReports(reports: number[], intervalMs: number) {
  const passedReports: number[] = [];
  const reportProgress = throttleProgress((progress) => passedReports.push(progress));
  for (const progress of reports) {
    jest.advanceTimersByTime(intervalMs);
    reportProgress(progress);
  }
  return passedReports;
}

test('passes on the first report after 100 ms', () => {
  expect(listPassedReports([0.1, 0.2, 0.3], 50)).toEqual([0.2]);
});

test('passes on one further report every 400 ms', () => {
  expect(listPassedReports([0.1, 0.2, 0.3, 0.4, 0.5], 200)).toEqual([0.1, 0.3, 0.5]);
});

import { act, screen } from '@testing-library/react-native';

import * as timelineModule from '@/domain/analysis/timeline/buildTimeline';
import { activateLanguage } from '@/i18n/i18n';
import { pressButton, pressTab, renderAppWithFile } from '@tests/support/renderApp';
import { shortenTimeSlices } from '@tests/support/shortenTimeSlices';

// The tools share their task hook and its states, so these tests use only Timeline.

async function openTimeline() {
  await pressTab('More');
  await pressButton(/Timeline/);
}

/** Makes the task report a progress of 0.4 forever. Returns a mock that each step calls. */
function mockEndlessTask() {
  const runStep = jest.fn(() => 0.4);
  shortenTimeSlices();
  jest.spyOn(timelineModule, 'buildTimeline').mockImplementation(function* () {
    for (;;) yield runStep();
  });
  return runStep;
}

function mockOneTaskFailure() {
  jest.spyOn(timelineModule, 'buildTimeline').mockImplementationOnce(function* () {
    yield 0;
    throw new Error('Injected task failure');
  });
}

beforeEach(() => renderAppWithFile({ people: { ada: { name: 'Ada /Cole/', birthDate: '1904' } } }));

afterEach(() => jest.restoreAllMocks());

test('a running task shows its progress', async () => {
  mockEndlessTask();

  await openTimeline();

  // Resolving the scope is the first tenth, and the task's 40% applies to the rest.
  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 46 });
});

test('leaving the screen aborts its task', async () => {
  const runStep = mockEndlessTask();
  await openTimeline();
  await screen.findByRole('progressbar');

  await pressButton('Back');
  runStep.mockClear();
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(runStep).not.toHaveBeenCalled();
});

test('a task that runs during a change of language starts again and ends', async () => {
  mockEndlessTask();
  await openTimeline();
  await screen.findByRole('progressbar');
  jest.restoreAllMocks();

  await act(() => activateLanguage('fr'));

  expect(
    await screen.findByRole('button', { name: /1904.*Ada Cole|Ada Cole.*1904/ }),
  ).toBeVisible();
});

test('a failed task shows an error', async () => {
  mockOneTaskFailure();

  await openTimeline();

  expect(await screen.findByRole('heading', { name: 'That didn’t work' })).toBeVisible();
});

test('"Try again" reruns a failed task', async () => {
  mockOneTaskFailure();
  await openTimeline();

  await pressButton('Try again');

  expect(await screen.findByText('Ada Cole')).toBeVisible();
});

import { screen } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { injectFailure } from '@tests/support/createTestServices';
import { pressButton, pressTab, renderAppWithFile, restartApp } from '@tests/support/renderApp';
import { shortenTimeSlices } from '@tests/support/shortenTimeSlices';

const JON = { name: 'Jon /Smyth/', birthDate: '1880', deathDate: '1944' };
const JOHN = { name: 'John /Smith/', birthDate: '1881', deathDate: '1944' };

async function openDuplicateFinder() {
  await pressTab('More');
  await pressButton(/Duplicate finder/);
}

async function runDuplicateFinder(people: TreeSpec['people'] = { jon: JON, john: JOHN }) {
  const services = await renderAppWithFile({ people });
  await openDuplicateFinder();
  return services;
}

function dismissPair() {
  return pressButton('Not a duplicate: Jon Smyth and John Smith');
}

afterEach(() => jest.restoreAllMocks());

test('acceptance check 9: a pair appears, and disappears once marked "Not a duplicate"', async () => {
  await runDuplicateFinder();
  expect(await screen.findByText('Jon Smyth')).toBeVisible();
  expect(screen.getByText('John Smith')).toBeVisible();

  await dismissPair();

  expect(await screen.findByText('All pairs reviewed')).toBeVisible();
  expect(screen.queryByText('Jon Smyth')).toBeNull();
});

test('a pair shows its percentage', async () => {
  await runDuplicateFinder();

  expect(await screen.findByText('Name 92%')).toBeVisible();
});

test('a pair shows the reason for its rank', async () => {
  await runDuplicateFinder();

  expect(await screen.findByText('Same death year')).toBeVisible();
});

test('a pair marks which facts differ', async () => {
  await runDuplicateFinder();

  expect(await screen.findByLabelText('Born, different: 1880, and 1881')).toBeVisible();
  expect(screen.getByLabelText('Died, the same: 1944')).toBeVisible();
});

test('Undo lists a dismissed pair again', async () => {
  await runDuplicateFinder();
  await dismissPair();

  await pressButton('Undo');

  expect(await screen.findByText('Name 92%')).toBeVisible();
});

test('the snackbar names the dismissed pair', async () => {
  await runDuplicateFinder();

  await dismissPair();

  expect(
    await screen.findByText('Marked Jon Smyth and John Smith as not a duplicate'),
  ).toBeOnTheScreen();
});

test('a double tap dismisses only one pair', async () => {
  const ada = { name: 'Ada /Cole/' };
  await runDuplicateFinder({ jon: JON, john: JOHN, ada, adaCopy: ada });
  await dismissPair();

  await pressButton('Not a duplicate: Ada Cole and Ada Cole');

  expect(screen.getByText('1 possible duplicate')).toBeVisible();
});

test('a dismissal persists across a restart', async () => {
  const services = await runDuplicateFinder();
  await dismissPair();

  await restartApp(services);
  await openDuplicateFinder();

  expect(await screen.findByText('All pairs reviewed')).toBeVisible();
});

test('a dismissed pair can be restored', async () => {
  await runDuplicateFinder();
  await dismissPair();

  await pressButton('Show dismissed pairs');
  await pressButton(/^Restore /);
  await pressButton('Back to the duplicate finder');

  expect(await screen.findByText('Name 92%')).toBeVisible();
});

test('a dismissal that cannot be stored is reported as a failure', async () => {
  const services = await runDuplicateFinder();
  injectFailure(services.keyValueStorage, 'setItems');

  await dismissPair();

  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
  expect(screen.queryByText(/^Marked /)).toBeNull();
});

test('a contradicted pair appears only when the "Unlikely" group is expanded', async () => {
  await runDuplicateFinder({ jon: JON, john: { ...JOHN, deathDate: '1900' } });
  await screen.findByText('No likely duplicates');
  expect(screen.queryByText('Died years apart')).toBeNull();

  await pressButton(/Unlikely/);

  expect(await screen.findByText('Died years apart')).toBeVisible();
});

test('a result of more than 2,000 pairs states the total', async () => {
  await runDuplicateFinder(
    Object.fromEntries(Array.from({ length: 70 }, (_, index) => [`I${index}`, JON])),
  );

  expect(await screen.findByText(/Showing the best 2,000 of 2,415 pairs/)).toBeVisible();
});

test('a slow scan lists its first pairs while it is still running', async () => {
  const undatedPerson = { name: 'Ada /Cole/' };
  await renderAppWithFile({
    people: { jon: JON, john: JOHN, ada: undatedPerson, adaCopy: undatedPerson },
  });
  shortenTimeSlices();

  await openDuplicateFinder();

  expect(
    await screen.findByText('1 possible duplicate so far…', {}, { interval: 1 }),
  ).toBeVisible();
  expect(screen.getByText('Jon Smyth')).toBeVisible();
});

test('More shows the number of possible duplicates after a scan', async () => {
  await runDuplicateFinder();
  await screen.findByText('1 possible duplicate');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Duplicate finder/ })).toHaveTextContent(/1/);
});

test('a file without similar people shows the empty state', async () => {
  await runDuplicateFinder({ jon: JON });

  expect(await screen.findByText('No duplicates found')).toBeVisible();
});

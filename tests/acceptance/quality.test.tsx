import { screen, waitFor } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { injectFailure } from '@tests/support/createTestServices';
import { pressButton, pressTab, renderApp, renderAppWithFile } from '@tests/support/renderApp';

const DIED_BEFORE_BIRTH = { birthDate: '1950', deathDate: '1900' };
const ONE_ISSUE = { ada: { name: 'Ada /Cole/', ...DIED_BEFORE_BIRTH } };

async function openQuality(people: TreeSpec['people']) {
  const services = await renderAppWithFile({ people });
  await pressTab('More');
  await pressButton(/Data quality/);
  return services;
}

test('acceptance check 7: rule 1 lists a person who died in 1900 and was born in 1950', async () => {
  await openQuality(ONE_ISSUE);

  expect(await screen.findByLabelText('Rule 1 · Death before birth · 1 issue')).toBeVisible();
  expect(screen.getByRole('button', { name: /Ada Cole/ })).toHaveTextContent(
    /Died 1900, born 1950/,
  );
});

test('an issue opens its person', async () => {
  await openQuality(ONE_ISSUE);

  await pressButton(/Died 1900, born 1950/);

  expect(await screen.findByRole('heading', { name: 'Ada Cole' })).toBeVisible();
});

test('a file without issues shows 8 passed rules', async () => {
  await openQuality({ ada: { birthDate: '1900', deathDate: '1950' } });

  expect(await screen.findByText('No issues found')).toBeVisible();
  expect(screen.getAllByText(/^Rule \d · Passed$/)).toHaveLength(8);
});

test('"Show all" lists the remaining issues of a rule', async () => {
  await openQuality(Object.fromEntries([...'abcde'].map((id) => [id, DIED_BEFORE_BIRTH])));
  expect(await screen.findAllByText('Died 1900, born 1950')).toHaveLength(3);

  await pressButton(/Show all 5/);

  expect(screen.getAllByText('Died 1900, born 1950')).toHaveLength(5);
});

test('a preview warns about living people before the list is shared', async () => {
  const services = await openQuality(ONE_ISSUE);

  await pressButton('Share the list');

  expect(await screen.findByText(/living people are not hidden/)).toBeOnTheScreen();
  expect(services.sharedTexts).toEqual([]);
});

test('the list is shared as text', async () => {
  const services = await openQuality(ONE_ISSUE);

  await pressButton('Share the list');
  await pressButton('Share…');

  await waitFor(() =>
    expect(services.sharedTexts).toEqual([
      expect.stringContaining('Ada Cole: Died 1900, born 1950'),
    ]),
  );
});

test('a failed share shows a message', async () => {
  const services = await openQuality(ONE_ISSUE);
  injectFailure(services.sharing, 'shareText');

  await pressButton('Share the list');
  await pressButton('Share…');

  expect(await screen.findByText('Could not share the list')).toBeOnTheScreen();
});

test('Data quality asks for a file when none is open', async () => {
  await renderApp();
  await pressTab('More');

  await pressButton(/Data quality/);

  expect(await screen.findByRole('heading', { name: 'No file open' })).toBeVisible();
});
